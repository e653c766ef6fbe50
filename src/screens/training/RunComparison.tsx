import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollContent } from '../../components/layout/Screen';
import { LotMap } from '../../components/map/LotMap';
import type { MapHandle } from '../../components/map/MapCanvas';
import { DownloadBanner } from '../../components/results/DownloadBanner';
import { MapSplit } from '../../components/results/MapSplit';
import { PendingResult } from '../../components/results/PendingResult';
import { listWeakAreaMarkers } from '../../components/results/resultMarkers';
import { TrainingCard } from '../../components/results/TrainingCard';
import type { Lot } from '../../domain/records';
import { compareTrainingRun } from '../../domain/training/compareTrainingRun';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useLatestResult, type ProgressListener } from '../../hooks/useLatestResult';
import { useLocalization } from '../../hooks/useLocalization';
import { CELL_SCAN_COOLDOWN_MS } from '../../hooks/useLotResults';
import type { YieldWhenDue } from '../../platform/timeSlicer';
import { EstimateCard } from './EstimateCard';
import { MarkCard } from './MarkCard';
import { createEstimateRows, createMarkRows, type MeasuredRun } from './trainingModel';

/** The approximate share of the time that reading the samples takes. */
const REPLAY_PROGRESS_RATIO = 0.8;

interface RunComparisonProps {
  lot: Lot;
  run: MeasuredRun;
  runSelector: ReactNode;
}

export function RunComparison({ lot, run, runSelector }: RunComparisonProps): ReactElement {
  const localization = useLocalization();
  const { compactionService } = useAccountServices().storage;
  const mapRef = useRef<MapHandle>(null);
  const { lastSampleMs, softSpotLocations } = run;

  // The driver judged the lot at the end of this run, so later sessions must not count.
  const compareRun = useCallback(
    async (yieldWhenDue: YieldWhenDue, onProgress: ProgressListener) => {
      const replay = await compactionService.openReplay(lot.id, ratio =>
        onProgress(REPLAY_PROGRESS_RATIO * ratio),
      );
      const { compaction } = await replay.seekTime(replay.getElapsedS(lastSampleMs));
      const comparison = await compareTrainingRun(
        { softSpotLocations },
        compaction,
        yieldWhenDue,
        ratio => onProgress(REPLAY_PROGRESS_RATIO + (1 - REPLAY_PROGRESS_RATIO) * ratio),
      );
      return { compaction, comparison };
    },
    [compactionService, lot, lastSampleMs, softSpotLocations],
  );
  const { result, progressRatio } = useLatestResult(compareRun, CELL_SCAN_COOLDOWN_MS);
  if (result === undefined) {
    return (
      <PendingResult
        label={localization.t('verification.analysing')}
        progressRatio={progressRatio}
      />
    );
  }

  const { compaction, comparison } = result;
  const markRows = createMarkRows(comparison, compaction.lot, localization);
  const markers = [
    ...markRows.map(row => row.marker),
    ...listWeakAreaMarkers(comparison.weakAreas),
  ];
  return (
    <MapSplit
      stackedMapHeight="half"
      map={<LotMap ref={mapRef} compaction={compaction} view="stiffness" markers={markers} />}>
      <ScrollContent>
        {runSelector}
        <DownloadBanner lotId={lot.id} />
        <EstimateCard rows={createEstimateRows(run, comparison, localization)} />
        <MarkCard rows={markRows} onShowPoint={point => mapRef.current?.showPoint(point)} />
        <TrainingCard lotId={lot.id} />
      </ScrollContent>
    </MapSplit>
  );
}
