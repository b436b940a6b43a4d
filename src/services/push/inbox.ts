import { DAY_MS } from '@varda/core/clock';
import type { PushBatch, PushMessage } from '@varda/core/push/message';
import { report } from '@/lib/report';
import {
  deletePushesReceivedBefore,
  hasReceivedPush,
  recordReceivedPush,
} from '@/services/db/repositories/pushes.repo';
import { readValue, writeValue } from '@/services/db/repositories/values.repo';
import type { Foundation } from '@/services/foundation';
import type { UserScope } from '@/services/sync/user-scope';
import { addToQuakeStack, EMPTY_QUAKE_STACK, type QuakeStack } from './quake-stack';

/** Android shows about 50 notifications per app, so a swarm must not use one for each quake. */
const QUAKE_STACK_ID = 'quakes';
const QUAKE_STACK_KEY = 'quake-stack';
const CURSOR_KEY = 'push-cursor';
/** Longer than the server replays a push. */
const RECEIVED_ID_RETENTION_MS = 10 * DAY_MS;

/** Displays each push once. The caller must serialize the calls. */
export interface Inbox {
  readCursor(scope: UserScope): Promise<string | null>;
  /** Advances the cursor only if every push was handled. */
  receiveBatch(scope: UserScope, batch: PushBatch): Promise<void>;
  receivePush(scope: UserScope, message: PushMessage): Promise<void>;
  dismissNotifications(idPrefixes: string[]): Promise<void>;
}

export function createInbox(
  { device: { alerts }, clock, wording }: Foundation,
  onReceive: (message: PushMessage) => void
): Inbox {
  async function dismissNotifications(idPrefixes: string[]): Promise<void> {
    if (idPrefixes.length === 0) return;
    for (const id of await alerts.listDisplayedIds()) {
      if (idPrefixes.some((prefix) => id.startsWith(prefix))) await alerts.cancelNotification(id);
    }
  }

  async function isDisplayed(id: string): Promise<boolean> {
    return (await alerts.listDisplayedIds()).includes(id);
  }

  async function displayQuake(scope: UserScope, message: PushMessage): Promise<void> {
    const { t, format } = wording();
    const stored =
      (await scope.read((sql) => readValue<QuakeStack>(sql, QUAKE_STACK_KEY, scope.userId))) ??
      EMPTY_QUAKE_STACK;
    const wasDismissed = !(await isDisplayed(QUAKE_STACK_ID));
    const magnitude = Number(message.data.magnitude);
    const { stack, shouldSound } = addToQuakeStack(
      wasDismissed ? { ...EMPTY_QUAKE_STACK, recent: stored.recent } : stored,
      { magnitude, line: `M${format.number(magnitude, 1)} · ${message.body}` },
      clock.now()
    );
    const { count, strongest, lines } = stack;
    const summary = {
      title: t('push.quakeStack', { count, magnitude: format.number(strongest.magnitude, 1) }),
      body: [...new Set([strongest.line, ...lines])].join('\n'),
    };
    const { title, body } = count === 1 ? message : summary;
    const channel = shouldSound ? 'quake' : 'quake_swarm';
    await alerts.displayNotification({
      id: QUAKE_STACK_ID,
      channel,
      title,
      body,
      path: message.path,
    });
    await scope.write([], (sql) => writeValue(sql, QUAKE_STACK_KEY, stack, scope.userId));
  }

  async function displayPush(message: PushMessage): Promise<void> {
    const { id, kind, channel, title, body, path, replaces } = message;
    // It can already be displayed as a local reminder, or from a run that was killed.
    if (await isDisplayed(id)) return;
    await dismissNotifications(replaces);
    if (kind === 'account_deleted') return;
    const isInsistent = kind === 'safety_alert';
    await alerts.displayNotification({ id, channel, title, body, path, isInsistent });
  }

  async function receivePush(scope: UserScope, message: PushMessage): Promise<void> {
    const { userId } = scope;
    const isDuplicate = await scope.read((sql) => hasReceivedPush(sql, userId, message.id));
    if (isDuplicate || scope.isClosed()) return;
    onReceive(message);
    // Recorded last, so that a crash cannot lose the push.
    await (message.kind === 'quake' ? displayQuake(scope, message) : displayPush(message));
    await scope.write([], (sql) => recordReceivedPush(sql, userId, message.id, clock.now()));
  }

  return {
    receivePush,
    dismissNotifications,
    readCursor: (scope) => scope.read((sql) => readValue<string>(sql, CURSOR_KEY, scope.userId)),
    async receiveBatch(scope, { pushes, cursor }) {
      // A push that fails must not hold back an alarm behind it.
      let failureCount = 0;
      for (const message of pushes) {
        await receivePush(scope, message).catch((error) => {
          report(error);
          failureCount += 1;
        });
      }
      if (failureCount > 0) throw new Error(`${failureCount} of ${pushes.length} pushes failed`);

      const cutoff = new Date(clock.now().getTime() - RECEIVED_ID_RETENTION_MS);
      await scope.write([], async (sql) => {
        await writeValue(sql, CURSOR_KEY, cursor, scope.userId);
        if (pushes.length > 0) await deletePushesReceivedBefore(sql, cutoff);
      });
    },
  };
}
