import { seedProject } from '../../../dev/fixtures/recordFixtures';
import { createSyncDevices } from '../../../test/support/SyncDevice';

let phone;
let tablet;

async function advanceTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 1000) {
    await phone.platform.clock.advanceTime(1000);
    await phone.syncService.waitUntilIdle();
  }
}

async function createRemoteProject() {
  const project = seedProject(tablet.storage);
  await tablet.syncOnce();
  return project;
}

beforeEach(async () => {
  [phone, tablet] = createSyncDevices(2);
  phone.syncService.startSync();
  await phone.syncService.waitUntilIdle();
});

test('pushes a local change within a second', async () => {
  seedProject(phone.storage);

  await advanceTime(1000);

  expect(phone.status.pendingCount).toBe(0);
});

test('polls every 10 s with one request', async () => {
  const { requests } = phone.backend.network;
  requests.length = 0;

  await advanceTime(30_000);

  expect(requests.map(({ endpointName }) => endpointName)).toEqual(
    Array(3).fill('sync/pullRecords'),
  );
});

test('does not show an idle poll as syncing', async () => {
  await advanceTime(1000);
  const phases = new Set();
  phone.syncService.statusStore.subscribe(({ phase }) => phases.add(phase));

  await advanceTime(10_000);

  expect([...phases]).toEqual(['idle']);
});

test('syncs at once when connectivity returns', async () => {
  phone.platform.device.setOnline(false);
  seedProject(phone.storage);
  await advanceTime(120_000);
  expect(phone.status).toMatchObject({ phase: 'offline', pendingCount: 1 });

  phone.platform.device.setOnline(true);
  await phone.syncService.waitUntilIdle();

  expect(phone.status.pendingCount).toBe(0);
});

test('syncs at once on the return to the foreground', async () => {
  const project = await createRemoteProject();

  phone.platform.device.setForeground(true);
  await phone.syncService.waitUntilIdle();

  expect(phone.repository.listRecords('projects')).toEqual([project]);
});

test('keeps the queue while signed out and sends it after the next sign-in', async () => {
  phone.backend.authClient.setSignedInUserId(null);
  seedProject(phone.storage);
  await advanceTime(1000);
  expect(phone.status).toMatchObject({ phase: 'signInRequired', pendingCount: 1 });

  phone.backend.authClient.setSignedInUserId(phone.userId);
  await phone.syncService.waitUntilIdle();

  expect(phone.status.pendingCount).toBe(0);
});

test('retries after a request that never settles', async () => {
  const project = await createRemoteProject();
  jest.spyOn(phone.backend.server, 'handleRequest').mockReturnValueOnce(new Promise(() => {}));

  await phone.platform.clock.advanceTime(40_000);
  await advanceTime(2000);

  expect(phone.repository.listRecords('projects')).toEqual([project]);
});

test('writes nothing after stop, even when a reply is under way', async () => {
  await createRemoteProject();
  phone.backend.network.selectFault = () => {
    phone.syncService.stopSync();
    phone.storage.keyValueStore.removeAllKeys();
    return null;
  };

  await advanceTime(60_000);

  expect(phone.storage.keyValueStore.listKeys()).toEqual([]);
});
