import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { createTargetRows, type TargetResults } from '../../report/figures/summaryFigures';
import { useTheme } from '../../theme/themes';
import { MAP_COLORS } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

/** The share of the rolled area that meets each target. */
export function TargetProgress({ results }: { results: TargetResults }): ReactElement[] {
  const localization = useLocalization();
  const { tw } = useTheme();
  return createTargetRows(results, localization).map(({ label, requirement, value, metPct }) => (
    <View
      key={label}
      accessible
      aria-label={`${label}, ${requirement}: ${value}`}
      style={tw`gap-1.5`}>
      <View style={tw`flex-row items-end gap-2`}>
        <View style={tw`flex-1 flex-row flex-wrap items-baseline gap-x-2`}>
          <AppText variant="label">{label}</AppText>
          <AppText variant="caption" color="muted" style={tw`shrink`}>
            {requirement}
          </AppText>
        </View>
        <AppText variant="strong">{value}</AppText>
      </View>
      {metPct !== null && (
        <ProgressBar
          ratio={metPct / 100}
          fillColor={metPct < results.lot.requiredCompliancePct ? MAP_COLORS.below : undefined}
        />
      )}
    </View>
  ));
}
