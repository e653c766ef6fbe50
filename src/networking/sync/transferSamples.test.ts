import { seedLot } from '../../../dev/fixtures/recordFixtures';
import {
  BASE_SAMPLE,
  generatePasses,
  seedSession,
  seedSessionRecord,
} from '../../../dev/fixtures/sessionFixtures';
import { createSyncDevices, syncInOrder } from '../../../test/support/SyncDevice';

const MINUTE_MS = 60_000;

let recordingDevice;
let monitoringDevice;
let lot;
let session;

async function expectEqualSampleFiles() {
  const expectedBytes = await recordingDevice.readSampleFile(session);
  expect(expectedBytes.equals(await monitoringDevice.readSampleFile(session))).toBe(true);
}

beforeEach(async () => {
  [recordingDevice, monitoringDevice] = createSyncDevices(2);
  lot = seedLot(recordingDevice.storage);
  session = seedSessionRecord(recordingDevice.storage, lot);
  await syncInOrder(recordingDevice, monitoringDevice);
  await recordingDevice.appendSamples(session, generatePasses(lot, [{ stiffness: 40 }]));
});

test('uploads only the new bytes of a running session', async () => {
  await recordingDevice.syncOnce();
  const uploadedByteCount = (await recordingDevice.readSampleFile(session)).length;
  await recordingDevice.appendSamples(session, [BASE_SAMPLE]);

  await syncInOrder(recordingDevice, monitoringDevice);

  const byteOffsets = recordingDevice.backend.network
    .listRequests('uploadSamples')
    .map(({ query }) => query.byteOffset);
  expect(byteOffsets).toEqual([0, uploadedByteCount]);
  await expectEqualSampleFiles();
});

test('stores a part once when its reply was lost and the file has grown', async () => {
  recordingDevice.injectFault('uploadSamples', 'lostReply');
  await recordingDevice.syncOnce();
  recordingDevice.clearFault();
  await recordingDevice.appendSamples(session, [BASE_SAMPLE]);

  await syncInOrder(recordingDevice, monitoringDevice);

  await expectEqualSampleFiles();
});

test('resumes a download that a full disk cut in the middle of a part', async () => {
  monitoringDevice.platform.fileSystem.freeByteCount = 101;
  await syncInOrder(recordingDevice, monitoringDevice);
  expect(monitoringDevice.status.phase).toBe('error');

  monitoringDevice.platform.fileSystem.freeByteCount = Infinity;
  await monitoringDevice.syncOnce();

  await expectEqualSampleFiles();
});

test('transfers the other sessions while one keeps failing', async () => {
  const otherSession = await seedSession(recordingDevice.storage, lot, [BASE_SAMPLE]);
  recordingDevice.backend.network.selectFault = ({ query }) =>
    query?.sessionId === session.id ? 'serverError' : null;

  await syncInOrder(recordingDevice, monitoringDevice);

  expect(await monitoringDevice.readSampleFile(otherSession)).toEqual(
    await recordingDevice.readSampleFile(otherSession),
  );
});

test('lists a lot as downloading until its completed sessions are local', async () => {
  recordingDevice.repository.updateRecord('sessions', session.id, { state: 'completed' });
  monitoringDevice.injectFault('downloadSamples', 'lostReply');
  await syncInOrder(recordingDevice, monitoringDevice);
  expect(monitoringDevice.status.downloadingLotIds).toEqual([lot.id]);

  monitoringDevice.clearFault();
  await monitoringDevice.syncOnce();

  expect(monitoringDevice.status.downloadingLotIds).toEqual([]);
});

test('merges the sessions of two rollers in time order', async () => {
  const startMs = BASE_SAMPLE.timestampMs + MINUTE_MS;
  await seedSession(
    monitoringDevice.storage,
    lot,
    generatePasses(lot, [{ stiffness: 50 }], { startMs }),
  );
  await monitoringDevice.loadSummary(lot);

  await syncInOrder(monitoringDevice, recordingDevice, monitoringDevice);

  expect((await monitoringDevice.loadSummary(lot)).stiffnessChangePct.mean).toBeCloseTo(25);
  expect(await recordingDevice.loadSummary(lot)).toEqual(await monitoringDevice.loadSummary(lot));
});

test('leaves no part on the server when a deletion overlaps its upload', async () => {
  const { fileStore } = recordingDevice.backend.server.getUserData(recordingDevice.userId);
  jest.spyOn(fileStore, 'putPart').mockImplementationOnce(async (fileId, part) => {
    monitoringDevice.repository.updateRecord('sessions', session.id, { state: 'completed' });
    monitoringDevice.repository.deleteRecord('lots', lot.id);
    await monitoringDevice.syncOnce();
    await fileStore.putPart(fileId, part);
  });

  await recordingDevice.syncOnce();

  expect(fileStore.putPart).toHaveBeenCalled();
  expect(fileStore.listFileIds()).toEqual([]);
});

describe('a paused session', () => {
  beforeEach(() => {
    recordingDevice.repository.updateRecord('sessions', session.id, { state: 'paused' });
  });

  test('is pending while it has unsent samples', async () => {
    recordingDevice.injectFault('uploadSamples', 'lostRequest');

    await recordingDevice.syncOnce();

    expect(recordingDevice.status.pendingRecordingCount).toBe(1);
  });

  test('is not pending once its samples are uploaded', async () => {
    await recordingDevice.syncOnce();

    expect(recordingDevice.status.pendingCount).toBe(0);
  });
});
