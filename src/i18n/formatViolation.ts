import type { Violation } from '../domain/fieldSchemas';
import {
  MAX_BOUNDARY_POINT_COUNT,
  MAX_LOT_AREA_M2,
  MAX_LOT_EXTENT_M,
} from '../domain/geometry/validateBoundary';
import type { Quantity } from '../domain/units';
import type { Localization } from './localization';

/** A string is a message that is already translated. `quantity` converts the limits of a range. */
export function formatViolation(
  violation: Violation | string,
  { t, formatter }: Localization,
  quantity?: Quantity,
): string {
  if (typeof violation === 'string') {
    return violation;
  }
  switch (violation.code) {
    case 'tooLong':
      return t('common.validation.tooLong', { max: formatter.formatNumber(violation.max) });
    case 'outOfRange':
      return t('common.validation.outOfRange', {
        min: formatter.formatSetting(violation.min, quantity),
        max: formatter.formatSetting(violation.max, quantity),
      });
    case 'tooManyPoints':
      return t('common.validation.tooManyPoints', {
        max: formatter.formatNumber(MAX_BOUNDARY_POINT_COUNT),
      });
    case 'extentTooLarge':
      return t('common.validation.extentTooLarge', {
        max: formatter.formatQuantity('distance', MAX_LOT_EXTENT_M, 0),
      });
    case 'areaTooLarge':
      return t('common.validation.areaTooLarge', {
        max: formatter.formatQuantity('area', MAX_LOT_AREA_M2),
      });
    default:
      return t(`common.validation.${violation.code}`);
  }
}
