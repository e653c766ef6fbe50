import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useLocalization } from '../../../hooks/useLocalization';
import { CabSheet } from '../CabSheet';

interface TrainingChoiceSheetProps {
  onStartHidden: () => Promise<void>;
  onStartVisible: () => Promise<void>;
  onClose: () => void;
}

export function TrainingChoiceSheet({
  onStartHidden,
  onStartVisible,
  onClose,
}: TrainingChoiceSheetProps): ReactElement {
  const { t } = useLocalization();
  return (
    <CabSheet title={t('live.training.choiceTitle')} onClose={onClose}>
      <AppText color="muted">{t('live.training.choiceMessage')}</AppText>
      <Button
        size="large"
        icon="eye-slash"
        label={t('live.training.startHidden')}
        onPress={() => onStartHidden().finally(onClose)}
      />
      <Button
        size="large"
        variant="secondary"
        label={t('live.training.startVisible')}
        onPress={() => onStartVisible().finally(onClose)}
      />
    </CabSheet>
  );
}
