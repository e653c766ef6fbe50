import type { Statistics } from '../../domain/summary/types';
import type { Localization } from '../../i18n/localization';
import {
  formatStiffnessValue,
  getDecimalCount,
  getTemperatureDecimalCount,
} from './limitFormatting';
import type { FigureTable, LotResults } from './types';

const COLUMN_KEYS = ['min', 'mean', 'max'] as const;

type FormatValue = (value: number | null) => string;

function createRow(
  label: string,
  statistics: Statistics | null,
  formatValue: FormatValue,
): string[] {
  return [label, ...COLUMN_KEYS.map(key => formatValue(statistics?.[key] ?? null))];
}

export function createStatisticsTable(
  { lot, summary }: LotResults,
  { t, formatter }: Localization,
): FigureTable {
  function createQuantityRow(
    quantity: 'temperature' | 'speed' | 'frequency' | 'amplitude',
    statistics: Statistics | null,
    formatValue: FormatValue = value => formatter.formatValue(quantity, value),
  ): string[] {
    const label = `${t(`common.parameter.${quantity}`)}, ${formatter.getUnit(quantity).symbol}`;
    return createRow(label, statistics, formatValue);
  }

  function formatPassCount(passCount: number | null): string {
    const minDecimalCount = Number.isInteger(passCount) ? 0 : 1;
    const decimalCount = getDecimalCount(
      passCount,
      minDecimalCount,
      value => value >= lot.targetPasses,
    );
    return formatter.formatNumber(passCount, decimalCount);
  }

  function formatTemperature(tempC: number | null): string {
    const decimalCount = getTemperatureDecimalCount(tempC, lot, formatter);
    return formatter.formatValue('temperature', tempC, decimalCount);
  }

  const stiffnessLabel = `${t('common.parameter.stiffness')}, ${lot.stiffnessUnit}`;
  const hasTemperature = lot.machineType === 'tandem' || summary.tempC !== null;
  return {
    columnLabels: ['', ...COLUMN_KEYS.map(key => t(`result.statistics.${key}`))],
    rows: [
      createRow(stiffnessLabel, summary.stiffness, value =>
        formatStiffnessValue(value, lot, formatter),
      ),
      createRow(t('common.parameter.passes'), summary.passCount, formatPassCount),
      ...(hasTemperature
        ? [createQuantityRow('temperature', summary.tempC, formatTemperature)]
        : []),
      createQuantityRow('speed', summary.speedKmh),
      createQuantityRow('frequency', summary.frequencyHz),
      createQuantityRow('amplitude', summary.amplitudeMm),
      createRow(`${t('common.parameter.jump')}, %`, summary.jumpPct, formatter.formatNumber),
    ],
  };
}
