import { useRef, useState, type ReactElement } from 'react';
import type { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { LotLoadStatus } from '../../components/map/LotLoader';
import { TaskButton } from '../../components/TaskButton';
import { getLotStatus } from '../../domain/lotRules';
import { useLocalization } from '../../hooks/useLocalization';
import { useLotCompaction } from '../../hooks/useLotCompaction';
import { useChildRecords, useRecord } from '../../hooks/useRecords';
import type { RouteProps } from '../../routes/types';
import { MapImage } from './MapImage';
import { useCurrentDigest, useReportOptions } from './reportHooks';
import { ReportPanes, type ReportTab } from './ReportPanes';
import { ReportPreview } from './ReportPreview';
import { useCreateReport } from './useCreateReport';

export function ReportScreen({ navigation, route }: RouteProps<'Report'>): ReactElement {
  const { lotId } = route.params;
  const { t } = useLocalization();
  const lot = useRecord('lots', lotId);
  const lotStatus = getLotStatus(useChildRecords('sessions', lotId));
  const { hasMissingSamples } = useReportOptions(lotId);
  const { state, retryLoad } = useLotCompaction(lotId);
  const compaction = state.status === 'ready' ? state.compaction : null;
  const currentDigest = useCurrentDigest(hasMissingSamples ? null : compaction);
  const mapImageRef = useRef<View>(null);
  const [tab, setTab] = useState<ReportTab>('preview');
  const { progressRatio, createReport } = useCreateReport(lot, mapImageRef, () =>
    setTab('pastReports'),
  );
  // A recording changes the digest several times a second, which no reader could follow.
  const inputVersion = lotStatus === 'recording' ? lot.updatedAt : currentDigest;

  return (
    <Screen
      title={t('report.screen.title')}
      subtitle={lot.name}
      headerActions={
        <IconButton
          variant="secondary"
          icon="file-export"
          label={t('report.export.title')}
          onPress={() => navigation.navigate('Export', { lotId })}
        />
      }>
      {compaction && <MapImage ref={mapImageRef} compaction={compaction} />}
      <ReportPanes
        lotId={lotId}
        currentDigest={currentDigest}
        tab={tab}
        onTabChange={setTab}
        preview={
          state.status === 'ready' ? (
            <ReportPreview lotId={lotId} inputVersion={inputVersion} />
          ) : (
            <LotLoadStatus state={state} onRetry={retryLoad} />
          )
        }
        mainAction={
          <TaskButton
            icon="file-pdf"
            label={t('report.screen.create')}
            busyLabel={t('report.screen.creating')}
            progressRatio={progressRatio}
            onPress={createReport}
          />
        }
      />
    </Screen>
  );
}
