import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { AppForm, type FormErrors } from '../../../components/forms/AppForm';
import { TextField } from '../../../components/forms/fields';
import { Sheet } from '../../../components/overlay/Sheet';
import { parsePosition } from '../../../domain/boundaryImport/parsePosition';
import type { LatLng } from '../../../domain/geometry/types';
import { useLocalization } from '../../../hooks/useLocalization';
import { ToolButton } from './ToolButton';

interface CoordinatesButtonProps {
  onSelect: (position: LatLng) => void;
}

export function CoordinatesButton({ onSelect }: CoordinatesButtonProps): ReactElement {
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);

  function validateText({ text }: { text: string }): FormErrors {
    return parsePosition(text) ? {} : { text: t('boundary.coordinates.invalid') };
  }

  function submitText({ text }: { text: string }): void {
    const position = parsePosition(text);
    if (position) {
      onSelect(position);
      setIsOpen(false);
    }
  }

  return (
    <>
      <ToolButton
        icon="keyboard"
        label={t('boundary.coordinates.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('boundary.coordinates.title')} onClose={() => setIsOpen(false)}>
          <AppForm initialValues={{ text: '' }} validate={validateText} onSubmit={submitText}>
            {({ submitForm }) => (
              <>
                <TextField
                  name="text"
                  icon="location-dot"
                  label={t('boundary.coordinates.label')}
                  hint={t('boundary.coordinates.hint')}
                  autoCapitalize="characters"
                  autoCorrect={false}
                  autoFocus
                />
                <Button label={t('boundary.coordinates.submit')} onPress={submitForm} />
              </>
            )}
          </AppForm>
        </Sheet>
      )}
    </>
  );
}
