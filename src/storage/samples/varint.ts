// Zigzag LEB128. Arithmetic replaces bit shifts where a value can exceed 32 bits.
const CONTINUATION_BIT = 0x80;

/** The magnitude of `value` must be below 2^52. */
export function appendVarint(bytes: number[], value: number): void {
  let remainder = value < 0 ? -2 * value - 1 : 2 * value;
  while (remainder >= CONTINUATION_BIT) {
    bytes.push((remainder % CONTINUATION_BIT) + CONTINUATION_BIT);
    remainder = Math.floor(remainder / CONTINUATION_BIT);
  }
  bytes.push(remainder);
}

export interface VarintReader {
  hasVarint(): boolean;
  /** Returns 0 after the last varint. */
  readVarint(): number;
}

export function createVarintReader(bytes: Uint8Array): VarintReader {
  const byteCount = bytes.length;
  let offset = 0;
  return {
    hasVarint: () => offset < byteCount,
    readVarint() {
      const firstByte = bytes[offset++] | 0;
      if (firstByte < CONTINUATION_BIT) {
        return firstByte & 1 ? ~(firstByte >> 1) : firstByte >> 1;
      }
      let magnitude = (firstByte & 0x7f) >> 1;
      for (let factor = 0x40, byte = firstByte; byte >= CONTINUATION_BIT; factor *= 0x80) {
        byte = bytes[offset++];
        magnitude += (byte & 0x7f) * factor;
      }
      return firstByte & 1 ? -1 - magnitude : magnitude;
    },
  };
}
