import { useStore } from 'zustand';
import type { SyncStatus } from '../networking/sync/types';
import { useAccountServices } from './useAccountServices';

export function useSyncStatus<T>(selectValue: (status: SyncStatus) => T): T {
  return useStore(useAccountServices().syncService.statusStore, selectValue);
}
