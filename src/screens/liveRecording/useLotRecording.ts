import { useMemo } from 'react';
import { createLotGeometry } from '../../domain/grid/lotGeometry';
import type { LotGeometry } from '../../domain/grid/types';
import type { Lot } from '../../domain/records';
import { getRollerPose, type RollerPose } from '../../graphics/map/rollerPose';
import { useConnectionState, useLiveState, useRecorderState } from '../../hooks/useRecorder';
import type { ActiveRecording, LiveState, PositionStatus } from '../../recording/types';

/** Null when the recorder is idle or records another lot. */
export function useLotRecording(lotId: string): ActiveRecording | null {
  return useRecorderState(({ recording }) => (recording?.lotId === lotId ? recording : null));
}

export function useOtherActiveLotId(lotId: string): string | null {
  const activeLotId = useRecorderState(state => state.recording?.lotId ?? null);
  return activeLotId === lotId ? null : activeLotId;
}

/** Before the start, the recorder can still hold a lane of a lot with more lanes. */
export function useLaneIndex(lot: Lot): number {
  return useRecorderState(state => Math.min(state.laneIndex, (lot.laneCount ?? 1) - 1));
}

interface RollerLocator {
  geometry: LotGeometry;
  locateRoller(state: LiveState): RollerPose | null;
}

export function useRollerLocator(lot: Lot): RollerLocator {
  const geometry = useMemo(() => createLotGeometry(lot), [lot]);
  const machine = useConnectionState(state => state.machine);
  const laneIndex = useLaneIndex(lot);
  return {
    geometry,
    locateRoller: ({ sample, laneDistanceM }) =>
      sample &&
      machine &&
      getRollerPose({ ...sample, laneIndex, laneDistanceM }, machine, geometry),
  };
}

/** Null when the recording needs no position: on a lane lot with the speed of the machine. */
export function usePositionStatus(lot: Lot): PositionStatus | null {
  const isRoller = useConnectionState(state => state.machine?.dataSource === 'roller');
  const isSpeedMissing = useLiveState(state => state.sample?.speedKmh === null);
  const positionStatus = useRecorderState(state => state.positionStatus);
  return lot.mode === 'lane' && isRoller && !isSpeedMissing ? null : positionStatus;
}
