import { appendFile, exists, readdir } from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'react-native-quick-base64';
import type { FileSystem } from '../fileSystem';
import { createTaskQueue } from '../taskQueue';
import {
  CHUNK_BYTE_COUNT,
  createParentDirectory,
  readFileRange,
  readFileSize,
  removeIfPresent,
  replaceFile,
  resolveDocumentPath,
} from './absoluteFiles';

async function appendChunks(absolutePath: string, bytes: Uint8Array): Promise<void> {
  // An empty append still creates the file.
  let chunkOffset = 0;
  do {
    const chunk = bytes.subarray(chunkOffset, chunkOffset + CHUNK_BYTE_COUNT);
    await appendFile(absolutePath, fromByteArray(chunk), 'base64');
    chunkOffset += CHUNK_BYTE_COUNT;
  } while (chunkOffset < bytes.length);
}

async function appendAndVerify(absolutePath: string, bytes: Uint8Array): Promise<void> {
  const initialByteCount = await readFileSize(absolutePath);
  if (initialByteCount === null) {
    await createParentDirectory(absolutePath);
  }
  await appendChunks(absolutePath, bytes);
  // iOS resolves without writing when it cannot open the file.
  const expectedByteCount = (initialByteCount ?? 0) + bytes.length;
  const byteCount = await readFileSize(absolutePath);
  if (byteCount !== expectedByteCount) {
    throw new Error(`expected ${expectedByteCount} bytes in ${absolutePath}, found ${byteCount}`);
  }
}

export function createNativeFileSystem(): FileSystem {
  // Each write is several native calls, which must not interleave with those of another write.
  const enqueueWrite = createTaskQueue();
  return {
    getFileSize: async path => readFileSize(resolveDocumentPath(path)),
    readBytes: async (path, byteOffset, byteCount) =>
      readFileRange(resolveDocumentPath(path), byteOffset, byteCount),
    appendBytes: (path, bytes) =>
      enqueueWrite(() => appendAndVerify(resolveDocumentPath(path), bytes)),
    moveFile: (sourcePath, destinationPath) =>
      enqueueWrite(() =>
        replaceFile(resolveDocumentPath(sourcePath), resolveDocumentPath(destinationPath)),
      ),
    removePath: path => enqueueWrite(() => removeIfPresent(resolveDocumentPath(path))),
    async listEntryNames(directoryPath) {
      const absolutePath = resolveDocumentPath(directoryPath);
      return (await exists(absolutePath)) ? readdir(absolutePath) : [];
    },
  };
}
