import { createStore } from 'zustand/vanilla';
import type { CabWarning, LiveState, RecorderState, RecorderStores } from './types';

export const NO_WARNINGS: readonly CabWarning[] = [];

export function createRecorderStores(): RecorderStores {
  return {
    store: createStore<RecorderState>(() => ({
      recording: null,
      remotelyEndedLotId: null,
      positionStatus: 'searching',
      isReadingOverdue: false,
      warnings: NO_WARNINGS,
      laneIndex: 0,
      isLaneDistanceUnconfirmed: false,
      isGearInferred: false,
    })),
    liveStore: createStore<LiveState>(() => ({
      sample: null,
      laneDistanceM: 0,
      recordingTimeS: 0,
    })),
  };
}

export function clearSessionState({ store, liveStore }: RecorderStores): void {
  store.setState({
    recording: null,
    warnings: NO_WARNINGS,
    laneIndex: 0,
    isLaneDistanceUnconfirmed: false,
  });
  liveStore.setState({ laneDistanceM: 0, recordingTimeS: 0 });
}
