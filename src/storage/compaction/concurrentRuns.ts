import type { Pass } from '../../domain/grid/Tile';
import { findFirstKey } from './mergeSnapshot';
import type { SampleSource, SweptRun } from './SampleSource';

/** Sweeps each source until the first of their runs ends, and at most until `maxTimestampMs`. */
export function sweepConcurrentRuns(sources: SampleSource[], maxTimestampMs: number): SweptRun[] {
  const endKey = findFirstKey(sources.map(source => source.getRunEndKey()));
  return sources.flatMap(source => {
    // The session id orders the samples of one millisecond.
    const endMs = endKey.timestampMs - (source.sessionId > endKey.sessionId ? 1 : 0);
    const lastTimestampMs = Math.min(endMs, maxTimestampMs);
    return source.timestampMs <= lastTimestampMs ? [source.sweepRun(lastTimestampMs)] : [];
  });
}

/**
 * Returns the passes in the order of their merge keys. Their timestamps give that order, because a
 * run that follows a clock that went back is always the first of its slice.
 */
export function mergePasses(runs: SweptRun[]): Pass[] {
  const [firstPasses, ...otherPasses] = runs
    .slice()
    .sort((first, second) => (first.sessionId < second.sessionId ? -1 : 1))
    .map(run => run.passes);
  return otherPasses.length === 0
    ? firstPasses
    : firstPasses
        .concat(...otherPasses)
        .sort((first, second) => first.values.timestampMs - second.values.timestampMs);
}
