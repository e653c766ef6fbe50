import type { Lot, Machine, Session } from '../../domain/records';
import type { Pairing } from '../../recording/machineRegistry';
import { findMismatchedUnit } from '../../recording/machineSettings';
import type { RecordRepository } from '../../storage/records/recordRepository';

type MachineNotice = 'missingSensors' | 'stiffnessUnit' | 'machineType';

/** The minimum RSSI of each signal bar. */
export const SIGNAL_THRESHOLDS_DBM = [-Infinity, -85, -72, -60];

export function getSignalLevel(rssiDbm: number): number {
  return SIGNAL_THRESHOLDS_DBM.filter(thresholdDbm => rssiDbm >= thresholdDbm).length;
}

/** The machine of the active session, else the last used machine that suits the lot. */
export function findPreferredPairing(
  pairings: Pairing[],
  repository: RecordRepository,
  lot: Lot,
  activeSession: Session | undefined,
): Pairing | undefined {
  if (activeSession) {
    return pairings.find(({ machineId }) => machineId === activeSession.machineId);
  }
  const sessions = repository.listChildRecords('sessions', lot.id);
  return pairings.find(
    ({ machineId }) =>
      repository.getRecord('machines', machineId)?.type === lot.machineType ||
      sessions.some(session => session.machineId === machineId),
  );
}

export function findMachineNotice(lot: Lot, machine: Machine): MachineNotice | null {
  if (
    machine.dataSource !== 'roller' &&
    (lot.targetStiffness !== null || lot.targetTempMin !== null)
  ) {
    return 'missingSensors';
  }
  if (findMismatchedUnit(lot, machine) !== null) {
    return 'stiffnessUnit';
  }
  return machine.type === lot.machineType ? null : 'machineType';
}
