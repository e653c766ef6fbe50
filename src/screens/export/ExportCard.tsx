import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card, CardHeading } from '../../components/Card';
import { TaskButton } from '../../components/TaskButton';
import { useLocalization } from '../../hooks/useLocalization';
import { useLotResults } from '../../hooks/useLotResults';
import { EXPORTERS, type ExportFormat } from '../../report/exports/shareExport';
import type { LotCompaction } from '../../storage/compaction/types';
import { useTheme } from '../../theme/themes';

const FORMAT_ICONS = { csv: 'file-csv', geojson: 'table-cells' } as const;

interface ExportCardProps {
  format: ExportFormat;
  compaction: LotCompaction;
  /** Null unless this format is being written. */
  progressRatio: number | null;
  isDisabled: boolean;
  onShare: () => Promise<void>;
}

export function ExportCard({
  format,
  compaction,
  onShare,
  ...buttonProps
}: ExportCardProps): ReactElement {
  const { t, formatter } = useLocalization();
  const { tw } = useTheme();
  const count = EXPORTERS[format].countItems(useLotResults(compaction));
  const hasNoGeometry = format === 'geojson' && compaction.lot.mode === 'lane';
  return (
    <Card style={tw`grow`}>
      <CardHeading
        icon={FORMAT_ICONS[format]}
        title={t(`report.export.${format}.title`)}
        subtitle={t(`report.export.${format}.size`, {
          count,
          formattedCount: formatter.formatNumber(count),
        })}
      />
      <AppText variant="small" color="muted" style={tw`grow`}>
        {hasNoGeometry
          ? t('report.export.geojson.laneDescription')
          : t(`report.export.${format}.description`)}
      </AppText>
      <TaskButton
        {...buttonProps}
        variant="tinted"
        icon="share-nodes"
        label={t(`report.export.${format}.action`)}
        busyLabel={t('report.export.writing')}
        onPress={onShare}
      />
    </Card>
  );
}
