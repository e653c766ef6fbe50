import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { MenuButton } from '../../components/overlay/MenuButton';
import { StatusChip } from '../../components/StatusChip';
import type { Report } from '../../domain/records';
import { MAX_REPORT_FILE_BYTE_COUNT } from '../../domain/reportFiles';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useLocalization } from '../../hooks/useLocalization';
import { useRecord } from '../../hooks/useRecords';
import { formatShare } from '../../report/figures/limitFormatting';
import { getVerdictLabel } from '../../report/figures/verdictFigures';
import { deleteReport } from '../../report/reportRevisions';
import { useTheme } from '../../theme/themes';
import { ReportThumbnail } from './ReportThumbnail';
import { useShareReport } from './useShareReport';

const MAX_FILE_SIZE_MB = MAX_REPORT_FILE_BYTE_COUNT / 2 ** 20;

const UPLOAD_STATE_ICONS = {
  pending: { name: 'cloud-arrow-up', color: 'muted' },
  uploaded: { name: 'circle-check', color: 'success' },
  failed: { name: 'circle-exclamation', color: 'error' },
} as const;

interface ReportProps {
  report: Report;
}

function ReportMenu({ report }: ReportProps): ReactElement {
  const { t } = useLocalization();
  const { storage } = useAccountServices();
  const values = { number: report.revisionNumber };
  const confirmation = {
    title: t('report.list.deleteTitle', values),
    message: t('report.list.deleteMessage'),
    confirmLabel: t('common.delete'),
  };
  return (
    <MenuButton
      title={t('report.revision', values)}
      label={t('report.list.actions', values)}
      actions={[
        {
          label: t('report.list.delete'),
          icon: 'trash-can',
          confirmation,
          onPress: () => deleteReport(storage, report),
        },
      ]}
    />
  );
}

function ReportHeading({ report }: ReportProps): ReactElement {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <ReportThumbnail report={report} />
      <View style={tw`flex-1 gap-1`}>
        <View style={tw`-mr-3 flex-row items-center`}>
          <View style={tw`flex-1`}>
            <AppText role="heading" variant="strong">
              {t('report.revision', { number: report.revisionNumber })}
            </AppText>
            <AppText variant="caption" color="muted">
              {formatter.formatDateTime(report.createdAt)}
            </AppText>
          </View>
          <ReportMenu report={report} />
        </View>
        <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
          <StatusChip {...getVerdictLabel(report.verdict, localization)} />
          <AppText variant="label">
            {formatShare(report.lotCompliancePct, report, formatter)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

function ReportDelivery({ report }: ReportProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const shareReport = useShareReport(useRecord('lots', report.lotId));
  const localFailure = useAccountServices().syncService.getReportFailure(report.id);
  const { uploadState } = report;
  const icon = UPLOAD_STATE_ICONS[uploadState];
  return (
    <>
      <View style={tw`flex-row items-center gap-2`}>
        <Icon size={14} {...icon} />
        <AppText variant="caption" color={icon.color} style={tw`flex-1`}>
          {t(`report.list.uploadState.${uploadState}`)}
        </AppText>
        {localFailure !== 'fileMissing' && (
          <Button
            variant="secondary"
            size="small"
            icon="share-nodes"
            label={t('report.list.share')}
            aria-label={t('report.list.shareRevision', { number: report.revisionNumber })}
            onPress={() => shareReport(report)}
          />
        )}
      </View>
      {uploadState === 'failed' && (
        <AppText variant="caption">
          {t(`report.list.failure.${localFailure ?? 'otherDevice'}`, { sizeMb: MAX_FILE_SIZE_MB })}
        </AppText>
      )}
    </>
  );
}

export const ReportCard = memo(
  ({ report, isOutdated }: ReportProps & { isOutdated: boolean }): ReactElement => {
    const { t } = useLocalization();
    return (
      <Card>
        <ReportHeading report={report} />
        {isOutdated && (
          <Banner
            tone="neutral"
            icon="clock-rotate-left"
            message={t('report.list.outdated')}
            detail={t('report.list.outdatedHint')}
          />
        )}
        <Divider />
        <ReportDelivery report={report} />
      </Card>
    );
  },
);
