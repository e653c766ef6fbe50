import { useRef, useState, type ReactElement } from 'react';
import { FormSpy } from 'react-final-form';
import { object, type StringSchema } from 'yup';
import { findViolations } from '../../domain/fieldSchemas';
import { useLocalization } from '../../hooks/useLocalization';
import { Banner } from '../Banner';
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

/** A form with one multiline field. It asks before it discards an edit. */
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
  const { t } = useLocalization();
  const isDirtyRef = useRef(false);
  const [isDiscardPending, setIsDiscardPending] = useState(false);

  function submitText({ text }: { text: string }): void {
    onSubmit(text);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={() => (isDirtyRef.current ? setIsDiscardPending(true) : onClose())}>
      {isDiscardPending && (
        <Banner
          tone="warning"
          message={t('common.discard.title')}
          action={{ label: t('common.discard.confirm'), onPress: onClose }}
        />
      )}
      <AppForm
        initialValues={{ text: initialText }}
        validate={values => findViolations(object({ text: schema }), values)}
        onSubmit={submitText}>
        {({ submitForm }) => (
          <>
            <FormSpy onChange={({ dirty = false }) => (isDirtyRef.current = dirty)} />
            <TextField name="text" label={label} hint={hint} multiline autoFocus />
            <Button label={submitLabel} onPress={submitForm} />
          </>
        )}
      </AppForm>
    </Sheet>
  );
}
