import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { MetricTiles } from '../../components/metrics/MetricTiles';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useLocalization } from '../../hooks/useLocalization';
import { useConnectionState, useLiveState, useRecorderState } from '../../hooks/useRecorder';
import { useTheme } from '../../theme/themes';
import { SectionHeading } from './SectionHeading';

function LiveTiles(): ReactElement {
  const sample = useLiveState(state => state.sample);
  const stiffnessUnit = useConnectionState(state => state.machine?.stiffnessUnit ?? null);
  return <MetricTiles sample={sample} stiffnessUnit={stiffnessUnit} />;
}

export function TestValues({ lotId }: { lotId: string }): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { connection } = useAccountServices().recording;
  const status = useConnectionState(state => state.status);
  const recording = useRecorderState(state => state.recording);

  return (
    <>
      <SectionHeading title={t('connection.testValues')} />
      <LiveTiles />
      {recording?.pauseReason !== null && status !== 'disconnected' && (
        <View style={tw`flex-row flex-wrap gap-2`}>
          <Button
            variant="secondary"
            size="small"
            icon="sliders"
            label={t('connection.settings.title')}
            isDisabled={status === 'connecting'}
            style={tw`min-h-14 grow`}
            onPress={() => navigation.navigate('MachineSettings', { lotId })}
          />
          {recording === null && (
            <Button
              variant="secondary"
              size="small"
              icon="link-slash"
              label={t('connection.disconnect')}
              style={tw`min-h-14 grow`}
              onPress={connection.disconnectMachine}
            />
          )}
        </View>
      )}
    </>
  );
}
