import { Deflate, Inflate } from 'fflate';
import type { Clock } from '../../platform/clock';
import { concatBytes } from '../../storage/blocks/concatBytes';

/** About 10 ms of work without a JIT. */
const SLICE_BYTE_COUNT = 8192;

async function transformInSlices(
  stream: Deflate | Inflate,
  input: Uint8Array,
  clock: Clock,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  stream.ondata = chunk => chunks.push(chunk);
  for (let startIndex = 0; startIndex < input.length; startIndex += SLICE_BYTE_COUNT) {
    // One slice per event loop iteration, which it shares with the merge of downloaded samples.
    await clock.yieldThread();
    const endIndex = startIndex + SLICE_BYTE_COUNT;
    const isLastSlice = endIndex >= input.length;
    stream.push(input.subarray(startIndex, endIndex), isLastSlice);
    if (stream instanceof Deflate && !isLastSlice) {
      // Otherwise `Deflate` buffers 96 KiB and compresses them in one call.
      stream.flush();
    }
  }
  return concatBytes(chunks);
}

export function deflateBytes(bytes: Uint8Array, clock: Clock): Promise<Uint8Array> {
  return transformInSlices(new Deflate({ level: 3 }), bytes, clock);
}

export function inflateBytes(deflatedBytes: Uint8Array, clock: Clock): Promise<Uint8Array> {
  return transformInSlices(new Inflate(), deflatedBytes, clock);
}
