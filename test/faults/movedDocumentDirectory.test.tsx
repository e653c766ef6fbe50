import { FakeApp } from '../../dev/fakes/FakeApp';
import { syncApp } from '../../dev/fixtures/conflictFixtures';
import { createNativeFileSystem } from '../../src/platform/native/nativeFileSystem';
import { disk, resetDisk } from '../native/doubles/fileSystemDouble';
import { layoutMap, listCellRectangles } from '../support/mapActions';
import { applyChange, openRoute, pressControl, restartApp } from '../support/renderApp';
import { createReport, openCompliantLot } from '../support/reportActions';

let mockContainerPath;

jest.mock('@dr.pogodin/react-native-fs', () =>
  Object.create(require('../native/doubles/fileSystemDouble'), {
    DocumentDirectoryPath: { get: () => `${mockContainerPath}/Documents` },
  }),
);

let app;
let lot;
let pdfBytes;

function moveContainer(containerPath) {
  const getMovedPath = path => path.replace(mockContainerPath, containerPath);
  disk.files = new Map(Array.from(disk.files, ([path, content]) => [getMovedPath(path), content]));
  disk.directories = new Set(Array.from(disk.directories, getMovedPath));
  mockContainerPath = containerPath;
}

describe('after an iOS update has moved the document directory', () => {
  beforeEach(async () => {
    mockContainerPath = '/container';
    resetDisk();
    const offlineApp = new FakeApp({ platform: { fileSystem: createNativeFileSystem() } });
    offlineApp.services.device.setOnline(false);
    ({ lot } = await openCompliantLot('Report', offlineApp));
    await createReport();
    pdfBytes = Buffer.from(offlineApp.services.shareSheet.sharedFiles[0].bytes);

    moveContainer('/updated-container');
    app = await restartApp();
  });

  it('the map loads', async () => {
    await openRoute('LotResult', { lotId: lot.id });
    await pressControl('Map');
    await layoutMap();

    expect(listCellRectangles()).not.toEqual([]);
  });

  it('a pending report is shared', async () => {
    await applyChange(() => app.services.device.setOnline(false));
    await openRoute('Report', { lotId: lot.id });
    await pressControl('Reports (1)');

    await pressControl('Share revision 1');

    expect(pdfBytes.equals(app.services.shareSheet.sharedFiles[0].bytes)).toBe(true);
  });

  it('a pending report is uploaded', async () => {
    await applyChange(() => syncApp(app));

    expect(app.storage.repository.listRecords('reports')).toMatchObject([
      { uploadState: 'uploaded' },
    ]);
  });
});
