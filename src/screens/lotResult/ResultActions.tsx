import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useLocalization } from '../../hooks/useLocalization';
import { useRecorderState } from '../../hooks/useRecorder';
import { useTheme } from '../../theme/themes';

export function ResultActions({ lotId }: { lotId: string }): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isRecorderIdle = useRecorderState(state => state.recording === null);
  return (
    <>
      {isRecorderIdle && (
        <Button
          variant="secondary"
          label={t('result.record')}
          aria-label={t('result.recordAgain')}
          onPress={() => navigation.navigate('MachineConnection', { lotId })}
        />
      )}
      <Button
        icon="file-pdf"
        label={t('result.createReport')}
        onPress={() => navigation.navigate('Report', { lotId })}
        style={tw`flex-1 px-3`}
      />
    </>
  );
}
