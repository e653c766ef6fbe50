import { useStore } from 'zustand';
import type { Settings } from '../domain/settings';
import { useAppServices } from './useAppServices';

export function useSetting<K extends keyof Settings>(key: K): Settings[K] {
  return useStore(useAppServices().settingsStore, settings => settings[key]);
}
