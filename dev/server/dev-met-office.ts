import { pointSchema } from '@varda/core/geo';
import type { Context } from '@varda/server/context';
import { MAX_RESPONSE_BYTES, type MetOffice } from '@varda/server/met-office/met-office';
import { z } from 'zod';
import { readDevValue, writeDevValue } from './dev-values.ts';
import {
  buildQuakeFeature,
  buildQuakeReply,
  buildSampleCapMessages,
  buildSampleQuakeReply,
  type CapMessageBody,
} from './met-office-replies.ts';
import { OPEN, type StandIn } from './stand-in.ts';

const QUAKES_KEY = 'met-office-quakes';
const WARNINGS_KEY = 'met-office-warnings';

const injectedQuakeSchema = pointSchema.extend({ magnitude: z.number().min(-3).max(10) });
const featureListSchema = z.object({ features: z.array(z.unknown()) }).catch({ features: [] });
const capMessagesSchema = z.array(
  z.object({
    alert: z.looseObject({ sender: z.string(), identifier: z.string(), sent: z.string() }),
  })
);

/** Serves samples until a dev route replaces them. The replies go through the real parsers. */
export function createDevMetOffice(): StandIn<MetOffice> {
  let context: Context;

  async function readQuakeReply(): Promise<unknown> {
    const storedReply = await readDevValue(context, QUAKES_KEY);
    return storedReply === undefined ? buildSampleQuakeReply(context.clock.now()) : storedReply;
  }

  async function readCapMessages(): Promise<CapMessageBody[]> {
    const storedMessages = await readDevValue<CapMessageBody[]>(context, WARNINGS_KEY);
    return storedMessages ?? buildSampleCapMessages(context.clock.now());
  }

  return {
    service: {
      fetchQuakeEvents: readQuakeReply,
      fetchActiveCapReferences: async () =>
        (await readCapMessages()).map(({ alert: { sender, identifier, sent } }) => ({
          sender,
          identifier,
          sent,
        })),
      fetchCapMessage: async ({ identifier }) =>
        (await readCapMessages()).find(({ alert }) => alert.identifier === identifier),
    },
    attach(server) {
      const { api } = server;
      context = server.context;

      api.put('/dev/quakes', { ...OPEN, bodyLimit: MAX_RESPONSE_BYTES }, async ({ body }) => {
        await writeDevValue(context, QUAKES_KEY, body ?? null);
        return {};
      });

      api.post(
        '/dev/quakes',
        { ...OPEN, schema: { body: injectedQuakeSchema } },
        async ({ body }) => {
          const { features } = featureListSchema.parse(await readQuakeReply());
          const feature = buildQuakeFeature({ ...body, time: context.clock.now() });
          await writeDevValue(context, QUAKES_KEY, buildQuakeReply([...features, feature]));
          return feature;
        }
      );

      api.put(
        '/dev/warnings',
        { ...OPEN, bodyLimit: MAX_RESPONSE_BYTES, schema: { body: capMessagesSchema } },
        async ({ body }) => {
          await writeDevValue(context, WARNINGS_KEY, body);
          return {};
        }
      );
    },
  };
}
