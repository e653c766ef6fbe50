import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { Icon } from '../../components/Icon';
import { StatusChip } from '../../components/StatusChip';
import type { Lot } from '../../domain/records';
import { useLocalization } from '../../hooks/useLocalization';
import { useConnectionState, useLiveState } from '../../hooks/useRecorder';
import type { LiveState, PositionStatus } from '../../recording/types';
import { useTheme } from '../../theme/themes';
import type { Tone } from '../../theme/tokens';
import { useLiveLayout } from './useLiveLayout';
import { usePositionStatus } from './useLotRecording';
import { useRecordingCommands } from './useRecordingCommands';

const POSITION_TONES: Record<PositionStatus, Tone> = {
  searching: 'neutral',
  good: 'success',
  poorAccuracy: 'warning',
  lost: 'error',
};

function LinkChip({ isConnected, label }: { isConnected: boolean; label: string }): ReactElement {
  const { tw } = useTheme();
  const { hasLargeMap, isNarrow } = useLiveLayout();
  const icon = isConnected ? 'signal' : 'link-slash';
  const tone = isConnected ? 'success' : 'error';
  if (hasLargeMap || (!isConnected && !isNarrow)) {
    return <StatusChip icon={icon} tone={tone} label={label} />;
  }
  return (
    <View style={tw`h-6 w-6 items-center justify-center rounded-full bg-${tone}Tint`}>
      <Icon name={icon} size={10} color={tone} />
    </View>
  );
}

export function ConnectionChips({ lot }: { lot: Lot }): ReactElement {
  const { t, formatter } = useLocalization();
  const { tw } = useTheme();
  const { isNarrow } = useLiveLayout();
  const { openConnection } = useRecordingCommands(lot.id);
  const isConnected = useConnectionState(state => state.status === 'connected');
  const machineName = useConnectionState(state => state.machine?.name);
  const positionStatus = usePositionStatus(lot);

  function formatPosition({ sample }: LiveState): string {
    if (sample === null || positionStatus === 'lost' || positionStatus === 'searching') {
      return t('live.noGps');
    }
    return sample.accuracyM === null ? t('live.gps') : formatter.formatAccuracy(sample.accuracyM);
  }

  const positionLabel = useLiveState(formatPosition);
  const machineLabel = (isConnected && machineName) || t('live.noRoller');
  const hasPositionChip = isConnected && positionStatus !== null;
  return (
    <AppPressable
      aria-label={t('live.openConnection')}
      accessibilityHint={`${machineLabel}, ${positionLabel}`}
      onPress={openConnection}
      style={tw`min-h-14 min-w-14 shrink flex-row items-center justify-end gap-1`}>
      {hasPositionChip && (
        <StatusChip icon="satellite" tone={POSITION_TONES[positionStatus]} label={positionLabel} />
      )}
      {!(hasPositionChip && isNarrow) && (
        <LinkChip isConnected={isConnected} label={machineLabel} />
      )}
    </AppPressable>
  );
}
