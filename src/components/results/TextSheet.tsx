import type { ReactElement } from 'react';
import { object, type StringSchema } from 'yup';
import { findViolations } from '../../domain/fieldSchemas';
import { Button } from '../Button';
import { AppForm } from '../forms/AppForm';
import { TextField } from '../forms/fields';
import { Sheet } from '../overlay/Sheet';

interface TextSheetProps {
  title: string;
  label: string;
  hint: string;
  submitLabel: string;
  initialText?: string;
  schema: StringSchema;
  onSubmit: (text: string) => void;
  onClose: () => void;
}

/** A form with one multiline field. */
export function TextSheet({
  title,
  label,
  hint,
  submitLabel,
  initialText = '',
  schema,
  onSubmit,
  onClose,
}: TextSheetProps): ReactElement {
  function submitText({ text }: { text: string }): void {
    onSubmit(text);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppForm
        initialValues={{ text: initialText }}
        validate={values => findViolations(object({ text: schema }), values)}
        onSubmit={submitText}>
        {({ submitForm }) => (
          <>
            <TextField name="text" label={label} hint={hint} multiline autoFocus />
            <Button label={submitLabel} onPress={submitForm} />
          </>
        )}
      </AppForm>
    </Sheet>
  );
}
