import { afterAll, describe, expect, test } from 'vitest';
import { startCaptivePortal } from '../support/captive-portal.ts';
import {
  createFriendPair,
  sendFriendRequest,
  shareLocation,
  sharePlace,
} from '../support/community.ts';
import { launchSignedInPhone } from '../support/device/signed-in-phone.ts';
import { createFix, DESTINATION, ON_THE_WAY } from '../support/safety.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();
afterAll(server.close);

/** Launches the phone of `anna`, whose friend list and saved places are stored in SQLite. */
async function launchWithFriend() {
  const { anna, bjorn } = await createFriendPair(server);
  const { phone, app } = await launchSignedInPhone(server, anna, { position: ON_THE_WAY });
  await Promise.all([app.friends.refreshList(), app.places.setSaved('gullfoss', true)]);
  return { anna, bjorn, phone, app };
}

async function dumpSqlite({ file }) {
  const tables = await file.all(`SELECT name FROM sqlite_master WHERE type = 'table'`);
  return JSON.stringify(
    await Promise.all(tables.map(({ name }) => file.all(`SELECT * FROM ${name}`)))
  );
}

describe('the friend list', () => {
  test('is available after an offline restart', async () => {
    const { bjorn, phone } = await launchWithFriend();
    await expect.poll(() => dumpSqlite(phone)).toContain('friend-list');
    phone.set({ online: false });
    const app = await phone.launch();
    expect(app.friends.state.getState().list?.friends).toMatchObject([{ id: bjorn.id }]);
  });

  test('is refreshed when a friend request is pushed', async () => {
    const { anna, app } = await launchWithFriend();
    await sendFriendRequest(await server.signIn(), anna);
    await expect.poll(() => app.friends.state.getState().list?.incomingRequests).toHaveLength(1);
  });

  test('is not stored from a response that arrives after sign-out', async () => {
    const { bjorn, phone, app } = await launchWithFriend();
    await Promise.all([app.friends.refreshList(), app.session.end()]);
    expect(app.friends.state.getState().list).toBeUndefined();
    expect(await dumpSqlite(phone)).not.toContain(bjorn.id);
  });

  test('updates the possible emergency contacts', async () => {
    const { bjorn, app } = await launchWithFriend();
    await app.tracking.refresh();
    await app.friends.blockUser(bjorn.id);
    await expect.poll(() => app.tracking.state.getState().contacts).toEqual([]);
  });
});

describe('sharing', () => {
  test('a share made offline is sent after a restart', async () => {
    const { bjorn, phone, app } = await launchWithFriend();
    phone.set({ online: false });
    const outcome = await app.feed.shareWithFriend(
      app.places.findPlace('geysir'),
      bjorn.user,
      'Go'
    );
    expect(outcome).toBe('queued');

    await phone.launch();
    phone.set({ online: true });
    const getItems = async () => (await bjorn.get('/feed')).body.items;
    await expect.poll(getItems).toMatchObject([{ placeId: 'geysir', text: 'Go' }]);
  });

  test('a pushed share increments the unread count', async () => {
    const { anna, bjorn, app } = await launchWithFriend();
    await sharePlace(bjorn, anna);
    await expect.poll(() => app.feed.state.getState().unreadCount).toBe(1);
  });

  test('a quake fix that overtakes the queued shareLocation false is hidden', async () => {
    const { anna, bjorn, phone, app } = await launchWithFriend();
    await shareLocation(server, anna, ON_THE_WAY);
    app.session.setUnsentChange({ shareLocation: false, quakeRadiusKm: 100 });
    phone.location.emitFix(createFix(DESTINATION));
    await app.position.reportNow();

    expect((await anna.get('/me')).body).toMatchObject({
      lastLat: DESTINATION.lat,
      shareLocation: true,
    });
    expect((await bjorn.get('/friends/locations')).body.locations).toEqual([]);
  });
});

describe('account deletion', () => {
  test('removes the rows, the token and the exported file from the phone', async () => {
    const { anna, phone, app } = await launchWithFriend();
    await app.userData.exportData();
    await app.userData.deleteAccount();
    expect(await dumpSqlite(phone)).not.toContain(anna.id);
    await expect.poll(() => phone.secrets.size).toBe(0);
    expect(phone.handedOver).toEqual([]);
  });

  test('on another device erases the local copy at the next launch', async () => {
    const { anna, phone } = await launchWithFriend();
    await phone.kill();
    await (await server.signIn(anna.email)).delete('/me');
    await phone.launch();
    await expect.poll(() => dumpSqlite(phone)).not.toContain(anna.id);
  });

  test('with an expired session fails and keeps the local copy', async () => {
    const { anna, phone, app } = await launchWithFriend();
    await anna.post('/auth/sign-out');
    await expect(app.userData.deleteAccount()).rejects.toMatchObject({ status: 401 });
    expect(await dumpSqlite(phone)).toContain(anna.id);
  });

  test('behind a captive portal fails and keeps the user signed in', async () => {
    const url = await startCaptivePortal();
    const { app } = await launchSignedInPhone({ ...server, url }, await server.signIn());
    await expect(app.userData.deleteAccount()).rejects.toThrow();
    expect(app.session.state.getState().user).not.toBeNull();
  });
});
