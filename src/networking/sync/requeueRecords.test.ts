import { seedLot, seedProject } from '../../../dev/fixtures/recordFixtures';
import { BASE_SAMPLE, seedSession } from '../../../dev/fixtures/sessionFixtures';
import { createSyncDevices, syncInOrder } from '../../../test/support/SyncDevice';

const PDF_BYTES = Buffer.from([1, 2, 3]);

let phone;
let tablet;
let newDevice;
let lot;
let restoreBackup;

function createBackup() {
  return phone.backend.server.createBackup(phone.userId);
}

async function downloadPdf(report) {
  await newDevice.syncOnce();
  await newDevice.syncService.downloadReport(report);
  return newDevice.readReportFile(report, 'pdf');
}

beforeEach(async () => {
  [phone, tablet, newDevice] = createSyncDevices(3);
  lot = seedLot(phone.storage);
  await syncInOrder(phone, tablet);
  restoreBackup = createBackup();
});

describe('after the server is restored from a backup', () => {
  test('a later session is uploaded again with its samples', async () => {
    const session = await seedSession(phone.storage, lot, [BASE_SAMPLE]);
    await phone.syncOnce();
    restoreBackup();

    await syncInOrder(phone, newDevice);

    expect(await newDevice.readSampleFile(session)).toEqual(await phone.readSampleFile(session));
    expect(phone.status).toMatchObject({ phase: 'idle', pendingCount: 0 });
  });

  test('a later report is uploaded again although a device without its file syncs first', async () => {
    const report = await phone.createReport(lot, { pdf: PDF_BYTES });
    await syncInOrder(phone, phone, tablet);
    restoreBackup();

    await syncInOrder(tablet, phone, phone);

    expect(await downloadPdf(report)).toEqual(PDF_BYTES);
  });

  test('a report file in the backup is kept although its device has lost it', async () => {
    const report = await phone.createReport(lot, { pdf: PDF_BYTES });
    await syncInOrder(phone, phone);
    restoreBackup = createBackup();
    seedProject(phone.storage);
    await phone.syncOnce();
    await phone.platform.fileSystem.removePath(phone.getReportPath(report, 'pdf'));
    restoreBackup();
    phone.injectFault('pullRecords', 'lostRequest', 1);

    await phone.syncOnce();
    await phone.platform.clock.advanceTime(10_000);
    await phone.syncService.waitUntilIdle();

    expect(await downloadPdf(report)).toEqual(PDF_BYTES);
  });

  test('a later edit is a conflict with the restored version', async () => {
    phone.repository.updateRecord('lots', lot.id, { name: 'Renamed' });
    await phone.syncOnce();
    restoreBackup();

    await phone.syncOnce();

    expect(phone.status.conflicts).toMatchObject([
      { record: { name: 'Renamed' }, conflict: { record: { name: lot.name } } },
    ]);
  });

  test('devices converge although new records advance the sequence past their cursors', async () => {
    seedProject(phone.storage);
    await phone.syncOnce();
    seedProject(tablet.storage);
    await tablet.syncOnce();
    restoreBackup();
    seedLot(phone.storage);

    await syncInOrder(phone, tablet, phone, newDevice);

    expect(newDevice.repository.listRecords('projects')).toHaveLength(4);
    expect(phone.getRecordsById()).toEqual(newDevice.getRecordsById());
    expect(tablet.getRecordsById()).toEqual(newDevice.getRecordsById());
  });

  test('devices converge when one that noticed no loss writes more than was lost', async () => {
    seedProject(phone.storage);
    await phone.syncOnce();
    restoreBackup();
    seedLot(tablet.storage);

    await syncInOrder(tablet, phone, tablet, newDevice);

    expect(newDevice.repository.listRecords('projects')).toHaveLength(3);
    expect(phone.getRecordsById()).toEqual(newDevice.getRecordsById());
    expect(tablet.getRecordsById()).toEqual(newDevice.getRecordsById());
  });

  test('the epoch stays when the backup lacks nothing', async () => {
    restoreBackup();
    seedProject(phone.storage);

    await syncInOrder(phone, tablet);

    expect(tablet.repository.replica.journal.getEpoch()).toBe(0);
  });

  test('a second restore of the same backup is detected too', async () => {
    seedProject(phone.storage);
    await phone.syncOnce();
    restoreBackup();
    await phone.syncOnce();
    restoreBackup();

    await syncInOrder(phone, newDevice);

    expect(newDevice.repository.listRecords('projects')).toHaveLength(2);
  });
});
