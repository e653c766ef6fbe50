import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { MenuButton } from '../../components/overlay/MenuButton';
import { ProgressBar } from '../../components/ProgressBar';
import { LotStatusChip } from '../../components/StatusChip';
import { calculateBoundaryArea } from '../../domain/geometry/validateBoundary';
import { checkMethod } from '../../domain/verification/verifyLot';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useForegroundStore } from '../../hooks/useForegroundStore';
import { useLocalization } from '../../hooks/useLocalization';
import { formatShare } from '../../report/figures/limitFormatting';
import { useTheme } from '../../theme/themes';
import { MAP_COLORS } from '../../theme/tokens';
import { useLotMenuActions } from '../lotForm/useLotMenuActions';
import type { LotItem } from './projectDetailModel';

export function LotRow({ item: { lot, status } }: { item: LotItem }): ReactElement {
  const { t, formatter } = useLocalization();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { storage, recording } = useAccountServices();
  const menuActions = useLotMenuActions(lot);
  const lotCompliancePct = useForegroundStore(
    storage.compactionService.progressStore,
    progress => progress[lot.id]?.lotCompliancePct ?? null,
  );
  const areaM2 = useMemo(() => lot.boundary && calculateBoundaryArea(lot.boundary), [lot.boundary]);
  const size =
    lot.laneCount === null
      ? formatter.formatQuantity('area', areaM2)
      : t('common.laneCount', { count: lot.laneCount });
  const percent = formatShare(lotCompliancePct, lot, formatter);
  const isBelowRequirement = checkMethod(lot, { lotCompliancePct }) === false;

  function openLot(): void {
    if (recording.recorder.store.getState().recording?.lotId === lot.id) {
      navigation.navigate('LiveRecording', { lotId: lot.id });
    } else {
      navigation.navigate(status === 'planned' ? 'MachineConnection' : 'LotResult', {
        lotId: lot.id,
      });
    }
  }

  return (
    <View style={tw`border-l border-r border-outline bg-card px-4`}>
      <View style={tw`flex-row items-center border-t border-outline`}>
        <AppPressable
          aria-label={lot.name}
          accessibilityHint={`${t(`common.lotStatus.${status}`)}, ${t('projects.detail.onTarget', { percent })}`}
          onPress={openLot}
          style={tw`min-h-18 flex-1 flex-row items-center gap-3 py-3`}>
          <View style={tw`flex-1 gap-1`}>
            <AppText variant="strong" numberOfLines={2}>
              {lot.name}
            </AppText>
            <View style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
              <LotStatusChip status={status} />
              <AppText variant="caption" color="muted" style={tw`shrink`}>
                {lot.isTraining ? `${size} · ${t('projects.detail.training')}` : size}
              </AppText>
            </View>
          </View>
          <View style={tw`min-w-14 items-end gap-1`}>
            <AppText variant="strong">{percent}</AppText>
            <ProgressBar
              ratio={(lotCompliancePct ?? 0) / 100}
              fillColor={isBelowRequirement ? MAP_COLORS.below : undefined}
            />
          </View>
        </AppPressable>
        <View style={tw`-mr-3`}>
          <MenuButton
            title={lot.name}
            label={t('projects.actionsFor', { name: lot.name })}
            actions={menuActions}
          />
        </View>
      </View>
    </View>
  );
}
