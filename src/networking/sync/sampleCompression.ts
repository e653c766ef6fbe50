import { Deflate, Inflate } from 'fflate';
import type { Clock } from '../../platform/clock';
import { createTimeSlicer } from '../../platform/timeSlicer';
import { concatBytes } from '../../storage/blocks/concatBytes';

/** `Deflate` buffers smaller inputs, so a smaller slice would not shorten a block. */
const SLICE_BYTE_COUNT = 8192;

async function transformInSlices(
  stream: Deflate | Inflate,
  input: Uint8Array,
  clock: Clock,
): Promise<Uint8Array> {
  const yieldWhenDue = createTimeSlicer(clock);
  const chunks: Uint8Array[] = [];
  stream.ondata = chunk => chunks.push(chunk);
  for (let startIndex = 0; startIndex < input.length; startIndex += SLICE_BYTE_COUNT) {
    const endIndex = startIndex + SLICE_BYTE_COUNT;
    stream.push(input.subarray(startIndex, endIndex), endIndex >= input.length);
    await yieldWhenDue();
  }
  return concatBytes(chunks);
}

export function deflateBytes(bytes: Uint8Array, clock: Clock): Promise<Uint8Array> {
  return transformInSlices(new Deflate({ level: 3 }), bytes, clock);
}

export function inflateBytes(deflatedBytes: Uint8Array, clock: Clock): Promise<Uint8Array> {
  return transformInSlices(new Inflate(), deflatedBytes, clock);
}
