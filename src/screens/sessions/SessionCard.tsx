import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card, CardHeading } from '../../components/Card';
import { FigureGrid } from '../../components/results/FigureGrid';
import { LotStatusChip } from '../../components/StatusChip';
import { ValueRow } from '../../components/ValueRow';
import { useLocalization } from '../../hooks/useLocalization';
import type { SessionRow } from '../../report/figures/sessionRows';
import type { LotResults } from '../../report/figures/types';
import { useTheme } from '../../theme/themes';
import { SessionAction } from './SessionAction';

interface SessionCardProps {
  row: SessionRow;
  results: LotResults;
}

export function SessionCard({ row, results }: SessionCardProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const { session, exclusion } = row;
  return (
    <Card>
      <CardHeading
        icon={session.machineSettings.type}
        tone={exclusion ? 'neutral' : 'success'}
        title={`${row.number} · ${row.machineName}`}
        subtitle={row.machineDescription}
      />
      <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
        <AppText variant="label" style={tw`shrink`}>
          {row.period}
        </AppText>
        {session.state !== 'completed' && <LotStatusChip status={session.state} />}
      </View>
      {exclusion && (
        <Banner
          tone="neutral"
          icon="ban"
          message={t('result.sessions.excluded')}
          detail={exclusion.reason}
        />
      )}
      <View style={tw`rounded-block bg-inset p-3`}>
        <FigureGrid figures={row.figures} />
      </View>
      <View style={tw`gap-1`}>
        {row.machineFigures.map(figure => (
          <ValueRow key={figure.label} {...figure} />
        ))}
      </View>
      <SessionAction session={session} results={results} />
    </Card>
  );
}
