import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Tabs } from '../../components/Tabs';
import { useLocalization } from '../../hooks/useLocalization';
import { useChildRecords } from '../../hooks/useRecords';
import { useTheme } from '../../theme/themes';
import { useLayout } from '../../theme/useLayout';
import { IncompleteDataBanner } from './IncompleteDataBanner';
import { ReportList } from './ReportList';

export type ReportTab = 'preview' | 'pastReports';

interface ReportPanesProps {
  lotId: string;
  currentDigest: string | null;
  tab: ReportTab;
  onTabChange: (tab: ReportTab) => void;
  preview: ReactNode;
  mainAction: ReactNode;
}

/** The preview beside the past reports, or one of them below tabs. The preview stays mounted. */
export function ReportPanes({
  lotId,
  currentDigest,
  tab,
  onTabChange,
  preview,
  mainAction,
}: ReportPanesProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const { hasTwoColumns, isLandscape } = useLayout();
  const reports = useChildRecords('reports', lotId);
  const isSplit = hasTwoColumns && isLandscape;
  const isListVisible = isSplit || tab === 'pastReports';
  const banner = <IncompleteDataBanner lotId={lotId} />;
  const choices = [
    { value: 'preview', label: t('report.screen.preview') },
    {
      value: 'pastReports',
      label: t('report.screen.pastReportsTab', { reportCount: reports.length }),
    },
  ] as const;
  const paneHeader = (
    <View style={tw`gap-3`}>
      {banner}
      <AppText role="heading" variant="overline" color="muted">
        {t('report.screen.pastReports')}
      </AppText>
    </View>
  );

  return (
    <View style={tw.style('flex-1 gap-3 bg-background px-4 pb-3 pt-1', isSplit && 'flex-row')}>
      {!isSplit && <Tabs choices={choices} value={tab} onChange={onTabChange} />}
      {!isSplit && banner}
      <View style={tw.style('flex-1', !isSplit && tab !== 'preview' && 'hidden')}>{preview}</View>
      <View style={tw.style('gap-3', isListVisible && 'flex-1', isSplit && 'max-w-95')}>
        {isListVisible && (
          <ReportList
            reports={reports}
            currentDigest={currentDigest}
            header={isSplit ? paneHeader : null}
          />
        )}
        {mainAction}
      </View>
    </View>
  );
}
