import { useStore } from 'zustand';
import type { AccountState } from '../store/accountStore';
import { useAppServices } from './useAppServices';

export function useAccountStore<T>(selectValue: (state: AccountState) => T): T {
  const { accountStore } = useAppServices();
  if (accountStore === null) {
    throw new Error('accountStore is null because services.backend is null');
  }
  return useStore(accountStore, selectValue);
}
