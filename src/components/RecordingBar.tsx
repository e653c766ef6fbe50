import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../hooks/useLocalization';
import { useLiveState, useRecorderState } from '../hooks/useRecorder';
import { useRepositoryValue } from '../hooks/useRecords';
import type { ActiveRecording } from '../recording/types';
import { useTheme } from '../theme/themes';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

function ActiveRecordingBar({ lotId, pauseReason }: ActiveRecording): ReactElement {
  const { t, formatter } = useLocalization();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const lotName = useRepositoryValue(repository => repository.getRecord('lots', lotId)?.name);
  const recordingTimeS = useLiveState(state => state.recordingTimeS);
  const tone = pauseReason === null ? 'error' : 'warning';
  const statusText = t(`live.status.${pauseReason ?? 'recording'}`);
  return (
    <AppPressable
      aria-label={t('live.openRecording')}
      accessibilityHint={`${statusText}: ${lotName}`}
      onPress={() => navigation.navigate('LiveRecording', { lotId }, { pop: true })}
      style={tw`mx-4 mb-2 min-h-14 flex-row items-center gap-3 rounded-block px-4 py-1 bg-${tone}Tint`}>
      <Icon name={pauseReason === null ? 'circle' : 'pause'} size={14} color={tone} />
      <View style={tw`flex-1`}>
        <AppText variant="label" color={tone} numberOfLines={1}>
          {statusText} · {formatter.formatTimer(recordingTimeS)}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {lotName}
        </AppText>
      </View>
      <Icon name="chevron-right" size={14} color={tone} />
    </AppPressable>
  );
}

/** Leads back to the live screen while a session is recording or paused. */
export function RecordingBar(): ReactElement | null {
  const recording = useRecorderState(state => state.recording);
  return recording && <ActiveRecordingBar {...recording} />;
}
