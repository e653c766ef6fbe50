import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { strFromU8 } from 'fflate';
import { Platform } from 'react-native';
import { nativeDocumentPicker } from '../../src/platform/native/nativeDocumentPicker';
import { copyFile, mkdir, moveFile, putFile, resetDisk, unlink } from './doubles/fileSystemDouble';
import { describeBothPlatforms } from './support/platforms';

jest.mock('@dr.pogodin/react-native-fs', () => require('./doubles/fileSystemDouble'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const PICKED_URI = 'content://documents/1';

async function transferPickedFile({ files: [{ uri, fileName }] }) {
  const transferFile = Platform.OS === 'ios' ? moveFile : copyFile;
  await mkdir('/cache 1');
  return transferFile(uri, `/cache 1/${fileName}`).then(
    () => [{ status: 'success', localUri: `file:///cache%201/${fileName}` }],
    error => [{ status: 'error', copyError: error.message }],
  );
}

describeBothPlatforms(() => {
  beforeEach(() => {
    resetDisk();
    putFile(PICKED_URI, '50.1,8.2');
    pick.mockResolvedValue([{ uri: PICKED_URI, name: 'lot.csv', size: 8 }]);
    keepLocalCopy.mockImplementation(transferPickedFile);
  });

  test('reports the name and size of the document', async () => {
    expect(await nativeDocumentPicker.pickDocument()).toMatchObject({
      fileName: 'lot.csv',
      byteCount: 8,
    });
  });

  test('reads at most maxByteCount bytes on each call', async () => {
    const document = await nativeDocumentPicker.pickDocument();

    expect(strFromU8(await document.readBytes(4))).toBe('50.1');
    expect(strFromU8(await document.readBytes(100))).toBe('50.1,8.2');
  });

  test('rejects the read of a document that cannot be copied', async () => {
    const document = await nativeDocumentPicker.pickDocument();
    await unlink(PICKED_URI);

    await expect(document.readBytes(100)).rejects.toThrow('failed to copy');
  });

  test('resolves to null when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await nativeDocumentPicker.pickDocument()).toBeNull();
  });

  test('rejects for any other error', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(nativeDocumentPicker.pickDocument()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});
