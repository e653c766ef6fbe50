import { useState, type ReactElement } from 'react';
import { MapPill } from '../../components/map/MapPill';
import { MapSplit, useIsMapBeside } from '../../components/results/MapSplit';
import { ResultMap } from '../../components/results/ResultMap';
import { Tabs } from '../../components/Tabs';
import type { MapView } from '../../domain/grid/cellClasses';
import { listMapViews } from '../../graphics/map/legend';
import { useLocalization } from '../../hooks/useLocalization';
import { useLotResults } from '../../hooks/useLotResults';
import type { LotCompaction } from '../../storage/compaction/types';
import { useLayout } from '../../theme/useLayout';
import { EvaluationTab } from './EvaluationTab';
import { ResultActions, useHasHeaderActions } from './ResultActions';
import { SummaryTab } from './SummaryTab';

const TAB_ICONS = { map: 'map', summary: 'list-check', evaluation: 'chart-line' } as const;

export type ResultTab = keyof typeof TAB_ICONS;

interface ResultTabsProps {
  compaction: LotCompaction;
  tab: ResultTab;
  onTabChange: (tab: ResultTab) => void;
}

export function ResultTabs({ compaction, tab, onTabChange }: ResultTabsProps): ReactElement {
  const { t } = useLocalization();
  const { fontScale } = useLayout();
  const isMapBeside = useIsMapBeside();
  const hasHeaderActions = useHasHeaderActions();
  const results = useLotResults(compaction);
  const [view, setView] = useState<MapView>('targets');
  const { lot, layerKind } = results;

  const contentTabs: ResultTab[] =
    layerKind === 'earthwork' ? ['summary', 'evaluation'] : ['summary'];
  const tabs: ResultTab[] = isMapBeside ? contentTabs : ['map', ...contentTabs];
  const visibleTab = tabs.includes(tab) ? tab : 'summary';
  const choices = tabs.map(value => ({
    value,
    label: t(`result.tabs.${value}`),
    icon: fontScale > 1 ? undefined : TAB_ICONS[value],
  }));

  function showChangeMap(): void {
    setView('change');
    if (!isMapBeside) {
      onTabChange('map');
    }
  }

  return (
    <MapSplit
      stackedMapHeight={visibleTab === 'map' ? 'remaining' : 'hidden'}
      map={
        <ResultMap
          compaction={compaction}
          views={listMapViews(lot, layerKind)}
          view={view}
          onViewChange={setView}
          topContent={
            <MapPill>{t(view === 'targets' ? 'result.cell.hint' : `map.view.${view}`)}</MapPill>
          }
        />
      }
      tabs={tabs.length > 1 && <Tabs choices={choices} value={visibleTab} onChange={onTabChange} />}
      footer={!hasHeaderActions && <ResultActions lotId={lot.id} />}>
      {visibleTab === 'summary' && <SummaryTab compaction={compaction} results={results} />}
      {visibleTab === 'evaluation' && (
        <EvaluationTab results={results} onShowChangeMap={showChangeMap} />
      )}
    </MapSplit>
  );
}
