import { convertFromUnit, convertToUnit } from '../../domain/units';
import type { Formatter } from '../../i18n/formatter';

export interface ScaleBar {
  lengthM: number;
  /** In screen units. */
  length: number;
  label: string;
}

/** The longest bar of 1, 2 or 5 × 10^n metres or feet that fits `maxLength` screen units. */
export function getScaleBar(scale: number, maxLength: number, formatter: Formatter): ScaleBar {
  const unit = formatter.getUnit('distance');
  const maxDistance = convertToUnit(maxLength / scale, unit);
  const magnitude = 10 ** Math.floor(Math.log10(maxDistance));
  const multiple = [5, 2].find(candidate => candidate * magnitude <= maxDistance) ?? 1;
  const lengthM = convertFromUnit(multiple * magnitude, unit);
  return { lengthM, length: lengthM * scale, label: formatter.formatSetting(lengthM, 'distance') };
}
