import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { launchSignedInPhone } from '../../../test/support/device/signed-in-phone.ts';
import { listPushKinds, startSafetyTrip } from '../../../test/support/safety.ts';
import { startServerProcess } from '../../../test/support/server-process.ts';
import { startTestServer } from '../../../test/support/server.ts';

const BREAKPOINT_LOCK = 112;

/** Each step names the statement at which the first instance is stopped and then killed. */
const STEPS = [
  ['the overdue status', 'update on safety_trips', `new.status = 'overdue'`],
  ['the alerted status', 'update on safety_trips', `new.status = 'alerted'`],
  ['the alarm push', 'insert on pushes', `new.payload->>'kind' = 'safety_alert'`],
  ['the queued alarm mail', 'insert on mail_outbox', 'new.is_urgent'],
  ['the SMTP transfer', 'insert on dev.mails', 'true'],
];

let secondServer;

beforeAll(async () => {
  secondServer = await startTestServer();
  // The exception stands for the lost connection, which PostgreSQL notices only after the wait.
  await secondServer.sql(`create function wait_at_breakpoint() returns trigger language plpgsql as $$
    begin
      if pg_try_advisory_xact_lock_shared(${BREAKPOINT_LOCK}) then return null; end if;
      perform pg_advisory_xact_lock_shared(${BREAKPOINT_LOCK});
      raise exception 'client was killed';
    end $$`);
});
afterAll(() => secondServer.close());

async function countBlockedStatements() {
  const rows =
    await secondServer.sql(`select from pg_locks join pg_database on pg_database.oid = database
    where datname = current_database() and objid = ${BREAKPOINT_LOCK} and not granted`);
  return rows.length;
}

/** Raises an alarm on a second instance, kills it at the given statement, and lets `secondServer` go on. */
async function raiseAlarmWithKill(triggerEvent, triggerCondition) {
  const { contact } = await startSafetyTrip(secondServer);
  const { phone } = await launchSignedInPhone(secondServer, contact);
  await secondServer.advance(0);
  const instance = await startServerProcess({
    DATABASE_URL: secondServer.environment.DATABASE_URL,
  });
  onTestFinished(instance.close);

  const lockClient = await secondServer.context.pool.connect();
  try {
    await lockClient.query(`select pg_advisory_lock(${BREAKPOINT_LOCK});
      create trigger breakpoint after ${triggerEvent}
      for each row when (${triggerCondition}) execute function wait_at_breakpoint()`);
    const sweeps = Promise.allSettled([instance.advance(60)]);
    await expect.poll(countBlockedStatements).toBe(1);
    await instance.kill();
    await sweeps;
  } finally {
    await lockClient.query(`select pg_advisory_unlock(${BREAKPOINT_LOCK})`);
    lockClient.release();
  }
  await secondServer.sql(`drop trigger breakpoint on ${triggerEvent.split(' ').at(-1)}`);

  await secondServer.advance(0);
  await phone.alerts.runBackgroundTask();
  const isAlarm = (text) => /safety_alert|has not checked in/.test(text);
  return {
    pushCount: (await listPushKinds(secondServer, contact)).filter(isAlarm).length,
    notificationCount: phone.alerts.system.history.filter(({ id }) => isAlarm(id)).length,
    mailCount: (await secondServer.mailsTo(contact.email)).filter(({ subject }) => isAlarm(subject))
      .length,
  };
}

test.each(STEPS)(
  'a kill at %s gives the contact exactly one alert',
  async (_step, triggerEvent, triggerCondition) => {
    const counts = await raiseAlarmWithKill(triggerEvent, triggerCondition);
    expect(counts).toEqual({ pushCount: 1, notificationCount: 1, mailCount: 1 });
  }
);

test('a kill after SMTP accepted the mail repeats only the mail', async () => {
  const counts = await raiseAlarmWithKill('delete on mail_outbox', 'true');
  expect(counts).toEqual({ pushCount: 1, notificationCount: 1, mailCount: 2 });
});
