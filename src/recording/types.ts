import type { StoreApi } from 'zustand/vanilla';
import type { Machine } from '../domain/records';
import type { Sample } from '../domain/sample';

/** Only `linkLost` resumes without the user. `interrupted` follows a restart of the app. */
export type PauseReason = 'manual' | 'linkLost' | 'storageFull' | 'interrupted';

/** `searching` precedes the first fix; `lost` follows 10 s without one. */
export type PositionStatus = 'searching' | 'good' | 'poorAccuracy' | 'lost';

export type CabWarning = 'drumJump' | 'coldAsphalt' | 'tooFast' | 'noFurtherGain';

/** The reason why a command of the recorder had no effect. */
export type RecorderFailure =
  'notConnected' | 'permissionMissing' | 'otherLotActive' | 'serviceUnavailable' | 'storageFull';

export interface ConnectionState {
  /** Recording with the GPS of the phone counts as `connected`. */
  status: 'disconnected' | 'connecting' | 'connected' | 'reconnecting';
  /** Null until the receiver or the user has supplied the machine settings. */
  machine: Machine | null;
}

export interface ActiveRecording {
  sessionId: string;
  lotId: string;
  /** Null while recording. */
  pauseReason: PauseReason | null;
}

/** Changes on transitions only, never per sample. */
export interface RecorderState {
  recording: ActiveRecording | null;
  /** The lot whose session another device ended while this one recorded it. */
  remotelyEndedLotId: string | null;
  positionStatus: PositionStatus;
  /** In order of priority. Empty unless recording. */
  warnings: readonly CabWarning[];
  laneIndex: number;
  /** True on a lane lot after a pause, a link loss or the start of a session. */
  isLaneDistanceUnconfirmed: boolean;
  /** True when the gear is inferred from movement, so that `flipDirection` applies. */
  isGearInferred: boolean;
}

/** Changes with every measurement: select single values from it. */
export interface LiveState {
  /** The latest measurement, also while paused or idle. Null when the source is silent. */
  sample: Sample | null;
  laneDistanceM: number;
  /** Whole seconds recorded in the active session. */
  recordingTimeS: number;
}

/** Commands never reject. They resolve to null on success. */
export interface Recorder {
  store: StoreApi<RecorderState>;
  liveStore: StoreApi<LiveState>;
  startRecording(lotId: string): Promise<RecorderFailure | null>;
  pauseRecording(): void;
  resumeRecording(): Promise<RecorderFailure | null>;
  stopRecording(): Promise<RecorderFailure | null>;
  selectLane(laneIndex: number): void;
  /** Also confirms the distance. */
  setLaneDistance(laneDistanceM: number): void;
  confirmLaneDistance(): void;
  flipDirection(): void;
  dismissRemoteEnd(): void;
}
