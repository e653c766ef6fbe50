import type { LotLocation } from '../../domain/records';
import type { Localization } from '../../i18n/localization';

const COORDINATE_DECIMAL_COUNT = 6;

/** Coordinates keep the decimal point in every language, as map and survey software expects. */
export function formatLocation(location: LotLocation, { t, formatter }: Localization): string {
  if ('laneIndex' in location) {
    const lane = t('common.lane', { number: location.laneIndex + 1 });
    return `${lane}, ${formatter.formatQuantity('distance', location.laneDistanceM)}`;
  }
  return [location.lat, location.lng]
    .map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
    .join(', ');
}
