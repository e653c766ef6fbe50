import { SEGMENT_START_FLAG, type SampleTable } from './sampleTable';

/** A longer interval between two samples or positions is a gap. */
export const MAX_SAMPLE_INTERVAL_MS = 3000;

/** At least one sample. A gap can precede only the first one. */
export type SampleRun = SampleTable;

/** Returns the index of the first sample in the range that follows a gap, or `endIndex`. */
export function findGapIndex(
  { timestampsMs, flags }: SampleTable,
  startIndex: number,
  endIndex: number,
  previousMs = timestampsMs[startIndex - 1],
): number {
  for (let index = startIndex; index < endIndex; index++) {
    const timestampMs = timestampsMs[index];
    const intervalMs = timestampMs - previousMs;
    if (
      flags[index] & SEGMENT_START_FLAG ||
      intervalMs > MAX_SAMPLE_INTERVAL_MS ||
      intervalMs < 0
    ) {
      return index;
    }
    previousMs = timestampMs;
  }
  return endIndex;
}

export function hasGapBefore(run: SampleRun, previousMs: number): boolean {
  return findGapIndex(run, 0, 1, previousMs) === 0;
}
