import { DEFAULT_DRUM_WIDTH_M } from '../domain/lotRules';
import { TEXT_LIMITS } from '../domain/recordLimits';
import type { DataSource, MachineSettings } from '../domain/records';
import { getAdvertisedMachineType } from '../receiver/advertisedName';
import type { ConnectionState } from './types';

function getDataSource({ peripheral, identity, hasMachineReadings }: ConnectionState): DataSource {
  if (peripheral === null) {
    return 'phone';
  }
  const isRoller =
    identity !== null || hasMachineReadings || getAdvertisedMachineType(peripheral.name) !== null;
  return isRoller ? 'roller' : 'gnssReceiver';
}

/** Each value comes from the receiver, else from `storedSettings`, else from a default. */
export function resolveMachineSettings(
  connectionState: ConnectionState,
  storedSettings: Partial<MachineSettings> | null,
): MachineSettings {
  const { peripheral, identity } = connectionState;
  const advertisedName = peripheral?.name?.trim() || null;
  const defaultName = (advertisedName ?? identity?.receiverId ?? '').slice(0, TEXT_LIMITS.name);
  return {
    name: identity?.name ?? storedSettings?.name ?? defaultName,
    type:
      identity?.type ??
      getAdvertisedMachineType(advertisedName) ??
      storedSettings?.type ??
      'compactor',
    dataSource: getDataSource(connectionState),
    drumWidthM: identity?.drumWidthM ?? storedSettings?.drumWidthM ?? DEFAULT_DRUM_WIDTH_M,
    antennaOffsetM: identity?.antennaOffsetM ?? storedSettings?.antennaOffsetM ?? 0,
    stiffnessUnit: identity?.stiffnessUnit ?? storedSettings?.stiffnessUnit ?? null,
  };
}
