import type { ReactElement } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from './Sheet';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmVariant?: 'danger' | 'primary';
  buttonSize?: 'medium' | 'large';
}

interface ConfirmSheetProps extends Confirmation {
  onConfirm: () => unknown;
  /** Called on cancellation and after `onConfirm` succeeds. */
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  confirmVariant = 'danger',
  buttonSize,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();

  async function handleConfirm(): Promise<void> {
    await onConfirm();
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="muted" style={tw`mb-2`}>
        {message}
      </AppText>
      <Button
        variant={confirmVariant}
        size={buttonSize}
        label={confirmLabel}
        onPress={handleConfirm}
      />
      <Button
        variant="secondary"
        size={buttonSize}
        label={cancelLabel ?? t('common.cancel')}
        onPress={onClose}
      />
    </Sheet>
  );
}
