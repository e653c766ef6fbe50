import type { RecordingMode } from '../../../domain/records';
import type {
  CabWarning,
  ConnectionState,
  PauseReason,
  PositionStatus,
  RecorderState,
} from '../../../recording/types';

export type BannerKind =
  | 'otherLotActive'
  | 'remotelyEnded'
  | PauseReason
  | 'reconnecting'
  | Exclude<PositionStatus, 'good'>
  | 'noMachineData'
  | CabWarning
  | 'outsideLot'
  | 'outsideLane';

export interface BannerInputs extends Omit<RecorderState, 'positionStatus'> {
  lotId: string;
  mode: RecordingMode;
  connectionStatus: ConnectionState['status'];
  /** Null when the recording needs no position. */
  positionStatus: PositionStatus | null;
  expectsReadings: boolean;
  isOutsideLot: boolean;
  isTrainingRun: boolean;
}

function selectSessionBanner({
  lotId,
  recording,
  remotelyEndedLotId,
}: BannerInputs): BannerKind | null {
  if (recording === null) {
    return remotelyEndedLotId === lotId ? 'remotelyEnded' : null;
  }
  return recording.lotId === lotId ? recording.pauseReason : 'otherLotActive';
}

function selectSignalBanner({ connectionStatus, positionStatus }: BannerInputs): BannerKind | null {
  if (connectionStatus === 'reconnecting') {
    return 'reconnecting';
  }
  return connectionStatus === 'connected' && positionStatus !== 'good' ? positionStatus : null;
}

function selectGuidanceBanner(inputs: BannerInputs): BannerKind | 'lanePrompt' | null {
  const { mode, recording, warnings } = inputs;
  const urgentWarning = warnings.find(warning => warning !== 'noFurtherGain');
  if (urgentWarning !== undefined) {
    return urgentWarning;
  }
  if (recording !== null && inputs.isLaneDistanceUnconfirmed) {
    return 'lanePrompt';
  }
  if (inputs.expectsReadings && inputs.isReadingOverdue) {
    return 'noMachineData';
  }
  if (inputs.isOutsideLot) {
    return mode === 'area' ? 'outsideLot' : 'outsideLane';
  }
  // A trainee has to judge the gain unaided.
  return warnings.length > 0 && !inputs.isTrainingRun ? 'noFurtherGain' : null;
}

/** A driver reads one message at a time: the most important one. */
export function selectBanner(inputs: BannerInputs): BannerKind | 'lanePrompt' | null {
  return selectSessionBanner(inputs) ?? selectSignalBanner(inputs) ?? selectGuidanceBanner(inputs);
}
