import { createContext } from 'react';
import type { Localization } from '../i18n/localization';
import { useRequiredContext } from './useRequiredContext';

export const LocalizationContext = createContext<Localization | null>(null);

/** The result keeps its identity until the language or the unit system changes. */
export function useLocalization(): Localization {
  return useRequiredContext(LocalizationContext, 'LocalizationContext');
}
