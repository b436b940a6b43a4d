import { quakeListSchema } from '@varda/core/hazards/quake';
import type { Feature } from '../feature.ts';
import { addVersionedRoute } from '../http/versioned-route.ts';
import { readFeedVersion } from '../met-office/polls.service.ts';
import { quakeAlertSweep } from './quake-alerts.service.ts';
import { listQuakes, quakePollSweep } from './quakes.service.ts';

export const quakes: Feature = {
  routes(api, context) {
    addVersionedRoute(api, '/quakes', {
      schema: quakeListSchema,
      readVersion: () => readFeedVersion(context, 'quakes'),
      readContent: () => listQuakes(context),
    });
  },
  sweeps: [quakePollSweep, quakeAlertSweep],
};
