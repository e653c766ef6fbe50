import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconPlate } from '../../components/IconPlate';
import type { MachineType } from '../../domain/records';
import { useLocalization } from '../../hooks/useLocalization';
import { useConnectionState } from '../../hooks/useRecorder';
import { useTheme } from '../../theme/themes';
import { getSignalLevel, SIGNAL_THRESHOLDS_DBM } from './connectionModel';
import { SignalBars } from './SignalBars';

interface MachineRowProps {
  name: string;
  /** Null for a plain GNSS receiver. */
  machineType: MachineType | null;
  rssiDbm: number | null;
  isSelected: boolean;
  onSelect(): void;
}

function SelectionMark(): ReactElement {
  const { colors } = useTheme();
  const isConnected = useConnectionState(state => state.status === 'connected');
  return isConnected ? (
    <Icon name="circle-check" size={24} color="success" />
  ) : (
    <ActivityIndicator aria-hidden color={colors.success} />
  );
}

export function MachineRow({
  name,
  machineType,
  rssiDbm,
  isSelected,
  onSelect,
}: MachineRowProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const subtitle = t(
    machineType ? `common.machineType.${machineType}` : 'connection.scan.positionsOnly',
  );
  const signal =
    rssiDbm === null
      ? []
      : t('connection.scan.signal', {
          level: getSignalLevel(rssiDbm),
          maxLevel: SIGNAL_THRESHOLDS_DBM.length,
        });

  return (
    <AppPressable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      accessibilityHint={[subtitle, signal].flat().join(', ')}
      onPress={() => (isSelected ? undefined : onSelect())}
      style={tw.style(
        'min-h-20 flex-row items-center gap-3 rounded-card border px-4 py-2',
        isSelected ? 'border-success bg-successTint' : 'border-outline bg-card',
      )}>
      <IconPlate
        icon={machineType ?? 'satellite-dish'}
        tone={machineType ? 'success' : 'info'}
        size={48}
      />
      <View style={tw`flex-1`}>
        <AppText variant="strong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="muted">
          {subtitle}
        </AppText>
      </View>
      {isSelected ? <SelectionMark /> : rssiDbm !== null && <SignalBars rssiDbm={rssiDbm} />}
    </AppPressable>
  );
}
