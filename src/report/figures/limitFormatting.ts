import { classifyChange } from '../../domain/grid/cellClasses';
import type { Lot } from '../../domain/records';
import { convertToUnit, removeRoundingError } from '../../domain/units';
import { appendUnit, MISSING_VALUE, roundDecimals, type Formatter } from '../../i18n/formatter';

const MAX_DECIMAL_COUNT = 6;

export const STIFFNESS_DECIMAL_COUNT = 1;

/**
 * The fewest decimals, from `minDecimalCount`, at which rounding keeps the class of `value`:
 * against a target of 45, 44.96 is never printed as 45.0.
 */
export function getDecimalCount(
  value: number | null,
  minDecimalCount: number,
  classifyValue: (value: number) => boolean | string,
): number {
  if (value === null || minDecimalCount === MAX_DECIMAL_COUNT) {
    return minDecimalCount;
  }
  const roundedValue = roundDecimals(value, minDecimalCount);
  return classifyValue(roundedValue) === classifyValue(removeRoundingError(value))
    ? minDecimalCount
    : getDecimalCount(value, minDecimalCount + 1, classifyValue);
}

function countDecimals(limit: number): number {
  return getDecimalCount(limit, 0, value => value === limit);
}

/** Keeps every decimal that the user entered, because the report prints the rule as applied. */
export function formatLimit(limit: number, formatter: Formatter): string {
  return formatter.formatNumber(limit, countDecimals(limit));
}

export function formatPercentLimit(limitPct: number, formatter: Formatter): string {
  return appendUnit(formatLimit(limitPct, formatter), '%');
}

/** Rounds down to the precision of `requiredCompliancePct`. */
export function formatShare(
  sharePct: number | null,
  { requiredCompliancePct }: Pick<Lot, 'requiredCompliancePct'>,
  formatter: Formatter,
): string {
  return formatter.formatPercent(sharePct, countDecimals(requiredCompliancePct));
}

export function formatStiffnessValue(
  stiffness: number | null,
  lot: Lot,
  formatter: Formatter,
): string {
  const decimalCount = getDecimalCount(
    stiffness,
    STIFFNESS_DECIMAL_COUNT,
    value => value >= (lot.targetStiffness ?? 0),
  );
  return formatter.formatNumber(stiffness, decimalCount);
}

export function formatStiffness(stiffness: number | null, lot: Lot, formatter: Formatter): string {
  return stiffness === null
    ? MISSING_VALUE
    : appendUnit(formatStiffnessValue(stiffness, lot, formatter), lot.stiffnessUnit);
}

export function formatStiffnessTarget(lot: Lot, formatter: Formatter): string {
  return appendUnit(formatter.formatSetting(lot.targetStiffness), lot.stiffnessUnit);
}

export function getTemperatureDecimalCount(
  tempC: number | null,
  lot: Lot,
  formatter: Formatter,
): number {
  const unit = formatter.getUnit('temperature');
  const minValue = convertToUnit(lot.targetTempMin ?? -Infinity, unit);
  const maxValue = convertToUnit(lot.targetTempMax ?? Infinity, unit);
  return getDecimalCount(
    tempC === null ? null : convertToUnit(tempC, unit),
    unit.decimalCount,
    value => value >= minValue && value <= maxValue,
  );
}

export function formatChange(changePct: number | null, lot: Lot, formatter: Formatter): string {
  const decimalCount = getDecimalCount(changePct, 0, value => classifyChange(value, lot));
  return formatter.formatSignedPercent(changePct, decimalCount);
}
