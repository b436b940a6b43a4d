import { renameSync, rmSync, symlinkSync } from 'node:fs';
import { devNull } from 'node:os';
import { wakeSweep } from '@varda/server/jobs/sweeps';
import { alarmSweep } from '@varda/server/tracking/alarm.service';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createFriendPair } from '../support/community.ts';
import { startLoopbackServices, startProductionServer } from '../support/production.ts';
import { listPushKinds, startSafetyTrip } from '../support/safety.ts';
import { startTestServer } from '../support/server.ts';
import { startTcpProxy } from '../support/tcp-proxy.ts';
import { OPERATIONS, startLoad } from './load.ts';

/** A job that a killed instance had locked is repeated by cron within a minute. */
const WAIT_OPTIONS = { timeout: 90_000, interval: 100 };
const ALARM_DELAY_MS = 300;
const IDENTIFICATION = {
  name: 'Lupine',
  scientificName: null,
  type: 'plant',
  confidence: 'high',
  classification: 'It is a perennial.',
  appearance: 'It has blue flowers.',
  occurrence: 'It grows on gravel.',
};

const services = await startLoopbackServices();
services.model.reply = () => ({ content: JSON.stringify(IDENTIFICATION) });
// Creates users and reads results. It runs no jobs, so only the two instances raise alarms.
const fixtureServer = await startTestServer({ settings: services.settings });
const { DATABASE_URL, MEDIA_DIR } = fixtureServer.environment;

const mailProxy = await startTcpProxy(services.settings.SMTP_URL);
const modelProxy = await startTcpProxy(services.settings.MODEL_URL);
const databaseProxies = [await startTcpProxy(DATABASE_URL), await startTcpProxy(DATABASE_URL)];
const proxies = [mailProxy, modelProxy, ...databaseProxies];
const mediaLink = `${MEDIA_DIR}-link`;
let instances = [];

function pointMediaLinkAt(target) {
  symlinkSync(target, `${mediaLink}-next`);
  renameSync(`${mediaLink}-next`, mediaLink);
}

/** Resolves once every operation succeeds on every instance. */
async function waitForRecovery() {
  const users = await createFriendPair(fixtureServer);
  const writes = instances.flatMap((instance) =>
    OPERATIONS.map(({ write }) => vi.waitFor(() => write(instance, users), WAIT_OPTIONS))
  );
  await Promise.all(writes);
}

beforeAll(async () => {
  pointMediaLinkAt(MEDIA_DIR);
  const settings = {
    ...services.settings,
    SMTP_URL: mailProxy.url,
    MODEL_URL: modelProxy.url,
    MEDIA_DIR: mediaLink,
    DATABASE_POOL_SIZE: '8',
    DATABASE_TIMEOUT_SECONDS: '3',
    REQUESTS_PER_MINUTE: '100000',
  };
  instances = await Promise.all(
    databaseProxies.map(({ url }) => startProductionServer({ ...settings, DATABASE_URL: url }))
  );
  await waitForRecovery();
});

afterAll(async () => {
  await Promise.all(instances.map((instance) => instance.close()));
  proxies.forEach((proxy) => proxy.close());
  rmSync(mediaLink);
  await Promise.all([fixtureServer.close(), services.close()]);
});

/** Puts the trip into the state that the sweep leaves shortly before the alarm is due. */
async function scheduleAlarm(tripId) {
  await fixtureServer.sql(
    `update safety_trips set status = 'overdue', alert_at = $2, due_at = $2 where id = $1`,
    [tripId, new Date(Date.now() + ALARM_DELAY_MS)]
  );
  await wakeSweep(fixtureServer.context.db, alarmSweep.name, ALARM_DELAY_MS);
}

async function countAlarmPushes(contact) {
  const kinds = await listPushKinds(fixtureServer, contact);
  return kinds.filter((kind) => kind === 'safety_alert').length;
}

function waitForAlarmPush(contact) {
  return vi.waitUntil(() => countAlarmPushes(contact), WAIT_OPTIONS);
}

function waitForAlarmMail({ email }) {
  const isAlarmMail = ({ to, source }) => to === email && /has.not.checked.in/.test(source);
  return vi.waitUntil(() => services.mails.some(isAlarmMail), WAIT_OPTIONS);
}

/** Injects `fault`, and resolves once a client has reconnected into it. */
async function injectFault(proxy, fault) {
  const initialCount = proxy.countFaultedConnections();
  proxy[fault]();
  await vi.waitUntil(() => proxy.countFaultedConnections() > initialCount, WAIT_OPTIONS);
}

function removeFaults() {
  proxies.forEach((proxy) => proxy.restore());
  pointMediaLinkAt(MEDIA_DIR);
}

/** Each outage lasts until its function resolves. */
const OUTAGES = {
  async 'one instance is killed'({ contact }) {
    await instances[0].close();
    await waitForAlarmPush(contact);
    instances[0] = await startProductionServer(instances[0].environment);
  },
  async 'all database connections are reset'({ load }) {
    await Promise.all(databaseProxies.map((proxy) => injectFault(proxy, 'reset')));
    await vi.waitUntil(() => load.errors.length > 150, WAIT_OPTIONS);
  },
  async 'all database connections hang'() {
    await Promise.all(databaseProxies.map((proxy) => injectFault(proxy, 'hang')));
  },
  async 'one instance is partitioned from the database'({ contact }) {
    await injectFault(databaseProxies[0], 'hang');
    await waitForAlarmPush(contact);
  },
  async 'the mail server, the model and the media directory fail'({ contact }) {
    pointMediaLinkAt(devNull);
    await Promise.all([mailProxy, modelProxy].map((proxy) => injectFault(proxy, 'reset')));
    await waitForAlarmPush(contact);
  },
};

test.for(Object.entries(OUTAGES))(
  'no acknowledged write or alarm is lost when %s',
  { timeout: 2 * WAIT_OPTIONS.timeout },
  async ([_name, runOutage]) => {
    const { contact, tripId } = await startSafetyTrip(fixtureServer);
    const load = startLoad(instances, await createFriendPair(fixtureServer));
    onTestFinished(load.stop);
    await vi.waitUntil(() => load.acknowledgedWrites.length >= 20, WAIT_OPTIONS);
    await scheduleAlarm(tripId);

    await runOutage({ contact, load }).finally(removeFaults);
    await Promise.all([load.stop(), waitForRecovery(), waitForAlarmMail(contact)]);

    expect(await load.findLostWrites(fixtureServer)).toEqual([]);
    expect(await countAlarmPushes(contact)).toBe(1);
  }
);
