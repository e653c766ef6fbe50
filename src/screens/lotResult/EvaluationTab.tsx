import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ChartCard } from '../../components/charts/ChartCard';
import { HeroCard } from '../../components/HeroCard';
import { ScrollContent } from '../../components/layout/Screen';
import { ListRow } from '../../components/ListRow';
import { DownloadBanner } from '../../components/results/DownloadBanner';
import { FigureTableView } from '../../components/results/FigureTableView';
import { StateCard } from '../../components/StateCard';
import { verifyLot } from '../../domain/verification/verifyLot';
import { layoutPassChart } from '../../graphics/charts/passChart';
import { useLocalization } from '../../hooks/useLocalization';
import { describeGainCheck } from '../../report/figures/checkFigures';
import { createEvaluation } from '../../report/figures/evaluationFigures';
import type { LotResults } from '../../report/figures/types';
import { useTheme } from '../../theme/themes';

interface EvaluationTabProps {
  results: LotResults;
  onShowChangeMap: () => void;
}

export function EvaluationTab({ results, onShowChangeMap }: EvaluationTabProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { tw } = useTheme();
  const evaluation = createEvaluation(results, localization);
  const { gain } = verifyLot(results);
  if (evaluation === null || gain === null) {
    return (
      <ScrollContent>
        <StateCard
          icon="chart-line"
          title={t('result.evaluation.emptyTitle')}
          message={t('result.evaluation.emptyMessage')}
        />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <DownloadBanner lotId={results.lot.id} />
      <HeroCard {...evaluation.meanChange} secondaryValues={evaluation.figures} />
      <Card style={tw`py-2`}>
        <ListRow
          icon="map"
          title={t('result.evaluation.changeMap')}
          subtitle={t('result.evaluation.changeMapHint')}
          onPress={onShowChangeMap}
        />
      </Card>
      <ChartCard layoutChart={context => layoutPassChart(results.lot, results.summary, context)}>
        <Banner
          tone={gain === 'decreased' ? 'warning' : 'neutral'}
          message={describeGainCheck(gain, results, localization).finding}
        />
        <FigureTableView table={evaluation.passTable} firstColumnFlex={0.85} />
      </ChartCard>
    </ScrollContent>
  );
}
