import type { MachineType } from '../domain/records';

export const ROLLER_NAME_PREFIXES: Record<MachineType, string> = {
  tandem: 'RLM-T-',
  compactor: 'RLM-C-',
};

/** Returns null for a plain GNSS receiver. */
export function getAdvertisedMachineType(advertisedName: string | null): MachineType | null {
  if (advertisedName?.startsWith(ROLLER_NAME_PREFIXES.tandem)) {
    return 'tandem';
  }
  return advertisedName?.startsWith(ROLLER_NAME_PREFIXES.compactor) ? 'compactor' : null;
}

/** Removes the prefix that encodes the machine type. */
export function getDisplayName(advertisedName: string | null): string | null {
  const machineType = getAdvertisedMachineType(advertisedName);
  const prefixLength = machineType === null ? 0 : ROLLER_NAME_PREFIXES[machineType].length;
  return advertisedName?.slice(prefixLength).trim() || null;
}
