import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useLocalization } from '../../hooks/useLocalization';
import { useRecorderState } from '../../hooks/useRecorder';
import { useTheme } from '../../theme/themes';
import { useLayout } from '../../theme/useLayout';

/** On a phone in landscape, a footer would leave little room for the summary. */
export function useHasHeaderActions(): boolean {
  const { isLandscape, hasSidePane } = useLayout();
  return isLandscape && !hasSidePane;
}

export function ResultActions({ lotId }: { lotId: string }): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isRecorderIdle = useRecorderState(state => state.recording === null);
  const isInHeader = useHasHeaderActions();
  const size = isInHeader ? 'small' : 'medium';
  return (
    <>
      {isRecorderIdle && (
        <Button
          variant="secondary"
          size={size}
          label={t('result.record')}
          aria-label={t('result.recordAgain')}
          onPress={() => navigation.navigate('MachineConnection', { lotId })}
        />
      )}
      <Button
        icon="file-pdf"
        size={size}
        label={t('result.createReport')}
        onPress={() => navigation.navigate('Report', { lotId })}
        style={tw.style(!isInHeader && 'flex-1 px-3')}
      />
    </>
  );
}
