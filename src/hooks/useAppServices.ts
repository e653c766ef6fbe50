import { createContext } from 'react';
import type { AppServices } from '../store/appServices';
import { useRequiredContext } from './useRequiredContext';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}
