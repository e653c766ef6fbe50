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

export function decodeVarints(bytes: Uint8Array): number[] {
  const byteCount = bytes.length;
  const values = new Array<number>(byteCount);
  let valueCount = 0;
  let offset = 0;
  while (offset < byteCount) {
    let byte = bytes[offset++];
    const isNegative = byte & 1;
    let magnitude = (byte & 0x7f) >> 1;
    for (let factor = 0x40; byte > 0x7f && offset < byteCount; factor *= 0x80) {
      byte = bytes[offset++];
      magnitude += (byte & 0x7f) * factor;
    }
    values[valueCount++] = isNegative ? -1 - magnitude : magnitude;
  }
  values.length = valueCount;
  return values;
}
