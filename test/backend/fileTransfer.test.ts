import { randomBytes } from 'node:crypto';
import { deflateSync, inflateSync } from 'fflate';
import { sum } from 'simple-statistics';
import { adminFirestore, createVerifiedUser } from '../../dev/backend/emulatorAdmin';
import { generateSamples, planShift } from '../../dev/bench/recordedLots';
import { seedLot } from '../../dev/fixtures/recordFixtures';
import { BASE_SAMPLE, seedSession, seedSessionRecord } from '../../dev/fixtures/sessionFixtures';
import { MAX_PART_BYTE_COUNT } from '../../src/domain/api/syncRequests';
import { createEmulatorDevices } from './support/emulatorDevices';
import { callEndpoint, fetchIdToken } from './support/testUsers';

let user;
let recordingDevice;
let monitoringDevice;

/** Loses the reply in the middle of the transfer, restarts the app and transfers again. */
async function expectResumedTransfer(
  device,
  route,
  fileBytes,
  runTransfer = () => device.syncOnce(),
) {
  const partCount = Math.ceil(fileBytes.length / MAX_PART_BYTE_COUNT);
  const successCount = Math.floor(partCount / 2);
  device.injectFault(route, 'lostReply', successCount);
  await Promise.allSettled([runTransfer()]);
  expect(device.backend.network.listRequests(route)).toHaveLength(successCount + 1);

  device.clearFault();
  await device.restartProcess();
  await runTransfer();

  expect(device.backend.network.listRequests(route).length).toBeLessThan(partCount + 5);
}

beforeEach(async () => {
  user = await createVerifiedUser();
  [recordingDevice, monitoringDevice] = await createEmulatorDevices(2, user);
});

test('a session of 360,000 samples reaches a second device after cut transfers', async () => {
  const shift = planShift(recordingDevice.storage, { seed: 1, hourCount: 10 });
  const session = await seedSession(
    recordingDevice.storage,
    shift.lot,
    Array.from(generateSamples(shift)),
    shift.machine.settings,
  );
  const fileBytes = await recordingDevice.readSampleFile(session);

  await expectResumedTransfer(recordingDevice, 'uploadSamples', fileBytes);
  await expectResumedTransfer(monitoringDevice, 'downloadSamples', fileBytes);

  const summary = await monitoringDevice.loadSummary(shift.lot);
  const uploads = recordingDevice.backend.network.listRequests('uploadSamples');
  expect(fileBytes.equals(await monitoringDevice.readSampleFile(session))).toBe(true);
  expect(summary).toEqual({
    ...(await recordingDevice.loadSummary(shift.lot)),
    sampleCount: 360_000,
  });
  expect(sum(uploads.map(({ byteCount }) => byteCount))).toBeLessThanOrEqual(
    20 * summary.sampleCount,
  );
});

test('a report of 5 MB reaches a second device after cut transfers', async () => {
  const pdf = randomBytes(5_000_000);
  const report = await recordingDevice.createReport(seedLot(recordingDevice.storage), { pdf });

  await expectResumedTransfer(recordingDevice, 'uploadReportFile', pdf);
  await monitoringDevice.syncOnce();
  await expectResumedTransfer(monitoringDevice, 'downloadReportFile', pdf, () =>
    monitoringDevice.syncService.downloadReport(report),
  );

  expect(monitoringDevice.readReportFile(report, 'pdf').equals(pdf)).toBe(true);
});

test('the address from getUrl serves the whole file to its owner', async () => {
  const pdf = randomBytes(300_000);
  const report = await recordingDevice.createReport(seedLot(recordingDevice.storage), { pdf });
  await recordingDevice.syncOnce();

  const url = await recordingDevice.backend.reportStore.getUrl({
    userId: user.id,
    remoteKey: report.fileUri,
  });
  const response = await fetch(url, {
    headers: { Authorization: `Bearer ${await fetchIdToken(user)}` },
  });

  expect(pdf.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test('concurrent uploads of different lengths at one offset leave a prefix of the file', async () => {
  const { id: sessionId } = seedSessionRecord(
    recordingDevice.storage,
    seedLot(recordingDevice.storage),
  );
  await recordingDevice.syncOnce();
  const fileBytes = randomBytes(3000);
  const request = {
    idToken: await fetchIdToken(user),
    query: { sessionId, byteOffset: 0, installationId: 'recorder' },
  };

  const responses = await Promise.all(
    [3000, 1000, 2000].map(byteCount =>
      callEndpoint('sync/uploadSamples', {
        ...request,
        body: deflateSync(fileBytes.subarray(0, byteCount)),
      }),
    ),
  );
  const download = await callEndpoint('sync/downloadSamples', { ...request, method: 'GET' });

  const storedByteCount = Math.max(...responses.map(({ body }) => body.storedByteCount));
  expect(Buffer.from(inflateSync(download.body))).toEqual(fileBytes.subarray(0, storedByteCount));
});

test('deleting a project removes its records and files from the server', async () => {
  const lot = seedLot(recordingDevice.storage);
  const layer = recordingDevice.repository.getRecord('layers', lot.layerId);
  // More lots than one `in` filter of Firestore accepts.
  for (let lotIndex = 0; lotIndex < 31; lotIndex++) {
    seedSessionRecord(recordingDevice.storage, seedLot(recordingDevice.storage, {}, layer), {
      state: 'completed',
    });
  }
  await seedSession(recordingDevice.storage, lot, [BASE_SAMPLE]);
  await recordingDevice.createReport(lot, { pdf: randomBytes(200_000), png: randomBytes(100) });
  await recordingDevice.syncOnce();
  const userDocument = adminFirestore.doc(`users/${user.id}`);
  expect(await userDocument.collection('files').listDocuments()).toHaveLength(3);

  recordingDevice.repository.deleteRecord('projects', lot.projectId);
  await recordingDevice.syncOnce();

  const { docs } = await userDocument.collection('records').get();
  expect(docs.filter(snapshot => snapshot.get('recordJson') !== null)).toHaveLength(0);
  expect(await userDocument.collection('files').listDocuments()).toHaveLength(0);
});
