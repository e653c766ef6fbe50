import type { DecimalSeparator } from '../domain/parseDecimal';
import type { Language, UnitSystem } from '../domain/settings';
import {
  convertToUnit,
  removeRoundingError,
  UNITS,
  type Quantity,
  type Unit,
} from '../domain/units';

export const MISSING_VALUE = '—';

const NO_BREAK_SPACE = '\u00A0';

/** Quantities are passed in their stored metric unit. Null is formatted as `MISSING_VALUE`. */
export interface Formatter {
  decimalSeparator: DecimalSeparator;
  getUnit(quantity: Quantity): Unit;
  /** Exactly `decimalCount` decimals, for measurements. */
  formatNumber(value: number | null, decimalCount?: number): string;
  /** Up to two decimals without trailing zeros, for values that a user entered. */
  formatSetting(value: number | null, quantity?: Quantity): string;
  formatSettingRange(min: number, max: number, quantity: Quantity): string;
  /** Rounds down, so that a failing figure never appears to reach its limit. */
  formatPercent(valuePct: number | null, decimalCount?: number): string;
  formatSignedPercent(valuePct: number | null, decimalCount?: number): string;
  /** The converted value without its unit. */
  formatValue(quantity: Quantity, value: number | null, decimalCount?: number): string;
  formatQuantity(quantity: Quantity, value: number | null, decimalCount?: number): string;
  formatAccuracy(accuracyM: number | null): string;
  /** `2 h 14 min` */
  formatDuration(durationS: number): string;
  /** `42:10` or `1:42:10` */
  formatTimer(durationS: number): string;
  formatDate(time: string | number): string;
  formatTime(time: string | number): string;
  formatDateTime(time: string | number): string;
}

interface FormatterOptions {
  language: Language;
  unitSystem: UnitSystem;
  /** Supplies the regional formats when its language is `language`. */
  systemLocaleTag: string;
}

const DEFAULT_LOCALE_TAGS: Record<Language, string> = { en: 'en-GB', de: 'de-DE' };

export function appendUnit(text: string | number, symbol: string): string {
  return `${text}${NO_BREAK_SPACE}${symbol}`;
}

function splitDuration(durationS: number): { hours: number; minutes: number; seconds: number } {
  const totalSeconds = Math.floor(durationS);
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

function formatDuration(durationS: number): string {
  const { hours, minutes, seconds } = splitDuration(durationS);
  if (hours > 0) {
    return `${appendUnit(hours, 'h')} ${appendUnit(minutes, 'min')}`;
  }
  const secondsText = appendUnit(seconds, 's');
  return minutes > 0 ? `${appendUnit(minutes, 'min')} ${secondsText}` : secondsText;
}

function formatTimer(durationS: number): string {
  const { hours, minutes, seconds } = splitDuration(durationS);
  const text = [minutes, seconds].map(part => String(part).padStart(2, '0')).join(':');
  return hours > 0 ? `${hours}:${text}` : text;
}

/** Never returns negative zero, which `Intl` prints with a sign. */
export function roundDecimals(value: number, decimalCount: number, round = Math.round): number {
  return round(removeRoundingError(value * 10 ** decimalCount)) / 10 ** decimalCount + 0;
}

export function createFormatter({
  language,
  unitSystem,
  systemLocaleTag,
}: FormatterOptions): Formatter {
  const localeTag = systemLocaleTag.startsWith(`${language}-`)
    ? systemLocaleTag
    : DEFAULT_LOCALE_TAGS[language];
  const settingFormat = new Intl.NumberFormat(localeTag, { maximumFractionDigits: 2 });
  const dateFormat = new Intl.DateTimeFormat(localeTag, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const timeFormat = new Intl.DateTimeFormat(localeTag, { hour: '2-digit', minute: '2-digit' });
  const formatsByDecimalCount: Intl.NumberFormat[] = [];

  function getUnit(quantity: Quantity): Unit {
    return UNITS[quantity][unitSystem];
  }

  function formatNumber(value: number | null, decimalCount = 0): string {
    if (value === null) {
      return MISSING_VALUE;
    }
    formatsByDecimalCount[decimalCount] ??= new Intl.NumberFormat(localeTag, {
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
    return formatsByDecimalCount[decimalCount].format(roundDecimals(value, decimalCount));
  }

  function formatSetting(value: number | null, quantity?: Quantity): string {
    if (value === null) {
      return MISSING_VALUE;
    }
    const unit = quantity && getUnit(quantity);
    return unit
      ? appendUnit(settingFormat.format(convertToUnit(value, unit)), unit.symbol)
      : settingFormat.format(value);
  }

  function formatValue(quantity: Quantity, value: number | null, decimalCount?: number): string {
    const unit = getUnit(quantity);
    return value === null
      ? MISSING_VALUE
      : formatNumber(convertToUnit(value, unit), decimalCount ?? unit.decimalCount);
  }

  function formatQuantity(quantity: Quantity, value: number | null, decimalCount?: number): string {
    return value === null
      ? MISSING_VALUE
      : appendUnit(formatValue(quantity, value, decimalCount), getUnit(quantity).symbol);
  }

  function formatDate(time: string | number): string {
    return dateFormat.format(new Date(time));
  }

  function formatTime(time: string | number): string {
    return timeFormat.format(new Date(time));
  }

  return {
    decimalSeparator: settingFormat.format(0.5).includes(',') ? ',' : '.',
    getUnit,
    formatNumber,
    formatSetting,
    formatSettingRange: (min, max, quantity) =>
      `${settingFormat.format(convertToUnit(min, getUnit(quantity)))}–${formatSetting(max, quantity)}`,
    formatPercent(valuePct, decimalCount = 0) {
      if (valuePct === null) {
        return MISSING_VALUE;
      }
      const roundedPct = roundDecimals(valuePct, decimalCount, Math.floor);
      return appendUnit(formatNumber(roundedPct, decimalCount), '%');
    },
    formatSignedPercent(valuePct, decimalCount = 0) {
      if (valuePct === null) {
        return MISSING_VALUE;
      }
      // Hermes on iOS ignores the signDisplay option.
      const sign = roundDecimals(valuePct, decimalCount) > 0 ? '+' : '';
      return appendUnit(sign + formatNumber(valuePct, decimalCount), '%');
    },
    formatValue,
    formatQuantity,
    formatAccuracy: accuracyM =>
      accuracyM !== null && accuracyM < 1
        ? formatQuantity('thickness', accuracyM * 100, accuracyM < 0.015 ? 1 : 0)
        : formatQuantity('distance', accuracyM),
    formatDuration,
    formatTimer,
    formatDate,
    formatTime,
    formatDateTime: time => `${formatDate(time)}, ${formatTime(time)}`,
  };
}
