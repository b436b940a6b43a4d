import { SECOND_MS } from '@varda/core/clock';
import { safetyOverviewSchema, safetyTripSchema } from '@varda/core/tracking/safety-trip';
import { combineUnsubscribes } from '@/lib/combine-unsubscribes';
import { onEachOccasion } from '@/services/occasions';
import { createLane } from '@/services/sync/lane';
import type { Answer } from '@/services/sync/requests';
import type { TrackingDependencies } from './dependencies';
import { toCommand, TRACKING_TOPIC } from './projection';
import { hasOpenTrip, type FailedStart, type TrackingStore } from './tracking-store';

const POLL_INTERVAL_MS = 30 * SECOND_MS;
const CONTACT_PUSH_KINDS = ['friend_accepted', 'account_deleted'];

export interface ServerSync {
  /** Fetches the trips and the possible contacts. Resolves with whether it succeeded. */
  refresh(): Promise<boolean>;
  run(): () => void;
}

/** Stores the server's responses to queued commands, and keeps the overview current. */
export function createServerSync(
  dependencies: TrackingDependencies,
  store: TrackingStore
): ServerSync {
  const { api, clock, conditions, position, push, session, sync, wording } = dependencies;
  const fetcher = createLane(fetchOverview, POLL_INTERVAL_MS, async () => {});
  let responseCount = 0;

  const canFetch = (): boolean => conditions.getState().online && !session.state.getState().expired;

  async function fetchOverview(): Promise<void> {
    const { user } = session.state.getState();
    if (!user || !canFetch()) return;
    const countBeforeRequest = responseCount;
    const { ownTrip, ...overview } = await api.call('GET', '/safety-trips', {
      reply: safetyOverviewSchema,
    });
    const unsentRequests = await sync.unsent(TRACKING_TOPIC);
    if (user.id !== session.getUserId()) return;
    // ownTrip may predate a command response, or already include a command that is still queued.
    const isOwnTripCurrent = responseCount === countBeforeRequest && unsentRequests.length === 0;
    await store.updateState({
      ...overview,
      ...(isOwnTripCurrent && { ownTrip }),
      fetchedAt: clock.now().toISOString(),
    });
  }

  async function announceFailedStart(tripId: string, failedStart: FailedStart): Promise<void> {
    const { t } = wording();
    await store.updateState({ failedStart });
    await push.displayLocally({
      id: `safety_start_failed:${tripId}`,
      kind: 'safety_start_failed',
      channel: 'alarm',
      title: t('tracking.phase.failed'),
      body: t('tracking.failure.general', { destination: failedStart.destName }),
      path: '/tracking',
    });
  }

  async function handleResponse({ request, reply, refusal }: Answer): Promise<'handled' | void> {
    const command = toCommand(request);
    responseCount += 1;
    if (!refusal) {
      await store.updateState({ ownTrip: safetyTripSchema.parse(reply) });
      // A fix sent before the server had the trip was not attached to it.
      if (command.action === 'start') void position.reportNow().then(fetcher.run);
      return;
    }
    void fetcher.run();
    if (command.action === 'start') {
      const failedStart = { destName: command.body.destName, code: refusal.code };
      await announceFailedStart(command.tripId, failedStart);
    }
    // A check-in returns 404 when its start was rejected, which has already been announced.
    if (command.action === 'start' || refusal.status === 404) return 'handled';
  }

  sync.onAnswer(TRACKING_TOPIC, handleResponse);
  push.onBackgroundRun(fetcher.run);

  return {
    refresh: async () => (await fetcher.run()) && canFetch(),
    run() {
      const timer = setInterval(() => {
        if (conditions.getState().foreground && hasOpenTrip(store.state.getState()))
          fetcher.nudge();
      }, POLL_INTERVAL_MS);
      return combineUnsubscribes([
        () => clearInterval(timer),
        fetcher.stop,
        onEachOccasion(dependencies, () => void fetcher.run()),
        // The possible contacts are the accepted friends.
        dependencies.friends.state.subscribe(() => void fetcher.run()),
        push.onReceive(({ kind }) => {
          if (kind.startsWith('safety_') || CONTACT_PUSH_KINDS.includes(kind)) void fetcher.run();
        }),
      ]);
    },
  };
}
