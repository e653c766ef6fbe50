import type { TFunction } from 'i18next';
import type { Formatter } from './formatter';

/** What code outside React needs to produce text for the user. */
export interface Localization {
  t: TFunction;
  formatter: Formatter;
}
