import type { ReactElement } from 'react';
import { useField } from 'react-final-form';
import { useLocalization } from '../../hooks/useLocalization';
import { formatViolation } from '../../i18n/formatViolation';
import { SwitchRow } from '../SwitchRow';
import { Tabs, type Choice } from '../Tabs';
import { FieldFrame } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextBox';

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
}

/** react-final-form would otherwise replace empty text with `undefined`. */
function preserveValue<T>(value: T): T {
  return value;
}

export function TextField({ name, ...textBoxProps }: FieldProps & TextBoxProps): ReactElement {
  const localization = useLocalization();
  const { input, meta } = useField<string>(name, { parse: preserveValue });
  return (
    <TextBox
      value={input.value}
      onChangeText={input.onChange}
      onBlur={() => input.onBlur()}
      error={meta.touched && meta.error ? formatViolation(meta.error, localization) : undefined}
      {...textBoxProps}
    />
  );
}

interface ChoiceFieldProps<T> extends FieldProps {
  choices: readonly Choice<T>[];
  isStacked?: boolean;
  isDisabled?: boolean;
}

export function ChoiceField<T extends string>({
  name,
  label,
  hint,
  ...tabsProps
}: ChoiceFieldProps<T>): ReactElement {
  const { input } = useField<T>(name);
  return (
    <FieldFrame label={label} hint={hint}>
      <Tabs itemRole="radio" value={input.value} onChange={input.onChange} {...tabsProps} />
    </FieldFrame>
  );
}

export function SwitchField({ name, label, hint }: FieldProps): ReactElement {
  const { input } = useField<boolean>(name);
  return <SwitchRow label={label} hint={hint} isOn={input.value} onChange={input.onChange} />;
}
