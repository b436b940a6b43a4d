import { warningListSchema } from '@varda/core/hazards/warning';
import type { Feature } from '../feature.ts';
import { addVersionedRoute } from '../http/versioned-route.ts';
import { readFeedVersion } from '../met-office/polls.service.ts';
import { listWarnings, warningPollSweep } from './warnings.service.ts';

export const warnings: Feature = {
  routes(api, context) {
    addVersionedRoute(api, '/warnings', {
      schema: warningListSchema,
      readVersion: () => readFeedVersion(context, 'warnings'),
      readContent: () => listWarnings(context),
    });
  },
  sweeps: [warningPollSweep],
};
