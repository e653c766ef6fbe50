import { useState, type ReactElement } from 'react';
import { useField } from 'react-final-form';
import { Platform } from 'react-native';
import { parseDecimal } from '../../domain/parseDecimal';
import { convertFromUnit, convertToUnit, type Quantity } from '../../domain/units';
import { useLocalization } from '../../hooks/useLocalization';
import { formatViolation } from '../../i18n/formatViolation';
import { TextBox, type TextBoxProps } from './TextBox';

const CONVERTED_DECIMAL_COUNT = 2;

const KEYBOARD_TYPES = {
  integer: 'number-pad',
  decimal: 'decimal-pad',
  // The numeric keypads of iOS have no minus key.
  signed: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
} as const;

interface NumberFieldProps extends TextBoxProps {
  name: string;
  /** Shows and accepts the value in the unit system of the user. */
  quantity?: Quantity;
  keypad?: keyof typeof KEYBOARD_TYPES;
}

/**
 * The form value is a metric number, null for empty text, or NaN for text that is not a number.
 * It changes only when the user types, so a unit conversion never alters a stored value.
 */
export function NumberField({
  name,
  quantity,
  keypad = 'decimal',
  ...textBoxProps
}: NumberFieldProps): ReactElement {
  const localization = useLocalization();
  const { decimalSeparator, getUnit } = localization.formatter;
  const unit = quantity && getUnit(quantity);
  const { input, meta } = useField<number | null>(name, { allowNull: true });
  const [entry, setEntry] = useState<{ text: string; value: number | null } | null>(null);
  const text = entry && Object.is(entry.value, input.value) ? entry.text : formatInput(input.value);

  function formatInput(value: number | null): string {
    if (value === null) {
      return '';
    }
    const displayedValue = unit
      ? Number(convertToUnit(value, unit).toFixed(CONVERTED_DECIMAL_COUNT))
      : value;
    return String(displayedValue).replace('.', decimalSeparator);
  }

  function parseInput(enteredText: string): number | null {
    if (enteredText.trim() === '') {
      return null;
    }
    const value = parseDecimal(enteredText, decimalSeparator);
    if (typeof value !== 'number') {
      return NaN;
    }
    return unit ? convertFromUnit(value, unit) : value;
  }

  function handleChangeText(enteredText: string): void {
    const value = parseInput(enteredText);
    setEntry({ text: enteredText, value });
    input.onChange(value);
  }

  function formatError(): string {
    return parseDecimal(text, decimalSeparator) === 'ambiguousSeparator'
      ? localization.t('common.validation.ambiguousSeparator')
      : formatViolation(meta.error, localization, quantity);
  }

  return (
    <TextBox
      value={text}
      unit={unit?.symbol}
      keyboardType={KEYBOARD_TYPES[keypad]}
      selectTextOnFocus
      onChangeText={handleChangeText}
      onBlur={() => input.onBlur()}
      error={meta.touched && meta.error ? formatError() : undefined}
      {...textBoxProps}
    />
  );
}
