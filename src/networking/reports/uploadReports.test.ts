import { randomBytes } from 'node:crypto';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeFileSystem } from '../../../dev/fakes/FakeFileSystem';
import { FakeReportStore } from '../../../dev/fakes/FakeReportStore';
import { seedLot, seedProject } from '../../../dev/fixtures/recordFixtures';
import { createSyncDevices, syncInOrder } from '../../../test/support/SyncDevice';
import { MAX_REPORT_FILE_BYTE_COUNT } from '../../domain/reportFiles';

const FILES = { pdf: randomBytes(300_000), png: randomBytes(100) };

let phone;
let tablet;
let lot;

function openDevices(backendOptions) {
  [phone, tablet] = createSyncDevices(2, backendOptions);
  lot = seedLot(phone.storage);
}

function getUploadState(device, report) {
  return device.repository.getRecord('reports', report.id).uploadState;
}

describe.each([
  ['the functions', () => undefined],
  ['a local directory', () => new FakeReportStore(new FakeFileSystem(), new FakeClock())],
])('a report store on %s', (_, createReportStore) => {
  beforeEach(() => openDevices({ reportStore: createReportStore() }));

  it('sets remoteKey after the upload', async () => {
    const { id } = await phone.createReport(lot, FILES);

    await syncInOrder(phone, phone, tablet);

    expect(tablet.repository.getRecord('reports', id)).toMatchObject({
      uploadState: 'uploaded',
      remoteKey: `reports/${id}.pdf`,
    });
  });

  it('delivers the PDF and its map image to another device', async () => {
    const report = await phone.createReport(lot, FILES);
    await syncInOrder(phone, tablet);

    await tablet.syncService.downloadReport(report);

    expect(tablet.readReportFile(report, 'pdf').equals(FILES.pdf)).toBe(true);
    expect(tablet.readReportFile(report, 'png')).toEqual(FILES.png);
  });

  it('delivers a report that has no map image', async () => {
    const report = await phone.createReport(lot, { pdf: FILES.pdf });
    await syncInOrder(phone, tablet);

    await tablet.syncService.downloadReport(report);

    expect(tablet.platform.fileSystem.listFilePaths()).toEqual([
      tablet.getReportPath(report, 'pdf'),
    ]);
  });
});

describe('a faulty report store', () => {
  let reportStore;

  beforeEach(() => {
    reportStore = new FakeReportStore(new FakeFileSystem(), new FakeClock());
    openDevices({ reportStore });
  });

  it.each(['unreachable', 'refusing'])(
    'leaves the report pending and is retried when it is %s',
    async availability => {
      reportStore.availability = availability;
      const report = await phone.createReport(lot, FILES);
      await phone.syncOnce();
      expect(getUploadState(phone, report)).toBe('pending');

      reportStore.availability = 'available';
      await phone.platform.clock.advanceTime(2000);
      await phone.syncService.waitUntilIdle();

      expect(getUploadState(phone, report)).toBe('uploaded');
    },
  );

  it('does not delay records when it is slow', async () => {
    reportStore.delayMs = 60_000;
    const report = await phone.createReport(lot, FILES);
    await phone.syncService.syncNow();
    const project = seedProject(phone.storage);

    await phone.syncService.syncNow();
    await tablet.syncOnce();

    expect(tablet.repository.getRecord('projects', project.id)).toEqual(project);
    expect(getUploadState(phone, report)).toBe('pending');
  });
});

describe('a report', () => {
  beforeEach(() => openDevices());

  it.each([
    ['fileMissing', {}],
    ['fileTooLarge', { pdf: new Uint8Array(MAX_REPORT_FILE_BYTE_COUNT + 1) }],
  ])('fails with %s', async (expectedFailure, files) => {
    const report = await phone.createReport(lot, files);

    await phone.syncOnce();

    expect(getUploadState(phone, report)).toBe('failed');
    expect(phone.syncService.getReportFailure(report.id)).toBe(expectedFailure);
  });

  it('stays pending on a device that does not have its file yet', async () => {
    const report = await phone.createReport(lot, FILES);
    phone.injectFault('uploadReportFile', 'lostRequest');

    await syncInOrder(phone, tablet);

    expect(getUploadState(tablet, report)).toBe('pending');
  });

  it('cannot be downloaded while its upload is incomplete', async () => {
    const report = await phone.createReport(lot, FILES);
    phone.injectFault('uploadReportFile', 'lostRequest', 2);
    await syncInOrder(phone, tablet);

    await expect(tablet.syncService.downloadReport(report)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it('downloads to the path of its id, whatever its fileUri is', async () => {
    const report = await phone.createReport(lot, { pdf: FILES.pdf });
    await syncInOrder(phone, tablet);

    await tablet.syncService.downloadReport({ ...report, fileUri: '../other-account/report.pdf' });

    expect(tablet.platform.fileSystem.listFilePaths()).toEqual([
      tablet.getReportPath(report, 'pdf'),
    ]);
  });
});
