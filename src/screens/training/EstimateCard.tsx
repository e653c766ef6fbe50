import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, CardHeading } from '../../components/Card';
import { FigureGrid } from '../../components/results/FigureGrid';
import { StatusChip } from '../../components/StatusChip';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';
import type { EstimateRow } from './trainingModel';

export function EstimateCard({ rows }: { rows: EstimateRow[] }): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  return (
    <Card style={tw`gap-2`}>
      <CardHeading title={t('training.comparisonTitle')} />
      {rows.map(({ label, estimated, measured, isMatch }) => (
        <View key={label} style={tw`gap-1 rounded-block bg-inset p-3`}>
          <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
            <AppText variant="label" style={tw`shrink`}>
              {label}
            </AppText>
            {isMatch !== null && (
              <StatusChip
                tone={isMatch ? 'success' : 'warning'}
                label={t(isMatch ? 'training.match' : 'training.mismatch')}
              />
            )}
          </View>
          <FigureGrid
            valueVariant="heading"
            figures={[
              { label: t('training.driver'), value: estimated },
              { label: t('training.measured'), value: measured },
            ]}
          />
        </View>
      ))}
    </Card>
  );
}
