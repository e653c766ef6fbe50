import type { Sample } from '../../domain/sample';
import { createSampleTable, MEASURED_FIELDS, type SampleTable } from '../../domain/sampleTable';

// A sample is a sequence of varints: its flags, its timestamp, then the code of each measured
// field that is not null. Each is the difference to the previous one of its kind in the block.

/** Keeps a block below 2 KiB. */
export const MAX_BLOCK_SAMPLE_COUNT = 20;

/**
 * Of the first of MEASURED_FIELDS; each further field has the next lower bit. The last fields are
 * null most often, so the varint of the flags stays short.
 */
const FIRST_NULL_FLAG = 1 << 16;
const CONTINUATION_BIT = 0x80;

/** Zigzag LEB128, for magnitudes below 2^52. Bit shifts would truncate `value` to 32 bits. */
function appendVarint(bytes: number[], value: number): void {
  let remainder = value < 0 ? -2 * value - 1 : 2 * value;
  while (remainder >= CONTINUATION_BIT) {
    bytes.push((remainder % CONTINUATION_BIT) + CONTINUATION_BIT);
    remainder = Math.floor(remainder / CONTINUATION_BIT);
  }
  bytes.push(remainder);
}

function listSampleCodes(table: SampleTable, sampleIndex: number): (number | null)[] {
  const fieldCodes = MEASURED_FIELDS.map(field => table.codes[field][sampleIndex]);
  let flags = table.flags[sampleIndex];
  fieldCodes.forEach((code, fieldIndex) => {
    flags |= code === null ? FIRST_NULL_FLAG >> fieldIndex : 0;
  });
  return [flags, table.timestampsMs[sampleIndex], ...fieldCodes];
}

/** Returns the payload of one block. */
export function encodeSamples(samples: readonly Sample[]): Uint8Array {
  if (samples.length > MAX_BLOCK_SAMPLE_COUNT) {
    throw new Error(
      `samples must have at most ${MAX_BLOCK_SAMPLE_COUNT} items, received ${samples.length}`,
    );
  }
  const table = createSampleTable(samples);
  const bytes: number[] = [];
  const previousCodes: number[] = [];
  for (let sampleIndex = 0; sampleIndex < table.sampleCount; sampleIndex++) {
    listSampleCodes(table, sampleIndex).forEach((code, index) => {
      if (code !== null) {
        appendVarint(bytes, code - (previousCodes[index] ?? 0));
        previousCodes[index] = code;
      }
    });
  }
  return new Uint8Array(bytes);
}
