import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Columns } from '../../components/layout/Columns';
import { Screen, ScrollContent } from '../../components/layout/Screen';
import { LotLoader } from '../../components/map/LotLoader';
import { StateCard } from '../../components/StateCard';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useAppServices } from '../../hooks/useAppServices';
import { useLocalization } from '../../hooks/useLocalization';
import { useProgressTask } from '../../hooks/useProgressTask';
import { useChildRecords, useRecord } from '../../hooks/useRecords';
import { shareExport, type ExportFormat } from '../../report/exports/shareExport';
import { loadReportInputs } from '../../report/reportInputs';
import type { RouteProps } from '../../routes/types';
import type { LotCompaction } from '../../storage/compaction/types';
import { IncompleteDataBanner } from '../report/IncompleteDataBanner';
import { ExportCard } from './ExportCard';

export function ExportScreen({ route }: RouteProps<'Export'>): ReactElement {
  const { lotId } = route.params;
  const { t } = useLocalization();
  const platform = useAppServices();
  const { storage } = useAccountServices();
  const lot = useRecord('lots', lotId);
  const hasSessions = useChildRecords('sessions', lotId).length > 0;
  const { progressRatio, runTask } = useProgressTask();
  const [lastFormat, setLastFormat] = useState<ExportFormat | null>(null);

  function exportData(format: ExportFormat): Promise<void> {
    return runTask(async controls => {
      setLastFormat(format);
      const inputs = await loadReportInputs(storage, lotId);
      await shareExport(format, inputs, { ...controls, platform, storage });
    });
  }

  function renderCard(format: ExportFormat, compaction: LotCompaction): ReactElement {
    return (
      <ExportCard
        format={format}
        compaction={compaction}
        progressRatio={format === lastFormat ? progressRatio : null}
        isDisabled={format !== lastFormat && progressRatio !== null}
        onShare={() => exportData(format)}
      />
    );
  }

  return (
    <Screen title={t('report.export.title')} subtitle={lot.name}>
      {hasSessions ? (
        <LotLoader lotId={lotId}>
          {compaction => (
            <ScrollContent>
              <IncompleteDataBanner lotId={lotId} />
              <Columns
                left={renderCard('csv', compaction)}
                right={renderCard('geojson', compaction)}
              />
              <Banner tone="neutral" message={t('report.export.hint')} />
            </ScrollContent>
          )}
        </LotLoader>
      ) : (
        <ScrollContent>
          <StateCard
            icon="file-export"
            title={t('report.export.emptyTitle')}
            message={t('report.export.emptyMessage')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
