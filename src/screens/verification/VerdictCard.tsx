import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { IconPlate } from '../../components/IconPlate';
import { getVerdictIcon } from '../../components/results/getVerdictIcon';
import { ValueRow } from '../../components/ValueRow';
import { useLocalization } from '../../hooks/useLocalization';
import { createHeadlineFigures } from '../../report/figures/summaryFigures';
import type { LotResults } from '../../report/figures/types';
import { createVerdictFigure } from '../../report/figures/verdictFigures';
import { useTheme } from '../../theme/themes';

export function VerdictCard({ results }: { results: LotResults }): ReactElement {
  const localization = useLocalization();
  const { tw } = useTheme();
  const { verdict, label, tone, reasons } = createVerdictFigure(results, localization);
  return (
    <Card style={tw`border-${tone}`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconPlate icon={getVerdictIcon(verdict)} tone={tone} size={52} />
        <AppText role="heading" variant="title" color={tone} style={tw`flex-1`}>
          {label}
        </AppText>
      </View>
      <AppText variant="small">{reasons.join(' ')}</AppText>
      <Divider />
      <View style={tw`gap-1`}>
        {Object.values(createHeadlineFigures(results, localization)).map(figure => (
          <ValueRow key={figure.label} {...figure} />
        ))}
      </View>
    </Card>
  );
}
