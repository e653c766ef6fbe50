import { DEFAULT_DRUM_WIDTH_M, isSameStiffnessUnit } from '../domain/lotRules';
import { TEXT_LIMITS } from '../domain/recordLimits';
import type { DataSource, Lot, MachineSettings } from '../domain/records';
import { getAdvertisedMachineType, getDisplayName } from '../receiver/advertisedName';
import type { MachineIdentity } from '../receiver/sentences';
import type { ConnectionState } from './types';

export function getDataSource({
  peripheral,
  identity,
  hasMachineReadings,
}: ConnectionState): DataSource {
  if (peripheral === null) {
    return 'phone';
  }
  const isRoller =
    identity !== null || hasMachineReadings || getAdvertisedMachineType(peripheral.name) !== null;
  return isRoller ? 'roller' : 'gnssReceiver';
}

/** Null means that the receiver does not report the value, so that the user enters it. */
export function getReportedSettings({
  peripheral,
  identity,
}: ConnectionState): Omit<MachineIdentity, 'receiverId'> {
  return {
    name: identity?.name ?? null,
    type: identity?.type ?? getAdvertisedMachineType(peripheral?.name ?? null),
    drumWidthM: identity?.drumWidthM ?? null,
    antennaOffsetM: identity?.antennaOffsetM ?? null,
    stiffnessUnit: identity?.stiffnessUnit ?? null,
  };
}

function getDefaultName({ peripheral, identity }: ConnectionState): string {
  const name = getDisplayName(peripheral?.name ?? null) ?? identity?.receiverId ?? '';
  return name.slice(0, TEXT_LIMITS.name);
}

/** Each value comes from the receiver, else from `stored`, else from a default. */
export function resolveMachineSettings(
  connectionState: ConnectionState,
  stored: Partial<MachineSettings> | null,
): MachineSettings {
  const reported = getReportedSettings(connectionState);
  return {
    name: reported.name ?? stored?.name ?? getDefaultName(connectionState),
    type: reported.type ?? stored?.type ?? 'compactor',
    dataSource: getDataSource(connectionState),
    drumWidthM: reported.drumWidthM ?? stored?.drumWidthM ?? DEFAULT_DRUM_WIDTH_M,
    antennaOffsetM: reported.antennaOffsetM ?? stored?.antennaOffsetM ?? 0,
    stiffnessUnit: reported.stiffnessUnit ?? stored?.stiffnessUnit ?? null,
  };
}

/** Returns the stiffness unit of the machine when it differs from that of the lot. */
export function findMismatchedUnit(lot: Lot, { stiffnessUnit }: MachineSettings): string | null {
  return stiffnessUnit === null || isSameStiffnessUnit(stiffnessUnit, lot.stiffnessUnit)
    ? null
    : stiffnessUnit;
}
