import { Query } from 'firebase-admin/firestore';
import { adminFirestore } from '../../dev/backend/emulatorAdmin';
import { seedLot } from '../../dev/fixtures/recordFixtures';
import { BASE_SAMPLE, generatePasses, seedSession } from '../../dev/fixtures/sessionFixtures';
import { createFirestoreRecordDatabase } from '../../functions/src/sync/firestoreRecordDatabase';
import { pullEndpoint } from '../../functions/src/sync/pullEndpoint';
import { RandomEditScenario } from '../support/RandomEditScenario';
import { syncInOrder } from '../support/SyncDevice';
import { createEmulatorDevices } from './support/emulatorDevices';

/** The emulator starts a process for each concurrent request. */
const TEST_TIMEOUT_MS = 300_000;
const MINUTE_MS = 60_000;

function syncConcurrently(devices) {
  return Promise.all(devices.map(device => device.syncOnce()));
}

/** `DocumentReference.get` also reads through `getAll`. */
async function countDocumentReads(runOperation) {
  const spies = [jest.spyOn(adminFirestore, 'getAll'), jest.spyOn(Query.prototype, 'get')];
  await runOperation();
  const results = await Promise.all(
    spies.flatMap(spy => spy.mock.results.map(({ value }) => value)),
  );
  return results.flatMap(result => result.docs ?? result).length;
}

jest.setTimeout(TEST_TIMEOUT_MS);

afterEach(() => jest.restoreAllMocks());

test('two devices end with equal data and no silent loss after 200 random edits with faults', async () => {
  const [phone, tablet] = await createEmulatorDevices(2);
  const scenario = new RandomEditScenario([phone, tablet], 2027);

  await scenario.runEdits(200);
  await scenario.settleDevices();

  expect(scenario.resolvedConflictCount).toBeGreaterThan(0);
  expect(tablet.getRecordsById()).toEqual(phone.getRecordsById());
  expect(await scenario.ledger.listLosses(phone)).toEqual([]);
  expect(await scenario.ledger.listLosses(tablet)).toEqual([]);
});

test('20 devices of one account sync at once without an error or a loss', async () => {
  const devices = await createEmulatorDevices(20);
  const lot = seedLot(devices[0].storage);
  await devices[0].syncOnce();
  // The emulator fails to start 20 processes at once on a busy machine.
  for (let deviceCount = 2; deviceCount <= devices.length; deviceCount += 2) {
    await syncConcurrently(devices.slice(0, deviceCount));
  }
  for (const [index, { storage }] of devices.entries()) {
    const startMs = BASE_SAMPLE.timestampMs + index * MINUTE_MS;
    await seedSession(storage, lot, generatePasses(lot, [{ stiffness: 30 + index }], { startMs }));
  }

  await syncConcurrently(devices);
  expect(devices.map(({ status }) => status.phase)).toEqual(Array(20).fill('idle'));
  await syncConcurrently(devices);

  const summaries = await Promise.all(devices.map(device => device.loadSummary(lot)));
  expect(summaries[0].passCount.max).toBe(20);
  expect(summaries).toEqual(Array(20).fill(summaries[0]));
});

test('an idle sync of an account of several pages is one request without records', async () => {
  const [device] = await createEmulatorDevices(1);
  Array.from({ length: 100 }, () => seedLot(device.storage));
  await device.syncOnce();
  const postJson = jest.spyOn(device.backend.network, 'postJson');

  await device.syncOnce();

  const responses = await Promise.all(postJson.mock.results.map(({ value }) => value));
  expect(responses).toMatchObject([{ remoteRecords: [], epoch: 0, hasMore: false }]);
});

test.each([1, 100])(
  'an idle pull of an account with %i lots reads one document',
  async lotCount => {
    const [device] = await createEmulatorDevices(1);
    Array.from({ length: lotCount }, () => seedLot(device.storage));
    await device.syncOnce();
    const database = createFirestoreRecordDatabase(adminFirestore.doc(`users/${device.userId}`));
    const input = { epoch: 0, cursor: device.repository.replica.journal.getCursor() };

    const readCount = await countDocumentReads(() =>
      pullEndpoint.handleRequest({ database, input }),
    );

    expect(readCount).toBe(1);
  },
);

test('a device uploads its data again after Firestore has lost it', async () => {
  const [phone, tablet] = await createEmulatorDevices(2);
  const session = await seedSession(phone.storage, seedLot(phone.storage), [BASE_SAMPLE]);
  await phone.syncOnce();
  await adminFirestore.recursiveDelete(adminFirestore.doc(`users/${phone.userId}`));

  await phone.syncOnce();
  await tablet.syncOnce();

  expect(await tablet.readSampleFile(session)).toEqual(await phone.readSampleFile(session));
});

test('a loss is detected although another device has written more since', async () => {
  const [phone, tablet] = await createEmulatorDevices(2);
  seedLot(phone.storage);
  await phone.syncOnce();
  await adminFirestore.recursiveDelete(adminFirestore.doc(`users/${phone.userId}`));
  seedLot(tablet.storage);
  seedLot(tablet.storage);

  await syncInOrder(tablet, phone, tablet);

  expect(tablet.repository.listRecords('lots')).toHaveLength(3);
  expect(phone.getRecordsById()).toEqual(tablet.getRecordsById());
});
