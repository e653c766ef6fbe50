// File operations on absolute paths, for the adapters that exchange files with other libraries.
import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { toByteArray } from 'react-native-quick-base64';

/** Limits the size of the base64 string of one native call. */
export const CHUNK_BYTE_COUNT = 128 * 1024;

export function resolveDocumentPath(path: string): string {
  if (path.split('/').some(segment => ['', '.', '..'].includes(segment))) {
    throw new Error(`path must be relative and inside the document directory, received "${path}"`);
  }
  return `${DocumentDirectoryPath}/${path}`;
}

/** Accepts a percent-encoded `file://` URI or an absolute path. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

export function createParentDirectory(absolutePath: string): Promise<void> {
  return mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
}

export async function readFileSize(absolutePath: string): Promise<number | null> {
  return (await exists(absolutePath)) ? (await stat(absolutePath)).size : null;
}

export async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

export async function readFileRange(
  absolutePath: string,
  byteOffset: number,
  maxByteCount: number,
): Promise<Uint8Array> {
  // Android rejects a read at the end of the file, and iOS reads everything for a length of 0.
  const { size } = await stat(absolutePath);
  const bytes = new Uint8Array(Math.max(0, Math.min(maxByteCount, size - byteOffset)));
  for (let chunkOffset = 0; chunkOffset < bytes.length; chunkOffset += CHUNK_BYTE_COUNT) {
    const byteCount = Math.min(CHUNK_BYTE_COUNT, bytes.length - chunkOffset);
    const position = byteOffset + chunkOffset;
    const chunk = toByteArray(await read(absolutePath, byteCount, position, 'base64'));
    if (chunk.length !== byteCount) {
      throw new Error(`read ${chunk.length} of ${byteCount} bytes from ${absolutePath}`);
    }
    bytes.set(chunk, chunkOffset);
  }
  return bytes;
}

export async function replaceFile(sourcePath: string, destinationPath: string): Promise<void> {
  await createParentDirectory(destinationPath);
  // iOS rejects an existing destination; Android replaces it atomically.
  if (Platform.OS === 'ios' && (await exists(sourcePath))) {
    await removeIfPresent(destinationPath);
  }
  await moveFile(sourcePath, destinationPath);
}
