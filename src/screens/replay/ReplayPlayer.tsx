import { useCallback, useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ScrollContent } from '../../components/layout/Screen';
import { MapPill } from '../../components/map/MapPill';
import { MetricTiles } from '../../components/metrics/MetricTiles';
import { MapSplit, useIsMapBeside } from '../../components/results/MapSplit';
import { PendingResult } from '../../components/results/PendingResult';
import { ResultMap } from '../../components/results/ResultMap';
import { TargetProgress } from '../../components/results/TargetProgress';
import { TrainingCard } from '../../components/results/TrainingCard';
import type { MapView } from '../../domain/grid/cellClasses';
import { listLiveMapViews } from '../../graphics/map/legend';
import { getRollerPose } from '../../graphics/map/rollerPose';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useLatestResult } from '../../hooks/useLatestResult';
import { useLocalization } from '../../hooks/useLocalization';
import { useRecord } from '../../hooks/useRecords';
import { createHeadlineFigures } from '../../report/figures/summaryFigures';
import type { LotReplay } from '../../storage/compaction/types';
import { useTheme } from '../../theme/themes';
import { PlaybackControls } from './PlaybackControls';
import { usePlayback } from './usePlayback';

const SEEK_NOTICE_DELAY_MS = 1000;

interface ReplayPlayerProps {
  lotId: string;
  replay: LotReplay;
}

export function ReplayPlayer({ lotId, replay }: ReplayPlayerProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { tw } = useTheme();
  const isMapBeside = useIsMapBeside();
  const layerKind = useRecord('layers', useRecord('lots', lotId).layerId).kind;
  const [view, setView] = useState<MapView>('targets');
  const playback = usePlayback(replay.durationS);
  const { elapsedS, isPlaying } = playback;
  const { result: frame } = useLatestResult(
    useCallback(
      async () => ({ ...(await replay.seekTime(elapsedS)), elapsedS }),
      [replay, elapsedS],
    ),
  );
  const isSeekSlow = useDelayedFlag(
    !isPlaying && frame?.elapsedS !== elapsedS,
    SEEK_NOTICE_DELAY_MS,
  );
  if (frame === undefined) {
    return <PendingResult label={t('training.replay.loading')} progressRatio={1} />;
  }

  const { compaction, position } = frame;
  const { lot, geometry, summary } = compaction;
  const { lotCompliance } = createHeadlineFigures(compaction, localization);
  const status = isSeekSlow ? t('map.loading') : `${lotCompliance.label}: ${lotCompliance.value}`;
  return (
    <MapSplit
      stackedMapHeight="remaining"
      map={
        <ResultMap
          compaction={compaction}
          views={listLiveMapViews(lot, layerKind)}
          view={view}
          onViewChange={setView}
          roller={
            position && getRollerPose(position.sample, position.session.machineSettings, geometry)
          }
          topContent={<MapPill>{status}</MapPill>}
        />
      }
      footer={<PlaybackControls playback={playback} />}>
      <ScrollContent contentContainerStyle={tw`pb-0`}>
        <MetricTiles
          sample={position?.sample ?? null}
          stiffnessUnit={position?.session.machineSettings.stiffnessUnit ?? null}
          lot={lot}
        />
        {isMapBeside && (
          <Card>
            <TargetProgress results={{ lot, layerKind, summary }} />
          </Card>
        )}
        {isMapBeside && <TrainingCard lotId={lotId} />}
      </ScrollContent>
    </MapSplit>
  );
}
