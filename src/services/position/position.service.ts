import { combineUnsubscribes } from '@/lib/combine-unsubscribes';
import type { Account } from '@/services/account/account.service';
import type { Foundation } from '@/services/foundation';
import type { Sync } from '@/services/sync/sync.service';
import { createLocator, type Locator } from './locator';
import { createReporter, type Reporter } from './reporter';

export type Position = Locator & Reporter;

export function createPosition(
  dependencies: Foundation & { account: Account; sync: Sync }
): Position {
  const { account, device, started, sync } = dependencies;
  const locator = createLocator(dependencies);
  const reporter = createReporter(dependencies, locator);

  account.addSignOutCleanup(locator.deleteStoredFix);
  device.location.onBackgroundFixes(async (fixes) => {
    await started;
    for (const fix of fixes) await locator.acceptFix(fix);
    // Retry timers do not run in a suspended app, so the task itself sends queued check-ins.
    const hasQueuedRequests = sync.state.getState().waiting > 0;
    await Promise.all([reporter.reportIfDue(), hasQueuedRequests && sync.flush()]);
  });

  return {
    ...locator,
    ...reporter,
    run: () => combineUnsubscribes([locator.run(), reporter.run()]),
  };
}
