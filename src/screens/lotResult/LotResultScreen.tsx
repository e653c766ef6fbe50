import { useState, type ReactElement } from 'react';
import { Screen, ScrollContent } from '../../components/layout/Screen';
import { LotLoader } from '../../components/map/LotLoader';
import { MenuButton } from '../../components/overlay/MenuButton';
import { StateCard } from '../../components/StateCard';
import { LotStatusChip } from '../../components/StatusChip';
import { getLotStatus } from '../../domain/lotRules';
import { useLocalization } from '../../hooks/useLocalization';
import { useRecorderState } from '../../hooks/useRecorder';
import { useChildRecords, useRecord } from '../../hooks/useRecords';
import type { RouteProps } from '../../routes/types';
import { useLotMenuActions } from '../lotForm/useLotMenuActions';
import { ResultActions, useHasHeaderActions } from './ResultActions';
import { ResultTabs, type ResultTab } from './ResultTabs';
import { useLotLinks } from './useLotLinks';

export function LotResultScreen({ navigation, route }: RouteProps<'LotResult'>): ReactElement {
  const { lotId } = route.params;
  const { t } = useLocalization();
  const lot = useRecord('lots', lotId);
  const layer = useRecord('layers', lot.layerId);
  const status = getLotStatus(useChildRecords('sessions', lotId));
  const links = useLotLinks(lotId);
  const lotActions = useLotMenuActions(lot);
  const isRecordedHere = useRecorderState(state => state.recording?.lotId === lotId);
  const isMonitoring = status === 'recording' && !isRecordedHere;
  const [tab, setTab] = useState<ResultTab>(isMonitoring ? 'map' : 'summary');
  const hasHeaderActions = useHasHeaderActions();
  const isPlanned = status === 'planned';

  return (
    <Screen
      title={lot.name}
      subtitle={layer.name}
      headerActions={
        <>
          <LotStatusChip status={status} />
          {hasHeaderActions && !isPlanned && <ResultActions lotId={lotId} />}
          <MenuButton
            title={lot.name}
            actions={isPlanned ? lotActions : [...links, ...lotActions]}
          />
        </>
      }>
      {isPlanned ? (
        <ScrollContent>
          <StateCard
            icon={lot.machineType}
            title={t('result.empty.title')}
            message={t('result.empty.message')}
            action={{
              label: t('result.empty.action'),
              onPress: () => navigation.navigate('MachineConnection', { lotId }),
            }}
          />
        </ScrollContent>
      ) : (
        <LotLoader lotId={lotId}>
          {compaction => <ResultTabs compaction={compaction} tab={tab} onTabChange={setTab} />}
        </LotLoader>
      )}
    </Screen>
  );
}
