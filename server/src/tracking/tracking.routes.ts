import { idParamsSchema } from '@varda/core/fields';
import {
  actionRequestSchema,
  SAFETY_ACTIONS,
  safetyOverviewSchema,
  safetyTripSchema,
  startRequestSchema,
} from '@varda/core/tracking/safety-trip';
import type { Feature } from '../feature.ts';
import { alarmSweep, oldTripsSweep } from './alarm.service.ts';
import { checkIn } from './check-in.service.ts';
import { changeContact, markNoticeOpened } from './contact.service.ts';
import { startTrip } from './start.service.ts';
import { getOverview, getTrip } from './tracking.service.ts';

const response = { 200: safetyTripSchema };
const tripRouteSchema = { params: idParamsSchema, response };

export const tracking: Feature = {
  routes(api, context) {
    api.get(
      '/safety-trips',
      { config: { access: 'traveller' }, schema: { response: { 200: safetyOverviewSchema } } },
      ({ userId }) => getOverview(context, userId)
    );

    api.post(
      '/safety-trips',
      {
        // A retried start precedes the check-ins in the phone's queue, so it is unlimited too.
        config: { access: 'friend', unlimited: true },
        schema: { body: startRequestSchema, response },
      },
      ({ userId, body }) => startTrip(context, userId, body)
    );

    api.get(
      '/safety-trips/:id',
      { config: { access: 'friend' }, schema: tripRouteSchema },
      ({ userId, params }) => getTrip(context, userId, params.id)
    );

    for (const action of SAFETY_ACTIONS) {
      api.post(
        `/safety-trips/:id/${action}`,
        {
          config: { access: 'owner', unlimited: true },
          schema: { ...tripRouteSchema, body: actionRequestSchema },
        },
        ({ userId, params, body }) => checkIn(context, userId, params.id, action, body)
      );
    }

    api.put(
      '/safety-trips/:id/contact',
      {
        config: { access: 'owner' },
        schema: { ...tripRouteSchema, body: startRequestSchema.pick({ contactUserId: true }) },
      },
      ({ userId, params, body }) => changeContact(context, userId, params.id, body.contactUserId)
    );

    api.post(
      '/safety-trips/:id/opened',
      { config: { access: 'friend' }, schema: tripRouteSchema },
      ({ userId, params }) => markNoticeOpened(context, userId, params.id)
    );
  },
  sweeps: [alarmSweep, oldTripsSweep],
};
