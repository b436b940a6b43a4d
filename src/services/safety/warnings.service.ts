import { warningListSchema, type WarningList } from '@varda/core/hazards/warning';
import type { Foundation } from '@/services/foundation';
import type { Push } from '@/services/push/push.service';
import { createCachedResource, type CachedResource } from './cached-resource';

export type Warnings = CachedResource<WarningList>;

/** Also refreshes in the background, so that the cache is recent when the signal is lost. */
export function createWarnings(dependencies: Foundation & { push: Push }): Warnings {
  const resource = createCachedResource(dependencies, {
    path: '/warnings',
    schema: warningListSchema,
    refreshesInBackground: true,
  });
  dependencies.push.onBackgroundRun(resource.refreshCache);
  return resource;
}
