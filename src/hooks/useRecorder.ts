import { useStore } from 'zustand';
import type { ConnectionState, LiveState, Recorder, RecorderState } from '../recording/types';
import { useAccountServices } from './useAccountServices';
import { useForegroundStore } from './useForegroundStore';

/** Faster updates are unreadable, and each one redraws a map that follows the roller. */
const LIVE_REDRAW_INTERVAL_MS = 200;

export function useRecorder(): Recorder {
  return useAccountServices().recording.recorder;
}

export function useRecorderState<T>(selectValue: (state: RecorderState) => T): T {
  return useStore(useRecorder().store, selectValue);
}

export function useConnectionState<T>(selectValue: (state: ConnectionState) => T): T {
  return useStore(useAccountServices().recording.connection.store, selectValue);
}

/** `selectValue` must return a primitive or a part of the state, never a new object. */
export function useLiveState<T>(selectValue: (state: LiveState) => T): T {
  return useForegroundStore(useRecorder().liveStore, selectValue, LIVE_REDRAW_INTERVAL_MS);
}
