import type { StoreApi } from 'zustand/vanilla';
import type { Machine } from '../domain/records';
import type { Sample } from '../domain/sample';
import type { Advertisement } from '../platform/bluetoothClient';
import type { SourceStatus } from '../receiver/measurementSource';
import type { MachineIdentity } from '../receiver/sentences';

/** Only `linkLost` resumes without the user. `interrupted` follows a restart of the app. */
export type PauseReason = 'manual' | 'linkLost' | 'storageFull' | 'interrupted';

/** `searching` precedes the first fix; `lost` follows 10 s without one. */
export type PositionStatus = 'searching' | 'good' | 'poorAccuracy' | 'lost';

export type CabWarning = 'drumJump' | 'coldAsphalt' | 'tooFast' | 'noFurtherGain';

/** The reason why a command of the recorder had no effect. */
export type RecorderFailure =
  'notConnected' | 'permissionMissing' | 'otherLotActive' | 'serviceUnavailable' | 'storageFull';

export type Peripheral = Pick<Advertisement, 'peripheralId' | 'name'>;

export interface ConnectionState {
  /** Recording with the GPS of the phone counts as `connected`. */
  status: SourceStatus;
  /** Null while disconnected, and with the GPS of the phone alone. */
  peripheral: Peripheral | null;
  /** Null until the receiver or the user has supplied the machine settings. */
  machine: Machine | null;
  /** The settings that the receiver reports. The user cannot change them. */
  identity: MachineIdentity | null;
  hasMachineReadings: boolean;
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
  /** True when a connected source has sent no machine reading for more than 3 s. */
  isReadingOverdue: boolean;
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

export interface RecorderStores {
  store: StoreApi<RecorderState>;
  liveStore: StoreApi<LiveState>;
}

/** The asynchronous commands run one at a time and resolve to null on success. */
export interface Recorder extends RecorderStores {
  /** Resumes the active session if it belongs to the lot. */
  startRecording(lotId: string): Promise<RecorderFailure | null>;
  pauseRecording(): void;
  /** Continues in a new session when the machine or its settings have changed. */
  resumeRecording(): Promise<RecorderFailure | null>;
  /** Also disconnects the machine. */
  stopRecording(): Promise<RecorderFailure | null>;
  selectLane(laneIndex: number): void;
  /** Also confirms the distance. */
  setLaneDistance(laneDistanceM: number): void;
  confirmLaneDistance(): void;
  flipDirection(): void;
  dismissRemoteEnd(): void;
  /** Pauses the session, flushes its samples and disconnects the machine. */
  dispose(): Promise<void>;
}
