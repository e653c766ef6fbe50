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
let cab;
let office;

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
  [cab, office] = await createEmulatorDevices(2, user);
});

test('a session of 360,000 samples reaches a second device after cut transfers', async () => {
  const shift = planShift(cab.storage, { seed: 1, hourCount: 10 });
  const session = await seedSession(
    cab.storage,
    shift.lot,
    Array.from(generateSamples(shift)),
    shift.machine.settings,
  );
  const fileBytes = await cab.readSampleFile(session);

  await expectResumedTransfer(cab, 'uploadSamples', fileBytes);
  await expectResumedTransfer(office, 'downloadSamples', fileBytes);

  const summary = await office.loadSummary(shift.lot);
  const uploads = cab.backend.network.listRequests('uploadSamples');
  expect(fileBytes.equals(await office.readSampleFile(session))).toBe(true);
  expect(summary).toEqual({ ...(await cab.loadSummary(shift.lot)), sampleCount: 360_000 });
  expect(sum(uploads.map(({ byteCount }) => byteCount))).toBeLessThanOrEqual(
    20 * summary.sampleCount,
  );
});

test('a report of 5 MB reaches a second device after cut transfers', async () => {
  const pdf = randomBytes(5_000_000);
  const report = await cab.createReport(seedLot(cab.storage), { pdf });

  await expectResumedTransfer(cab, 'uploadReportFile', pdf);
  await office.syncOnce();
  await expectResumedTransfer(office, 'downloadReportFile', pdf, () =>
    office.syncService.downloadReport(report),
  );

  expect(office.readReportFile(report, 'pdf').equals(pdf)).toBe(true);
});

test('the address from getUrl serves the whole file to its owner', async () => {
  const pdf = randomBytes(300_000);
  const report = await cab.createReport(seedLot(cab.storage), { pdf });
  await cab.syncOnce();

  const url = await cab.backend.reportStore.getUrl({ userId: user.id, remoteKey: report.fileUri });
  const response = await fetch(url, {
    headers: { Authorization: `Bearer ${await fetchIdToken(user)}` },
  });

  expect(pdf.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test('concurrent uploads of different lengths at one offset leave a prefix of the file', async () => {
  const { id: sessionId } = seedSessionRecord(cab.storage, seedLot(cab.storage));
  await cab.syncOnce();
  const fileBytes = randomBytes(3000);
  const request = {
    idToken: await fetchIdToken(user),
    query: { sessionId, byteOffset: 0, installationId: 'cab' },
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
  const lot = seedLot(cab.storage);
  const layer = cab.repository.getRecord('layers', lot.layerId);
  // More lots than one `in` filter of Firestore accepts.
  for (let lotIndex = 0; lotIndex < 31; lotIndex++) {
    seedSessionRecord(cab.storage, seedLot(cab.storage, {}, layer), { state: 'completed' });
  }
  await seedSession(cab.storage, lot, [BASE_SAMPLE]);
  await cab.createReport(lot, { pdf: randomBytes(200_000), png: randomBytes(100) });
  await cab.syncOnce();
  const userDocument = adminFirestore.doc(`users/${user.id}`);
  expect(await userDocument.collection('files').listDocuments()).toHaveLength(3);

  cab.repository.deleteRecord('projects', lot.projectId);
  await cab.syncOnce();

  const { docs } = await userDocument.collection('records').get();
  expect(docs.filter(snapshot => snapshot.get('recordJson') !== null)).toHaveLength(0);
  expect(await userDocument.collection('files').listDocuments()).toHaveLength(0);
});
