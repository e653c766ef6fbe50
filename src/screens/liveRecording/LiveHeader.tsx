import type { ReactElement } from 'react';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Header } from '../../components/layout/Header';
import type { Lot } from '../../domain/records';
import { useAppServices } from '../../hooks/useAppServices';
import { useLocalization } from '../../hooks/useLocalization';
import { useConnectionState, useLiveState } from '../../hooks/useRecorder';
import { useTheme } from '../../theme/themes';
import { ConnectionChips } from './ConnectionChips';
import { useLiveLayout } from './useLiveLayout';
import { useLotRecording } from './useLotRecording';

function RecordingStatus({ lotId }: { lotId: string }): ReactElement | string {
  const { t, formatter } = useLocalization();
  const { isNarrow } = useLiveLayout();
  const recording = useLotRecording(lotId);
  const isConnected = useConnectionState(state => state.status === 'connected');
  const recordingTimeS = useLiveState(state => state.recordingTimeS);
  if (recording === null) {
    return t(`live.status.${isConnected ? 'idle' : 'notConnected'}`);
  }
  const isPaused = recording.pauseReason !== null;
  const statusText = t(`live.status.${recording.pauseReason ?? 'recording'}`);
  return (
    <>
      <Icon name={isPaused ? 'pause' : 'circle'} size={10} color={isPaused ? 'warning' : 'error'} />
      {` ${formatter.formatTimer(recordingTimeS)}`}
      {!isNarrow && ` · ${statusText}`}
    </>
  );
}

export function LiveHeader({ lot }: { lot: Lot }): ReactElement {
  const { t } = useLocalization();
  const { isDark } = useTheme();
  const { settingsStore } = useAppServices();
  return (
    <Header
      title={lot.name}
      subtitle={<RecordingStatus lotId={lot.id} />}
      headerActions={
        <>
          <ConnectionChips lot={lot} />
          <IconButton
            size={56}
            icon="circle-half-stroke"
            label={t(isDark ? 'live.lightTheme' : 'live.darkTheme')}
            onPress={() => settingsStore.setState({ themePreference: isDark ? 'light' : 'dark' })}
          />
        </>
      }
    />
  );
}
