import { setIn } from 'final-form';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Form, FormSpy } from 'react-final-form';
import type { Violation } from '../../domain/fieldSchemas';
import { DirtyListenerContext } from './DirtyListenerContext';
import { FocusOrder } from './focusOrder';

/** Maps a field path to a violation or to a translated message. */
export type FormErrors = Record<string, Violation | string | undefined>;

export interface FormControls<V> {
  values: V;
  isDirty: boolean;
  /** Resolves to whether the values were valid and saved. */
  submitForm(): Promise<boolean>;
}

export interface AppFormProps<V> {
  /** Read once: a later change, such as a synced edit, does not replace what the user typed. */
  initialValues: V;
  /** Like `onSubmit`, it receives text values trimmed, except for `password`. */
  validate(values: V): FormErrors;
  onSubmit(values: V): unknown;
  children(controls: FormControls<V>): ReactNode;
}

function trimValues<V extends object>(values: V): V {
  const entries = Object.entries(values).map(([key, value]) => [
    key,
    typeof value === 'string' && key !== 'password' ? value.trim() : value,
  ]);
  return Object.fromEntries(entries);
}

function nestErrors(errors: FormErrors): object {
  return Object.entries(errors).reduce<object>(
    (nestedErrors, [path, error]) => setIn(nestedErrors, path, error) ?? {},
    {},
  );
}

export function AppForm<V extends object>({
  initialValues,
  validate,
  onSubmit,
  children,
}: AppFormProps<V>): ReactElement {
  const reportDirty = useContext(DirtyListenerContext);
  const [firstValues] = useState(initialValues);
  const [failedSubmitCount, setFailedSubmitCount] = useState(0);

  async function saveValues(values: V): Promise<void> {
    await onSubmit(trimValues(values));
  }

  return (
    <Form<V>
      initialValues={firstValues}
      validate={values => nestErrors(validate(trimValues(values)))}
      onSubmit={saveValues}>
      {({ form, values = firstValues, dirty = false }) => {
        async function submitForm(): Promise<boolean> {
          const isValid = !form.getState().hasValidationErrors;
          await form.submit();
          if (!isValid) {
            setFailedSubmitCount(count => count + 1);
          }
          return isValid;
        }
        return (
          <FocusOrder failedSubmitCount={failedSubmitCount}>
            {reportDirty && <FormSpy onChange={state => reportDirty(state.dirty ?? false)} />}
            {children({ values, isDirty: dirty, submitForm })}
          </FocusOrder>
        );
      }}
    </Form>
  );
}
