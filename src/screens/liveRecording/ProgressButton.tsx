import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { MapPill } from '../../components/map/MapPill';
import { useLocalization } from '../../hooks/useLocalization';
import type { LotCompaction } from '../../storage/compaction/types';
import { useTheme } from '../../theme/themes';

/** Shows the share of the lot that meets its targets, or the rolled area of lanes without a length. */
export const ProgressButton = memo(
  ({ compaction }: { compaction: LotCompaction }): ReactElement => {
    const { t, formatter } = useLocalization();
    const { tw } = useTheme();
    const navigation = useNavigation();
    const { lot, geometry, summary } = compaction;
    const [value, caption] =
      geometry.areaM2 === null
        ? [formatter.formatQuantity('area', summary.coveredAreaM2), t('live.areaRolled')]
        : [formatter.formatPercent(summary.lotCompliancePct ?? 0), t('live.lotDone')];
    return (
      <AppPressable
        aria-label={`${value} ${caption}`}
        accessibilityHint={t('live.openResult')}
        onPress={() => navigation.navigate('LotResult', { lotId: lot.id })}
        style={tw`-my-2 min-h-14 justify-center`}>
        <MapPill>
          <AppText variant="strong">{value}</AppText> {caption}
          {'  '}
          <Icon name="chevron-right" size={11} color="muted" />
        </MapPill>
      </AppPressable>
    );
  },
);
