import { useQuery } from '@tanstack/react-query';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LotLoadStatus } from '../../components/map/LotLoader';
import { ProgressBar } from '../../components/ProgressBar';
import { Skeleton } from '../../components/Skeleton';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useAppServices } from '../../hooks/useAppServices';
import { useLocalization } from '../../hooks/useLocalization';
import { useSetting } from '../../hooks/useSetting';
import { buildReportHtml } from '../../report/buildReportHtml';
import { loadReportInputs } from '../../report/reportInputs';
import { useTheme } from '../../theme/themes';
import { LOCAL_QUERY_OPTIONS, useReportOptions } from './reportHooks';

interface ReportPreviewProps {
  lotId: string;
  /** The preview is built again when this changes. */
  inputVersion: string | null;
}

function PreviewSkeleton({ progressRatio }: { progressRatio: number }): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1 gap-3 overflow-hidden rounded-card border border-outline bg-card p-5`}>
      <AppText variant="label" color="muted">
        {t('report.screen.buildingPreview')}
      </AppText>
      <ProgressBar ratio={progressRatio} label={t('report.screen.buildingPreview')} />
      <Skeleton style={tw`mt-2 h-6 w-1/2`} />
      <Skeleton style={tw`h-20 rounded-plate`} />
      <Skeleton style={tw`flex-1 rounded-plate`} />
    </View>
  );
}

export const ReportPreview = memo(({ lotId, inputVersion }: ReportPreviewProps): ReactElement => {
  const { tw } = useTheme();
  const { clock, HtmlView } = useAppServices();
  const { storage } = useAccountServices();
  const { localization, ...options } = useReportOptions(lotId);
  const language = useSetting('language');
  const unitSystem = useSetting('unitSystem');
  const [progressRatio, setProgressRatio] = useState(0);
  const {
    data: html,
    isError,
    refetch,
  } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['reportPreview', lotId, inputVersion, options, language, unitSystem],
    async queryFn({ signal }) {
      setProgressRatio(0);
      const inputs = await loadReportInputs(storage, lotId);
      return buildReportHtml(inputs, {
        ...options,
        localization,
        clock,
        revisionNumber: null,
        signal,
        onProgress: setProgressRatio,
      });
    },
  });

  if (html === undefined) {
    return isError ? (
      <LotLoadStatus state={{ status: 'error' }} onRetry={refetch} />
    ) : (
      <PreviewSkeleton progressRatio={progressRatio} />
    );
  }
  return (
    <View style={tw`flex-1 overflow-hidden rounded-card border border-outline bg-card`}>
      <HtmlView html={html} accessibilityLabel={localization.t('report.screen.previewLabel')} />
    </View>
  );
});
