import type { Lot } from '../../domain/records';
import { convertToUnit, removeRoundingError } from '../../domain/units';
import { appendUnit, MISSING_VALUE, roundDecimals, type Formatter } from '../../i18n/formatter';

const MAX_DECIMAL_COUNT = 6;

export const STIFFNESS_DECIMAL_COUNT = 1;

/**
 * The fewest decimals, from `minDecimalCount`, at which `value` compares to each of `limits` as it
 * does unrounded: against a limit of 45, 44.96 is never printed as 45.0.
 */
export function getDecimalCount(
  value: number | null,
  limits: (number | null)[],
  minDecimalCount: number,
): number {
  if (value === null || minDecimalCount === MAX_DECIMAL_COUNT) {
    return minDecimalCount;
  }
  const exactValue = removeRoundingError(value);
  const roundedValue = roundDecimals(value, minDecimalCount);
  const isOrderPreserved = limits.every(
    limit => limit === null || Math.sign(roundedValue - limit) === Math.sign(exactValue - limit),
  );
  return isOrderPreserved ? minDecimalCount : getDecimalCount(value, limits, minDecimalCount + 1);
}

/** A percentage that the user entered. */
export function formatPercentLimit(limitPct: number, formatter: Formatter): string {
  return appendUnit(formatter.formatSetting(limitPct), '%');
}

/** Rounds down to the precision of `requiredCompliancePct`. */
export function formatShare(sharePct: number | null, lot: Lot, formatter: Formatter): string {
  const limitPct = lot.requiredCompliancePct;
  return formatter.formatPercent(sharePct, getDecimalCount(limitPct, [limitPct], 0));
}

export function formatStiffnessValue(
  stiffness: number | null,
  lot: Lot,
  formatter: Formatter,
): string {
  const decimalCount = getDecimalCount(stiffness, [lot.targetStiffness], STIFFNESS_DECIMAL_COUNT);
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
  const [value, ...limits] = [tempC, lot.targetTempMin, lot.targetTempMax].map(storedValue =>
    storedValue === null ? null : convertToUnit(storedValue, unit),
  );
  return getDecimalCount(value, limits, unit.decimalCount);
}

/** A stiffness change, which the compaction gain check compares with two limits. */
export function formatChange(changePct: number | null, lot: Lot, formatter: Formatter): string {
  const { gainLimitPct, looseningLimitPct } = lot.verificationRules;
  const decimalCount = getDecimalCount(changePct, [gainLimitPct, -looseningLimitPct], 0);
  return formatter.formatSignedPercent(changePct, decimalCount);
}
