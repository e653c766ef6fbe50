import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ChartCard } from '../../components/charts/ChartCard';
import { HeroCard } from '../../components/HeroCard';
import { ScrollContent } from '../../components/layout/Screen';
import { ListRow } from '../../components/ListRow';
import { DownloadBanner } from '../../components/results/DownloadBanner';
import { FigureGrid } from '../../components/results/FigureGrid';
import { FigureTableView } from '../../components/results/FigureTableView';
import { getVerdictIcon } from '../../components/results/getVerdictIcon';
import { TrainingCard } from '../../components/results/TrainingCard';
import { StatusChip } from '../../components/StatusChip';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import type { Lot } from '../../domain/records';
import { calculateHistogram } from '../../domain/verification/histogram';
import { layoutHistogramChart } from '../../graphics/charts/histogramChart';
import { useLocalization } from '../../hooks/useLocalization';
import { useCellScan } from '../../hooks/useLotResults';
import { useChildRecords } from '../../hooks/useRecords';
import { createNotes, type Note } from '../../report/figures/notes';
import { createStatisticsTable } from '../../report/figures/statisticsTable';
import { createHeadlineFigures, createRecordingFigures } from '../../report/figures/summaryFigures';
import type { LotResults } from '../../report/figures/types';
import { createVerdictFigure } from '../../report/figures/verdictFigures';
import type { LotCompaction } from '../../storage/compaction/types';
import { useTheme } from '../../theme/themes';
import { TargetCard } from './TargetCard';
import { useLotLinks } from './useLotLinks';

interface SummaryTabProps {
  compaction: LotCompaction;
  results: LotResults;
}

function SummaryHero({ results }: { results: LotResults }): ReactElement {
  const localization = useLocalization();
  const { verdict, label, tone } = createVerdictFigure(results, localization);
  const { compliance, coverage, lotCompliance } = createHeadlineFigures(results, localization);
  return (
    <HeroCard
      {...compliance}
      badge={<StatusChip label={label} tone={tone} icon={getVerdictIcon(verdict)} />}
      secondaryValues={[coverage, lotCompliance]}
    />
  );
}

function TrainingRunBanner({ lotId }: { lotId: string }): ReactElement | null {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const hasRuns = useChildRecords('trainingRuns', lotId).length > 0;
  return hasRuns ? (
    <Banner
      tone="info"
      icon="graduation-cap"
      message={t('training.comparisonTitle')}
      action={{
        label: t('training.compare'),
        onPress: () => navigation.navigate('Training', { lotId }),
      }}
    />
  ) : null;
}

function LaneLengthBanner({ lot }: { lot: Lot }): ReactElement | null {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return lot.mode === 'lane' && lot.laneLengthM === null ? (
    <Banner
      tone="info"
      message={t('lotForm.laneLengthHint')}
      action={{
        label: t('result.enterLaneLength'),
        onPress: () => navigation.navigate('LotForm', { layerId: lot.layerId, lotId: lot.id }),
      }}
    />
  ) : null;
}

function renderNotes(notes: Note[], tone: Note['tone']): ReactElement[] {
  return notes
    .filter(note => note.tone === tone)
    .map(note => <Banner key={note.id} tone={tone} message={note.text} />);
}

export function SummaryTab({ compaction, results }: SummaryTabProps): ReactElement {
  const localization = useLocalization();
  const { tw } = useTheme();
  const { lot } = results;
  const refreshControl = useSyncRefreshControl();
  const links = useLotLinks(lot.id);
  const histogram = useCellScan(compaction, calculateHistogram).result ?? null;
  const notes = createNotes(results, localization);
  return (
    <ScrollContent refreshControl={refreshControl}>
      <DownloadBanner lotId={lot.id} />
      <SummaryHero results={results} />
      <LaneLengthBanner lot={lot} />
      <TrainingRunBanner lotId={lot.id} />
      {renderNotes(notes, 'warning')}
      <TargetCard results={results} />
      <Card>
        <FigureTableView
          table={createStatisticsTable(results, localization)}
          firstColumnFlex={2.4}
        />
      </Card>
      <Card>
        <FigureGrid figures={createRecordingFigures(results, localization)} />
      </Card>
      {renderNotes(notes, 'info')}
      <Card style={tw`gap-1 py-3`}>
        {links.map(({ label, hint, icon, onPress }) => (
          <ListRow key={label} title={label} subtitle={hint} icon={icon} onPress={onPress} />
        ))}
      </Card>
      <ChartCard layoutChart={context => layoutHistogramChart(lot, histogram, context)} />
      <TrainingCard lotId={lot.id} />
    </ScrollContent>
  );
}
