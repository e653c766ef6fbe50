import { useState, type ReactElement } from 'react';
import { Screen, ScrollContent } from '../../components/layout/Screen';
import { LotLoader } from '../../components/map/LotLoader';
import { PillGroup } from '../../components/PillGroup';
import { SampleReadBoundary } from '../../components/results/SampleReadBoundary';
import { TrainingCard } from '../../components/results/TrainingCard';
import { StateCard } from '../../components/StateCard';
import { useLocalization } from '../../hooks/useLocalization';
import { useChildRecords, useRecord } from '../../hooks/useRecords';
import type { RouteProps } from '../../routes/types';
import type { LotCompaction } from '../../storage/compaction/types';
import { RunComparison } from './RunComparison';
import { listMeasuredRuns } from './trainingModel';

function TrainingContent({
  compaction: { lot, summary },
}: {
  compaction: LotCompaction;
}): ReactElement {
  const { t } = useLocalization();
  const runs = listMeasuredRuns(useChildRecords('trainingRuns', lot.id), summary);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const run = runs.find(({ id }) => id === selectedId) ?? runs.at(-1);
  if (run === undefined) {
    return (
      <ScrollContent isNarrow>
        <StateCard
          icon="graduation-cap"
          title={t('training.emptyTitle')}
          message={t('training.emptyMessage')}
        />
        <TrainingCard lotId={lot.id} />
      </ScrollContent>
    );
  }
  const choices = runs.map(({ id }, index) => ({
    value: id,
    label: t('training.run', { number: index + 1 }),
  }));
  return (
    <SampleReadBoundary key={run.id}>
      <RunComparison
        lot={lot}
        run={run}
        runSelector={
          runs.length > 1 && <PillGroup choices={choices} value={run.id} onChange={setSelectedId} />
        }
      />
    </SampleReadBoundary>
  );
}

export function TrainingScreen({ route }: RouteProps<'Training'>): ReactElement {
  const { t } = useLocalization();
  const lot = useRecord('lots', route.params.lotId);
  return (
    <Screen title={t('result.links.training.label')} subtitle={lot.name}>
      <LotLoader lotId={lot.id}>
        {compaction => <TrainingContent compaction={compaction} />}
      </LotLoader>
    </Screen>
  );
}
