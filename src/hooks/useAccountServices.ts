import { createContext } from 'react';
import type { AccountServices } from '../store/accountServices';
import { useRequiredContext } from './useRequiredContext';

export const AccountServicesContext = createContext<AccountServices | null>(null);

export function useAccountServices(): AccountServices {
  return useRequiredContext(AccountServicesContext, 'AccountServicesContext');
}
