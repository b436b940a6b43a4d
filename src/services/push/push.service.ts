import { isInIceland } from '@varda/core/geo';
import { pushBatchSchema, type PushMessage } from '@varda/core/push/message';
import type { PushReceiver } from '@varda/core/push/push-service';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { combineUnsubscribes } from '@/lib/combine-unsubscribes';
import { report } from '@/lib/report';
import { createSerialQueue } from '@/lib/serial-queue';
import type { Foundation } from '@/services/foundation';
import type { Position } from '@/services/position/position.service';
import { reconcileState } from '@/services/reconcile';
import type { Sync } from '@/services/sync/sync.service';
import { openUserScope, type UserScope } from '@/services/sync/user-scope';
import type { LocalNotification } from './alert-provider';
import { createInbox } from './inbox';
import { createNotificationSetup, type NotificationSetup } from './notification-setup';
import { openPushStream } from './push-stream';

interface PushState {
  /** The route of a tapped notification, until the navigator has opened it. */
  pendingPath: string | null;
  /** The user is the traveller or the contact of an open safety trip. */
  hasOpenTrip: boolean;
}

/** Once running, it calls `register` itself whenever the stream must be reconnected. */
export interface Push extends PushReceiver, NotificationSetup {
  state: StoreApi<PushState>;
  /** Adds `task` to the periodic background run. */
  onBackgroundRun(task: () => Promise<unknown>): void;
  /** Displays a message created on the phone. A later push with the same id is dropped. */
  displayLocally(message: Omit<PushMessage, 'data' | 'replaces'>): Promise<void>;
  dismissNotifications(idPrefixes: string[]): Promise<void>;
}

type Dependencies = Foundation & { position: Position; sync: Sync };

export function createPush(dependencies: Dependencies): Push {
  const { conditions, device, position, preferences, session, started, sync } = dependencies;
  const state = createStore<PushState>(() => ({ pendingPath: null, hasOpenTrip: false }));
  const handlers = new Set<(message: PushMessage) => void>();
  const backgroundTasks: (() => Promise<unknown>)[] = [pollPushes, sync.flush];
  const setup = createNotificationSetup(dependencies);
  const inbox = createInbox(dependencies, (message) =>
    handlers.forEach((handle) => handle(message))
  );
  const serialQueue = createSerialQueue();
  let scope: UserScope | undefined;
  let closeStream: (() => void) | undefined;

  function enqueue(task: () => Promise<void>): Promise<void> {
    return serialQueue(() => setup.waitForChannels().then(task));
  }

  async function pollPushes(): Promise<void> {
    const userScope = scope;
    if (!userScope || session.state.getState().expired) return;
    // The request runs inside the queue, so that its response cannot follow a newer stream event.
    await enqueue(async () => {
      const params = { since: await inbox.readCursor(userScope) };
      const batch = await userScope.call('GET', '/pushes', { params, reply: pushBatchSchema });
      await inbox.receiveBatch(userScope, batch);
    });
  }

  function isDeviceInIceland(): boolean {
    const { fix } = position.state.getState();
    if (fix) return isInIceland(fix);
    return new Intl.DateTimeFormat().resolvedOptions().timeZone === 'Atlantic/Reykjavik';
  }

  function needsKeepAlive(): boolean {
    const { user, expired } = session.state.getState();
    if (!user || expired) return false;
    return state.getState().hasOpenTrip || (user.quakeAlerts && isDeviceInIceland());
  }

  function needsStream(): boolean {
    const { online, foreground } = conditions.getState();
    return online && !session.state.getState().expired && (foreground || needsKeepAlive());
  }

  function getKeepAliveNotification(): LocalNotification | null {
    if (!needsKeepAlive()) return null;
    const { t } = dependencies.wording();
    const text = { title: t('push.keepAlive.title'), body: t('push.keepAlive.body') };
    return { id: 'connection', channel: 'connection', path: '/safety', ...text };
  }

  function register(): void {
    const userScope = scope;
    closeStream?.();
    if (!userScope || !needsStream()) return;
    closeStream = openPushStream(dependencies, {
      readCursor: () => inbox.readCursor(userScope),
      receiveBatch: (batch) => enqueue(() => inbox.receiveBatch(userScope, batch)),
      pollPushes,
    });
  }

  function dismissNotifications(idPrefixes: string[]): Promise<void> {
    return enqueue(() => inbox.dismissNotifications(idPrefixes));
  }

  session.state.subscribe(({ user }) => {
    if (user?.id === scope?.userId) return;
    // The empty prefix matches every notification of the previous user.
    if (scope) dismissNotifications(['']).catch(report);
    scope?.close();
    scope = user ? openUserScope(dependencies, user.id) : undefined;
  });
  device.alerts.onTap((pendingPath) => state.setState({ pendingPath }));
  device.alerts.onBackgroundRun(async () => {
    await started;
    await Promise.all(backgroundTasks.map((task) => task().catch(report)));
  });

  return {
    ...setup,
    state,
    register,
    dismissNotifications,
    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    onBackgroundRun: (task) => void backgroundTasks.push(task),
    async displayLocally(message) {
      const userScope = scope;
      if (!userScope) return;
      await enqueue(() => inbox.receivePush(userScope, { ...message, data: {}, replaces: [] }));
    },
    run() {
      const stores = [state, session.state, position.state, preferences.state];
      return combineUnsubscribes([
        setup.run(),
        reconcileState({
          conditions,
          stores,
          // A change between Wi-Fi and mobile data can leave the old socket half-open.
          getTarget: () => [scope?.userId, needsStream(), conditions.getState().metered],
          applyTarget: register,
        }),
        reconcileState({
          conditions,
          stores,
          getTarget: getKeepAliveNotification,
          applyTarget: (notification) =>
            setup.waitForChannels().then(() => device.alerts.setKeepAlive(notification)),
        }),
        () => {
          closeStream?.();
          scope?.close();
          scope = undefined;
        },
      ]);
    },
  };
}
