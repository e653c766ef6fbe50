const { imul } = Math;

const SEED = 0x811c9dc5;
const MULTIPLIER = 0x5bd1e995;

// An Int32Array needs aligned bytes, so they are copied here. Every supported CPU is little-endian.
const BUFFER_BYTE_COUNT = 4096;
const bufferBytes = new Uint8Array(BUFFER_BYTE_COUNT);
const bufferWords = new Int32Array(bufferBytes.buffer);

/**
 * A signed 32-bit multiply-xorshift hash. Each round is a bijection, so any change within one
 * word changes the result. It reads words because a table-driven CRC-32 takes more than twice as
 * long without a JIT. It detects damage, not tampering.
 */
export function calculateChecksum(bytes: Uint8Array): number {
  const byteCount = bytes.length;
  const wordByteCount = byteCount - (byteCount % 4);
  let hash = SEED ^ byteCount;
  for (let offset = 0; offset < wordByteCount; offset += BUFFER_BYTE_COUNT) {
    const part = bytes.subarray(offset, offset + BUFFER_BYTE_COUNT);
    const wordCount = part.length >> 2;
    bufferBytes.set(part);
    for (let index = 0; index < wordCount; index++) {
      hash = imul(hash ^ bufferWords[index], MULTIPLIER);
      hash ^= hash >>> 15;
    }
  }
  for (let offset = wordByteCount; offset < byteCount; offset++) {
    hash = imul(hash ^ bytes[offset], MULTIPLIER);
  }
  return hash;
}
