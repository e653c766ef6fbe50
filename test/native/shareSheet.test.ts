import { fileURLToPath } from 'node:url';
import Share from 'react-native-share';
import { createNativeShareSheet } from '../../src/platform/native/nativeShareSheet';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  getFile,
  putFile,
  readdir,
  resetDisk,
} from './doubles/fileSystemDouble';
import { describeBothPlatforms } from './support/platforms';

jest.mock('@dr.pogodin/react-native-fs', () => require('./doubles/fileSystemDouble'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { path: 'reports/1.pdf', fileName: 'Report.pdf', mimeType: 'application/pdf' };

function getSharedPath() {
  return fileURLToPath(Share.open.mock.lastCall[0].url);
}

describeBothPlatforms(() => {
  let shareSheet;

  beforeEach(() => {
    resetDisk();
    putFile(`${DocumentDirectoryPath}/${FILE.path}`, 'revision 1');
    shareSheet = createNativeShareSheet();
  });

  test('shares a copy in the cache under a name with reserved URL characters', async () => {
    await shareSheet.shareFile({ ...FILE, fileName: 'Süd #2 100%.pdf' });

    expect(getSharedPath()).toBe(`${CachesDirectoryPath}/shared/Süd #2 100%.pdf`);
  });

  test('shares the current content when a name is used again', async () => {
    await shareSheet.shareFile(FILE);
    putFile(`${DocumentDirectoryPath}/${FILE.path}`, 'revision 2');

    await shareSheet.shareFile(FILE);

    expect(getFile(getSharedPath()).toString()).toBe('revision 2');
  });

  test('resolves when the user dismisses the sheet', async () => {
    Share.open.mockImplementationOnce(async ({ failOnCancel = true }) =>
      failOnCancel ? Promise.reject(new Error('dismissed')) : { dismissedAction: true },
    );

    await expect(shareSheet.shareFile(FILE)).resolves.toBeUndefined();
  });

  test('removes the copies of the previous launch', async () => {
    await shareSheet.shareFile(FILE);

    await createNativeShareSheet().shareFile({ ...FILE, fileName: 'Next.pdf' });

    expect(await readdir(`${CachesDirectoryPath}/shared`)).toEqual(['Next.pdf']);
  });

  test.each(['', '..', '../Report.pdf'])('rejects fileName %j', async fileName => {
    await expect(shareSheet.shareFile({ ...FILE, fileName })).rejects.toThrow('path segment');
  });
});
