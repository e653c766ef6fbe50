import { useCallback, useMemo } from 'react';
import { getLotStatus } from '../domain/lotRules';
import type { YieldWhenDue } from '../platform/timeSlicer';
import type { LotResults } from '../report/figures/types';
import type { LotCompaction } from '../storage/compaction/types';
import { useLatestResult } from './useLatestResult';
import { useChildRecords, useRecord } from './useRecords';

/** A lot that is being recorded changes several times a second. */
export const CELL_SCAN_COOLDOWN_MS = 2000;

export function useLotResults({ lot, summary }: LotCompaction): LotResults {
  const layerKind = useRecord('layers', lot.layerId).kind;
  const sessions = useChildRecords('sessions', lot.id);
  const exclusions = useChildRecords('sessionExclusions', lot.id);
  const spotTests = useChildRecords('spotTests', lot.id);
  return useMemo(
    () => ({ lot, layerKind, summary, sessions, exclusions, spotTests }),
    [lot, layerKind, summary, sessions, exclusions, spotTests],
  );
}

/** Returns undefined until the first scan finishes. `scanCells` must keep its identity. */
export function useCellScan<T>(
  compaction: LotCompaction,
  scanCells: (compaction: LotCompaction, yieldWhenDue: YieldWhenDue) => Promise<T>,
): T | undefined {
  const task = useCallback(
    (yieldWhenDue: YieldWhenDue) => scanCells(compaction, yieldWhenDue),
    [compaction, scanCells],
  );
  const isRecording = getLotStatus(useChildRecords('sessions', compaction.lot.id)) === 'recording';
  return useLatestResult(task, isRecording ? CELL_SCAN_COOLDOWN_MS : 0);
}
