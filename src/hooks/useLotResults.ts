import { useCallback, useMemo } from 'react';
import { getLotStatus } from '../domain/lotRules';
import { evaluateSpotTests } from '../domain/verification/spotTests';
import type { YieldWhenDue } from '../platform/timeSlicer';
import type { LotResults } from '../report/figures/types';
import type { LotCompaction } from '../storage/compaction/types';
import { useLatestResult, type LatestResult, type ProgressListener } from './useLatestResult';
import { useChildRecords, useRecord } from './useRecords';

/** A lot that is being recorded changes several times a second. */
export const CELL_SCAN_COOLDOWN_MS = 2000;

export function useLotResults(compaction: LotCompaction): LotResults {
  const { lot, summary } = compaction;
  const layerKind = useRecord('layers', lot.layerId).kind;
  const sessions = useChildRecords('sessions', lot.id);
  const exclusions = useChildRecords('sessionExclusions', lot.id);
  const spotTests = useChildRecords('spotTests', lot.id);
  return useMemo(
    () => ({
      lot,
      layerKind,
      summary,
      sessions,
      exclusions,
      spotTests: evaluateSpotTests(spotTests, compaction),
    }),
    [compaction, lot, layerKind, summary, sessions, exclusions, spotTests],
  );
}

/** `scanCells` must keep its identity. */
export function useCellScan<T>(
  compaction: LotCompaction,
  scanCells: (
    compaction: LotCompaction,
    yieldWhenDue: YieldWhenDue,
    onProgress: ProgressListener,
  ) => Promise<T>,
): LatestResult<T> {
  const task = useCallback(
    (yieldWhenDue: YieldWhenDue, onProgress: ProgressListener) =>
      scanCells(compaction, yieldWhenDue, onProgress),
    [compaction, scanCells],
  );
  const isRecording = getLotStatus(useChildRecords('sessions', compaction.lot.id)) === 'recording';
  return useLatestResult(task, isRecording ? CELL_SCAN_COOLDOWN_MS : 0);
}
