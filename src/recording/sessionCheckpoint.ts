import type { LaneLocation } from '../domain/records';
import type { KeyValueStore } from '../platform/keyValueStore';

const CHECKPOINT_KEY = 'recording/v1/checkpoint';

/** The progress of the latest session at its last flush. Recovery reads no sample file. */
export interface SessionCheckpoint extends LaneLocation {
  sessionId: string;
  sampleCount: number;
  recordingTimeMs: number;
  /** 0 before the first sample. */
  lastTimestampMs: number;
}

export function readCheckpoint(keyValueStore: KeyValueStore): SessionCheckpoint | null {
  return JSON.parse(keyValueStore.getString(CHECKPOINT_KEY) ?? 'null');
}

export function writeCheckpoint(keyValueStore: KeyValueStore, checkpoint: SessionCheckpoint): void {
  keyValueStore.setString(CHECKPOINT_KEY, JSON.stringify(checkpoint));
}
