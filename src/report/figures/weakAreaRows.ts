import type { Lot } from '../../domain/records';
import type { WeakAreaResult } from '../../domain/verification/weakAreas';
import type { Localization } from '../../i18n/localization';
import { formatLocation } from './formatLocation';
import { formatStiffness } from './limitFormatting';

export interface WeakAreaRow {
  number: number;
  area: string;
  minimum: string;
  location: string;
}

export function createWeakAreaRows(
  lot: Lot,
  weakAreas: WeakAreaResult | null,
  localization: Localization,
): WeakAreaRow[] {
  const { formatter } = localization;
  return (weakAreas?.rankedAreas ?? []).map(weakArea => ({
    number: weakArea.number,
    area: formatter.formatQuantity('area', weakArea.areaM2, 1),
    minimum: formatStiffness(weakArea.minStiffness, lot, formatter),
    location: formatLocation(weakArea.location, localization),
  }));
}
