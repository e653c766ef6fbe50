import { createLotContext } from '../../domain/grid/lotContext';
import type { Sample } from '../../domain/sample';
import { LotAccumulator } from '../../domain/summary/LotAccumulator';
import type { SampleCursor } from '../samples/types';
import type { LotInputs } from './lotInputs';

/** Samples merge in the order of these keys, which is the same on every device. */
export interface MergeKey {
  /** The latest timestamp of the session so far: a clock that goes back keeps the file order. */
  timestampMs: number;
  sessionId: string;
}

export interface MergePosition extends MergeKey {
  sample: Sample;
  /** Time since the first sample of the lot, without gaps. */
  timelineMs: number;
}

export interface SourcePosition {
  cursor: SampleCursor;
  timestampMs: number;
}

/** The state of a merge after the sample at `position`. */
export interface MergeSnapshot {
  lotDigest: number;
  accumulator: LotAccumulator;
  position: MergePosition | null;
  sourcePositionsById: Record<string, SourcePosition>;
}

/** Null precedes every key. */
export function isKeyBefore(first: MergeKey | null, second: MergeKey | null): boolean {
  if (first === null || second === null) {
    return second !== null;
  }
  return first.timestampMs === second.timestampMs
    ? first.sessionId < second.sessionId
    : first.timestampMs < second.timestampMs;
}

export function compareKeys(first: MergeKey | null, second: MergeKey | null): number {
  return isKeyBefore(first, second) ? -1 : 1;
}

/** `keys` must not be empty. */
export function findFirstKey(keys: readonly MergeKey[]): MergeKey {
  return keys.reduce((firstKey, key) => (isKeyBefore(key, firstKey) ? key : firstKey));
}

export function createEmptySnapshot({ lot, lotDigest }: LotInputs): MergeSnapshot {
  const accumulator = new LotAccumulator(createLotContext(lot));
  return { lotDigest, accumulator, position: null, sourcePositionsById: {} };
}
