import type { FileSystem } from '../../platform/fileSystem';
import {
  BLOCK_MARKER,
  CHECKSUM_BYTE_COUNT,
  decodeBlock,
  isBlockPrefix,
  readChecksum,
} from './blockFormat';

/** The position after an intact block. */
export interface BlockCursor {
  byteOffset: number;
  /** Of the block that ends at `byteOffset`. */
  checksum: number;
  /** Before `byteOffset`. Adjacent damaged blocks count as one. */
  damagedBlockCount: number;
}

export const FIRST_BLOCK_CURSOR: BlockCursor = { byteOffset: 0, checksum: 0, damagedBlockCount: 0 };

export interface BlockFile {
  fileSystem: FileSystem;
  path: string;
  /** Bytes from this offset on are not read. */
  byteCount: number;
}

export interface BlockBatch {
  /** Empty only when the file has no further intact block. */
  payloads: Uint8Array[];
  nextCursor: BlockCursor;
  /** What follows the last intact block of the file. Null while `payloads` is not empty. */
  tail: 'incomplete' | 'damaged' | null;
}

/** Resynchronizes after damage at the next marker that starts an intact block. */
function scanChunk(chunk: Uint8Array, chunkOffset: number, cursor: BlockCursor): BlockBatch {
  const payloads: Uint8Array[] = [];
  const nextCursor = { ...cursor };
  let offset = 0;
  while (offset >= 0 && offset < chunk.length) {
    const block = decodeBlock(chunk, offset);
    if (block === null) {
      offset = chunk.indexOf(BLOCK_MARKER, offset + 1);
    } else {
      payloads.push(block.payload);
      nextCursor.damagedBlockCount += chunkOffset + offset > nextCursor.byteOffset ? 1 : 0;
      nextCursor.byteOffset = chunkOffset + block.endOffset;
      nextCursor.checksum = block.checksum;
      offset = block.endOffset;
    }
  }
  return { payloads, nextCursor, tail: null };
}

/** `chunkByteCount` must be even and at least twice the size of the largest block. */
export async function readBlocks(
  { fileSystem, path, byteCount }: BlockFile,
  cursor: BlockCursor,
  chunkByteCount: number,
): Promise<BlockBatch> {
  let tail: BlockBatch['tail'] = null;
  // Chunks overlap, so that each block is complete in one of them.
  for (let offset = cursor.byteOffset; offset < byteCount; offset += chunkByteCount / 2) {
    const chunk = await fileSystem.readBytes(
      path,
      offset,
      Math.min(chunkByteCount, byteCount - offset),
    );
    const batch = scanChunk(chunk, offset, cursor);
    if (batch.payloads.length > 0) {
      return batch;
    }
    tail = offset === cursor.byteOffset && isBlockPrefix(chunk) ? 'incomplete' : 'damaged';
  }
  return { payloads: [], nextCursor: cursor, tail };
}

/** False when the file was truncated or replaced since `cursor` was read from it. */
export async function isBlockCursorValid(
  { fileSystem, path, byteCount }: BlockFile,
  { byteOffset, checksum }: BlockCursor,
): Promise<boolean> {
  if (byteOffset === 0 || byteOffset > byteCount) {
    return byteOffset === 0;
  }
  const bytes = await fileSystem.readBytes(
    path,
    byteOffset - CHECKSUM_BYTE_COUNT,
    CHECKSUM_BYTE_COUNT,
  );
  return readChecksum(bytes, 0) === checksum;
}
