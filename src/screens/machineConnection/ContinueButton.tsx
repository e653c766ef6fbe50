import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useLocalization } from '../../hooks/useLocalization';
import { useConnectionState, useRecorderState } from '../../hooks/useRecorder';
import type { RouteProps } from '../../routes/types';

export function ContinueButton({ lotId }: { lotId: string }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation<RouteProps<'MachineConnection'>['navigation']>();
  const isConnected = useConnectionState(state => state.status === 'connected');
  const hasMachine = useConnectionState(state => state.machine !== null);
  const hasActiveSession = useRecorderState(state => state.recording !== null);

  if (isConnected && !hasMachine) {
    return (
      <Button
        size="large"
        icon="sliders"
        label={t('connection.enterMachineData')}
        onPress={() => navigation.navigate('MachineSettings', { lotId })}
      />
    );
  }
  return (
    <Button
      size="large"
      icon="arrow-right"
      label={t('common.continue')}
      // An active session can be stopped without a machine.
      isDisabled={!isConnected && !hasActiveSession}
      onPress={() => navigation.popTo('LiveRecording', { lotId })}
    />
  );
}
