import { SEGMENT_START_FLAG, type SampleTable } from './sampleTable';

/** A longer interval between two samples or positions is a gap. */
export const MAX_SAMPLE_INTERVAL_MS = 3000;

/** At least one sample. A gap can precede only the first one. */
export type SampleRun = SampleTable;

export function isGap(flags: number, intervalMs: number): boolean {
  return (
    (flags & SEGMENT_START_FLAG) !== 0 || intervalMs > MAX_SAMPLE_INTERVAL_MS || intervalMs < 0
  );
}

/** Returns the index after the last sample of the run that starts at `startIndex`. */
export function findRunEndIndex(
  { sampleCount, timestampsMs, flags }: SampleTable,
  startIndex: number,
): number {
  let index = startIndex + 1;
  while (
    index < sampleCount &&
    !isGap(flags[index], timestampsMs[index] - timestampsMs[index - 1])
  ) {
    index++;
  }
  return index;
}
