import { warningListSchema } from '@varda/core/hazards/warning';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { publishWarnings } from '../../../test/support/hazards.ts';
import { addMinutes } from '../../../test/support/safety.ts';
import { startTestServer } from '../../../test/support/server.ts';

const INVALID_MESSAGE = { alert: { info: 'invalid' } };

const server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
afterAll(server.close);
afterEach(() => vi.restoreAllMocks());

const getList = async () => warningListSchema.parse((await server.guest.get('/warnings')).body);
const listColors = async () => (await getList()).warnings.map(({ color }) => color);
const listBeforeFirstPoll = await getList();

test('fetchedAt is null before the first poll', () => {
  expect(listBeforeFirstPoll).toMatchObject({ fetchedAt: null, isComplete: false });
});

test('lists warnings by descending severity', async () => {
  await publishWarnings(server, [{ color: 'Yellow' }, { color: 'Red' }, { color: 'Orange' }]);
  expect(await listColors()).toEqual(['red', 'orange', 'yellow']);
});

test('lists a warning before its onset', async () => {
  const onset = addMinutes(await server.now(), 48 * 60);
  await publishWarnings(server, [{ onset, expires: addMinutes(onset, 60) }]);
  expect(await listColors()).toEqual(['yellow']);
});

test('omits an expired warning that the Met Office still lists', async () => {
  await publishWarnings(server, [{ expires: addMinutes(await server.now(), -1) }]);
  expect(await listColors()).toEqual([]);
});

test.each([
  ['Update', ['orange']],
  ['Cancel', []],
])('msgType %s removes the referenced warning', async (msgType, expectedColors) => {
  const alert = { msgType, references: 'IMO,first,2027-01-01T00:00:00-00:00' };
  await publishWarnings(server, [{ identifier: 'first' }, { color: 'Orange', alert }]);
  expect(await listColors()).toEqual(expectedColors);
});

test('an empty reply gives a complete, empty list', async () => {
  await publishWarnings(server, [{}]);
  await publishWarnings(server, []);
  expect(await getList()).toMatchObject({ isComplete: true, warnings: [] });
});

test('an invalid message marks the list incomplete and keeps the valid ones', async () => {
  await publishWarnings(server, []);
  await publishWarnings(server, [INVALID_MESSAGE, { color: 'Red' }]);
  expect(await getList()).toMatchObject({ isComplete: false, warnings: [{ color: 'red' }] });
});

test('keeps a stored warning while its possible update is unreadable', async () => {
  await publishWarnings(server, [{ color: 'Orange' }]);
  await publishWarnings(server, [INVALID_MESSAGE]);
  expect(await listColors()).toEqual(['orange']);
});

test('keeps the warnings and fetchedAt after a failed poll', async () => {
  await publishWarnings(server, [{}]);
  const { fetchedAt } = await getList();
  vi.spyOn(server.context.metOffice, 'fetchActiveCapReferences').mockRejectedValue(
    new Error('ECONNRESET')
  );
  await server.advance(30);
  expect(await getList()).toMatchObject({ fetchedAt, warnings: [{ color: 'yellow' }] });
});
