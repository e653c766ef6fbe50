import { useCallback, type ReactElement } from 'react';
import { Screen, ScrollContent } from '../../components/layout/Screen';
import { PendingResult } from '../../components/results/PendingResult';
import { SampleReadBoundary } from '../../components/results/SampleReadBoundary';
import { StateCard } from '../../components/StateCard';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useLatestResult, type ProgressListener } from '../../hooks/useLatestResult';
import { useLocalization } from '../../hooks/useLocalization';
import { useRecord } from '../../hooks/useRecords';
import type { YieldWhenDue } from '../../platform/timeSlicer';
import type { RouteProps } from '../../routes/types';
import { ReplayPlayer } from './ReplayPlayer';

function ReplayLoader({ lotId }: { lotId: string }): ReactElement {
  const { t } = useLocalization();
  const { compactionService } = useAccountServices().storage;
  const { result: replay, progressRatio } = useLatestResult(
    useCallback(
      (_yieldWhenDue: YieldWhenDue, onProgress: ProgressListener) =>
        compactionService.openReplay(lotId, onProgress),
      [compactionService, lotId],
    ),
  );
  if (replay === undefined) {
    return <PendingResult label={t('training.replay.loading')} progressRatio={progressRatio} />;
  }
  if (replay.durationS === 0) {
    return (
      <ScrollContent>
        <StateCard
          icon="circle-play"
          title={t('training.replay.emptyTitle')}
          message={t('training.replay.emptyMessage')}
        />
      </ScrollContent>
    );
  }
  return <ReplayPlayer lotId={lotId} replay={replay} />;
}

export function ReplayScreen({ route }: RouteProps<'Replay'>): ReactElement {
  const { t } = useLocalization();
  const lot = useRecord('lots', route.params.lotId);
  return (
    <Screen title={t('result.links.replay.label')} subtitle={lot.name}>
      <SampleReadBoundary>
        <ReplayLoader lotId={lot.id} />
      </SampleReadBoundary>
    </Screen>
  );
}
