import { calculateChecksum } from './checksum';

// Block: marker (1 byte), format version (1), payload length (2), payload, checksum (4).
// Numbers are little-endian. The checksum covers all preceding bytes of the block.
export const BLOCK_MARKER = 0xb7;
const FORMAT_VERSION = 1;
const HEADER_BYTE_COUNT = 4;
export const CHECKSUM_BYTE_COUNT = 4;
const MAX_PAYLOAD_BYTE_COUNT = 0xffff - HEADER_BYTE_COUNT - CHECKSUM_BYTE_COUNT;

export interface Block {
  payload: Uint8Array;
  checksum: number;
  endOffset: number;
}

export function encodeBlock(payload: ArrayLike<number>): Uint8Array {
  if (payload.length > MAX_PAYLOAD_BYTE_COUNT) {
    throw new Error(
      `payload must have at most ${MAX_PAYLOAD_BYTE_COUNT} bytes, received ${payload.length}`,
    );
  }
  const checksumOffset = HEADER_BYTE_COUNT + payload.length;
  const bytes = new Uint8Array(checksumOffset + CHECKSUM_BYTE_COUNT);
  bytes.set([BLOCK_MARKER, FORMAT_VERSION, payload.length & 0xff, payload.length >> 8]);
  bytes.set(payload, HEADER_BYTE_COUNT);
  const checksum = calculateChecksum(bytes.subarray(0, checksumOffset));
  new DataView(bytes.buffer).setInt32(checksumOffset, checksum, true);
  return bytes;
}

export function readChecksum(bytes: Uint8Array, offset: number): number {
  return (
    bytes[offset] | (bytes[offset + 1] << 8) | (bytes[offset + 2] << 16) | (bytes[offset + 3] << 24)
  );
}

/** Bytes past the end of `bytes` count as 0. */
function readEndOffset(bytes: Uint8Array, offset: number): number {
  const payloadByteCount = bytes[offset + 2] | (bytes[offset + 3] << 8);
  return offset + HEADER_BYTE_COUNT + payloadByteCount + CHECKSUM_BYTE_COUNT;
}

/** Returns null unless a complete, intact block starts at `offset`. */
export function decodeBlock(bytes: Uint8Array, offset: number): Block | null {
  const endOffset = readEndOffset(bytes, offset);
  const hasHeader = bytes[offset] === BLOCK_MARKER && bytes[offset + 1] === FORMAT_VERSION;
  if (!hasHeader || endOffset > bytes.length) {
    return null;
  }
  const checksumOffset = endOffset - CHECKSUM_BYTE_COUNT;
  const checksum = calculateChecksum(bytes.subarray(offset, checksumOffset));
  if (checksum !== readChecksum(bytes, checksumOffset)) {
    return null;
  }
  return {
    payload: bytes.subarray(offset + HEADER_BYTE_COUNT, checksumOffset),
    checksum,
    endOffset,
  };
}

/** Whether further bytes can complete `bytes` to one block. */
export function isBlockPrefix(bytes: Uint8Array): boolean {
  const hasHeader = bytes[0] === BLOCK_MARKER && (bytes.length < 2 || bytes[1] === FORMAT_VERSION);
  return hasHeader && readEndOffset(bytes, 0) > bytes.length;
}
