import { seedLot } from '../../../dev/fixtures/recordFixtures';
import {
  BASE_SAMPLE,
  generatePasses,
  seedSession,
  seedSessionRecord,
} from '../../../dev/fixtures/sessionFixtures';
import { createSyncDevices, syncInOrder } from '../../../test/support/SyncDevice';

const MINUTE_MS = 60_000;

let cab;
let office;
let lot;
let session;

async function expectEqualSampleFiles() {
  const expectedBytes = await cab.readSampleFile(session);
  expect(expectedBytes.equals(await office.readSampleFile(session))).toBe(true);
}

beforeEach(async () => {
  [cab, office] = createSyncDevices(2);
  lot = seedLot(cab.storage);
  session = seedSessionRecord(cab.storage, lot);
  await syncInOrder(cab, office);
  await cab.appendSamples(session, generatePasses(lot, [{ stiffness: 40 }]));
});

test('uploads only the new bytes of a running session', async () => {
  await cab.syncOnce();
  const uploadedByteCount = (await cab.readSampleFile(session)).length;
  await cab.appendSamples(session, [BASE_SAMPLE]);

  await syncInOrder(cab, office);

  const byteOffsets = cab.backend.network
    .listRequests('uploadSamples')
    .map(({ query }) => query.byteOffset);
  expect(byteOffsets).toEqual([0, uploadedByteCount]);
  await expectEqualSampleFiles();
});

test('stores a part once when its reply was lost and the file has grown', async () => {
  cab.injectFault('uploadSamples', 'lostReply');
  await cab.syncOnce();
  cab.clearFault();
  await cab.appendSamples(session, [BASE_SAMPLE]);

  await syncInOrder(cab, office);

  await expectEqualSampleFiles();
});

test('resumes a download that a full disk cut in the middle of a part', async () => {
  office.platform.fileSystem.freeByteCount = 101;
  await syncInOrder(cab, office);
  expect(office.status.phase).toBe('error');

  office.platform.fileSystem.freeByteCount = Infinity;
  await office.syncOnce();

  await expectEqualSampleFiles();
});

test('transfers the other sessions while one keeps failing', async () => {
  const otherSession = await seedSession(cab.storage, lot, [BASE_SAMPLE]);
  cab.backend.network.selectFault = ({ query }) =>
    query?.sessionId === session.id ? 'serverError' : null;

  await syncInOrder(cab, office);

  expect(await office.readSampleFile(otherSession)).toEqual(await cab.readSampleFile(otherSession));
});

test('lists a lot as downloading until its completed sessions are local', async () => {
  cab.repository.updateRecord('sessions', session.id, { state: 'completed' });
  office.injectFault('downloadSamples', 'lostReply');
  await syncInOrder(cab, office);
  expect(office.status.downloadingLotIds).toEqual([lot.id]);

  office.clearFault();
  await office.syncOnce();

  expect(office.status.downloadingLotIds).toEqual([]);
});

test('merges the sessions of two rollers in time order', async () => {
  const startMs = BASE_SAMPLE.timestampMs + MINUTE_MS;
  await seedSession(office.storage, lot, generatePasses(lot, [{ stiffness: 50 }], { startMs }));
  await office.loadSummary(lot);

  await syncInOrder(office, cab, office);

  expect((await office.loadSummary(lot)).stiffnessChangePct.mean).toBeCloseTo(25);
  expect(await cab.loadSummary(lot)).toEqual(await office.loadSummary(lot));
});

test('leaves no part on the server when a deletion overlaps its upload', async () => {
  const { fileStore } = cab.backend.server.getUserData(cab.userId);
  jest.spyOn(fileStore, 'putPart').mockImplementationOnce(async (fileId, part) => {
    office.repository.updateRecord('sessions', session.id, { state: 'completed' });
    office.repository.deleteRecord('lots', lot.id);
    await office.syncOnce();
    await fileStore.putPart(fileId, part);
  });

  await cab.syncOnce();

  expect(fileStore.putPart).toHaveBeenCalled();
  expect(fileStore.listFileIds()).toEqual([]);
});
