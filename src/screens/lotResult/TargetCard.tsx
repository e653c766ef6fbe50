import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { TargetProgress } from '../../components/results/TargetProgress';
import { useLocalization } from '../../hooks/useLocalization';
import type { LotResults } from '../../report/figures/types';
import { createVerdictFigure } from '../../report/figures/verdictFigures';
import { useTheme } from '../../theme/themes';

/** The result of each target and the reasons for the verdict. */
export function TargetCard({ results }: { results: LotResults }): ReactElement {
  const localization = useLocalization();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { lot } = results;
  const reasons = createVerdictFigure(results, localization).reasons.join(' ');
  return (
    <Card>
      <TargetProgress results={results} />
      <Divider />
      <AppPressable
        aria-label={reasons}
        accessibilityHint={localization.t('verification.title')}
        onPress={() => navigation.navigate('Verification', { lotId: lot.id })}
        style={tw`-my-1.5 min-h-12 flex-row items-center gap-3`}>
        <AppText variant="caption" style={tw`flex-1`}>
          {reasons}
        </AppText>
        <Icon name="chevron-right" size={14} color="muted" />
      </AppPressable>
    </Card>
  );
}
