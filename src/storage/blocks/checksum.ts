const SEED = 0x811c9dc5;
const MULTIPLIER = 0x5bd1e995;

/**
 * A signed 32-bit multiply-xorshift hash. Each round is a bijection, so any change within one
 * word changes the result. It reads words because a table-driven CRC-32 takes more than twice as
 * long without a JIT. It detects damage, not tampering.
 */
export function calculateChecksum(bytes: Uint8Array): number {
  const { imul } = Math;
  const byteCount = bytes.length;
  const view = new DataView(bytes.buffer, bytes.byteOffset, byteCount);
  const wordByteCount = byteCount - (byteCount % 4);
  let hash = SEED ^ byteCount;
  for (let offset = 0; offset < wordByteCount; offset += 4) {
    hash = imul(hash ^ view.getInt32(offset, true), MULTIPLIER);
    hash ^= hash >>> 15;
  }
  for (let offset = wordByteCount; offset < byteCount; offset++) {
    hash = imul(hash ^ bytes[offset], MULTIPLIER);
  }
  return hash;
}
