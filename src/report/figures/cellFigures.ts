import type { Cell } from '../../domain/grid/types';
import type { Lot } from '../../domain/records';
import type { Localization } from '../../i18n/localization';
import { formatChange, formatStiffness, getTemperatureDecimalCount } from './limitFormatting';
import type { Figure } from './types';

export function createCellFigures(cell: Cell, lot: Lot, { t, formatter }: Localization): Figure[] {
  function formatTemperature(tempC: number | null): string {
    const decimalCount = getTemperatureDecimalCount(tempC, lot, formatter);
    return formatter.formatQuantity('temperature', tempC, decimalCount);
  }

  const entries = [
    [
      t('common.parameter.passes'),
      t('result.cell.passes', { passCount: cell.passCount, targetPasses: lot.targetPasses }),
    ],
    [t('common.parameter.speed'), formatter.formatQuantity('speed', cell.meanSpeedKmh)],
    [t('result.cell.firstStiffness'), formatStiffness(cell.firstStiffness, lot, formatter)],
    [t('result.cell.lastStiffness'), formatStiffness(cell.lastStiffness, lot, formatter)],
    [t('result.cell.totalChange'), formatChange(cell.stiffnessChangePct, lot, formatter)],
    [t('result.cell.lastPassChange'), formatChange(cell.lastPassChangePct, lot, formatter)],
  ];
  if (lot.machineType === 'tandem' || cell.lastTempC !== null) {
    entries.push(
      [t('result.cell.evaluatedTemperature'), formatTemperature(cell.evaluatedTempC)],
      [t('result.cell.lastTemperature'), formatTemperature(cell.lastTempC)],
    );
  }
  return entries.map(([label, value]) => ({ label, value }));
}
