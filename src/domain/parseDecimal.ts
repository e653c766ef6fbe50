export type DecimalSeparator = '.' | ',';
export type DecimalProblem = 'notANumber' | 'ambiguousSeparator';

const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const SINGLE_GROUP = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}([.,\s])\d{3}(\1\d{3})*((?!\1)[.,]\d*)?$/;

/**
 * Accepts a decimal comma or point and thousands separators. `1,500` is ambiguous unless its
 * separator is `localeSeparator`.
 */
export function parseDecimal(
  text: string,
  localeSeparator: DecimalSeparator,
): number | DecimalProblem {
  const trimmedText = text.trim().replace('−', '-');
  if (SINGLE_GROUP.test(trimmedText) && !trimmedText.includes(localeSeparator)) {
    return 'ambiguousSeparator';
  }
  if (PLAIN_NUMBER.test(trimmedText)) {
    return Number(trimmedText.replace(',', '.'));
  }
  const groupSeparator = GROUPED_NUMBER.exec(trimmedText)?.[1];
  return groupSeparator
    ? Number(trimmedText.replaceAll(groupSeparator, '').replace(',', '.'))
    : 'notANumber';
}
