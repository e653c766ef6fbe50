import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MapLegend } from '../../components/map/MapLegend';
import { DEFAULT_STIFFNESS_UNIT, DEFAULT_VERIFICATION_RULES } from '../../domain/lotRules';
import type { ColorThresholds } from '../../domain/settings';
import { buildLegend } from '../../graphics/map/legend';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';

const EXAMPLE_TARGETS = {
  targetStiffness: 50,
  stiffnessUnit: DEFAULT_STIFFNESS_UNIT,
  targetPasses: 4,
  targetTempMin: null,
  targetTempMax: null,
  verificationRules: DEFAULT_VERIFICATION_RULES,
};

const TARGETS_BY_VIEW = {
  stiffness: EXAMPLE_TARGETS.targetStiffness,
  passes: EXAMPLE_TARGETS.targetPasses,
  speed: null,
};

interface ThresholdPreviewProps {
  view: keyof typeof TARGETS_BY_VIEW;
  thresholds: ColorThresholds;
}

export function ThresholdPreview({ view, thresholds }: ThresholdPreviewProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { tw } = useTheme();
  const name = t(`common.parameter.${view}`);
  const target = TARGETS_BY_VIEW[view];
  const legend = buildLegend({ view, lot: EXAMPLE_TARGETS, thresholds }, localization);
  const entries = legend.entries.filter(entry => entry.cellClass !== 'notMeasured');
  return (
    <View style={tw`gap-2 rounded-block bg-inset p-3`}>
      <AppText variant="fieldLabel" color="muted">
        {target === null ? name : t('settings.thresholds.example', { name, target })}
      </AppText>
      <MapLegend legend={{ ...legend, entries }} />
    </View>
  );
}
