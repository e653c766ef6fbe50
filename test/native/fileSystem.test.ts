import { Buffer } from 'node:buffer';
import { CHUNK_BYTE_COUNT } from '../../src/platform/native/absoluteFiles';
import { createNativeFileSystem } from '../../src/platform/native/nativeFileSystem';
import { disk, resetDisk } from './doubles/fileSystemDouble';
import { describeBothPlatforms } from './support/platforms';

jest.mock('@dr.pogodin/react-native-fs', () => require('./doubles/fileSystemDouble'));

const PATH = 'account/samples/session.bin';
const fileSystem = createNativeFileSystem();

async function readAllBytes(path) {
  return Array.from(await fileSystem.readBytes(path, 0, Infinity));
}

describeBothPlatforms(() => {
  beforeEach(async () => {
    resetDisk();
    await fileSystem.appendBytes(PATH, Uint8Array.of(0, 128, 255));
  });

  test('appends binary data to a file in a new directory', async () => {
    await fileSystem.appendBytes(PATH, Uint8Array.of(9, 7).subarray(1));

    expect(await readAllBytes(PATH)).toEqual([0, 128, 255, 7]);
  });

  test('keeps concurrent appends of several chunks intact and in order', async () => {
    const largeBytes = Uint8Array.from(
      { length: 2.5 * CHUNK_BYTE_COUNT },
      (_, index) => index % 251,
    );

    await Promise.all([
      fileSystem.appendBytes(PATH, largeBytes),
      fileSystem.appendBytes(PATH, Uint8Array.of(1)),
    ]);

    const bytes = await fileSystem.readBytes(PATH, 3, Infinity);
    expect(Buffer.concat([largeBytes, Uint8Array.of(1)]).equals(bytes)).toBe(true);
  });

  test('creates a file for an empty append', async () => {
    await fileSystem.appendBytes('empty.bin', new Uint8Array());

    expect(await fileSystem.getFileSize('empty.bin')).toBe(0);
  });

  test('rejects an append when the file cannot be opened', async () => {
    disk.canOpenFiles = false;

    await expect(fileSystem.appendBytes(PATH, Uint8Array.of(1))).rejects.toThrow(PATH);
  });

  test.each([
    [1, 1, [128]],
    [1, 10, [128, 255]],
    [0, 0, []],
    [3, 1, []],
    [9, 1, []],
  ])('reads at byteOffset %i with byteCount %i', async (byteOffset, byteCount, expectedBytes) => {
    expect(Array.from(await fileSystem.readBytes(PATH, byteOffset, byteCount))).toEqual(
      expectedBytes,
    );
  });

  test('rejects a read of a missing file', async () => {
    await expect(fileSystem.readBytes('missing.bin', 0, 1)).rejects.toThrow('ENOENT');
  });

  test('replaces the destination of a move', async () => {
    await fileSystem.appendBytes('new.bin', Uint8Array.of(5));

    await fileSystem.moveFile('new.bin', PATH);

    expect(await readAllBytes(PATH)).toEqual([5]);
  });

  test('keeps the destination when the source of a move is missing', async () => {
    await expect(fileSystem.moveFile('missing.bin', PATH)).rejects.toThrow();

    expect(await fileSystem.getFileSize(PATH)).toBe(3);
  });

  test('removes a directory with its content', async () => {
    await fileSystem.removePath('account');

    expect(await fileSystem.getFileSize(PATH)).toBeNull();
  });

  test('resolves the removal of a missing path', async () => {
    await expect(fileSystem.removePath('missing')).resolves.toBeUndefined();
  });

  test.each([
    ['account', ['samples']],
    ['missing', []],
  ])('lists the entries of directory %s', async (directoryPath, expectedNames) => {
    expect(await fileSystem.listEntryNames(directoryPath)).toEqual(expectedNames);
  });

  test.each(['', '/etc', '../Caches', 'account/', 'account/..'])('rejects path %j', async path => {
    await expect(fileSystem.removePath(path)).rejects.toThrow('path must be relative');
  });
});
