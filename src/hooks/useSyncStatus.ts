import type { SyncStatus } from '../networking/sync/types';
import { useAccountServices } from './useAccountServices';
import { useForegroundStore } from './useForegroundStore';

export function useSyncStatus<T>(selectValue: (status: SyncStatus) => T): T {
  return useForegroundStore(useAccountServices().syncService.statusStore, selectValue);
}
