import { isRecordId } from '../domain/fieldSchemas';
import { TEXT_LIMITS } from '../domain/recordLimits';
import type { Machine, MachineSettings } from '../domain/records';
import type { Clock } from '../platform/clock';
import type { AccountStorage } from '../storage/accountStorage';
import type { Peripheral } from './types';

const PAIRINGS_KEY = 'recording/v1/pairings';

/** Pairings are not synchronized, because a `peripheralId` is valid on one phone only. */
export interface Pairing {
  machineId: string;
  /** Null for a machine that is recorded with the GPS of the phone. */
  peripheral: Peripheral | null;
}

interface MachineRegistry {
  /** The most recently used pairing is first. */
  listPairings(): Pairing[];
  /** Creates or updates the machine and its pairing. Throws when a write fails. */
  saveMachine(pairing: Pairing, settings: MachineSettings): Machine;
}

/** Escapes the characters that a record id cannot contain. */
export function getMachineId(receiverId: string): string {
  if (isRecordId(receiverId)) {
    return receiverId;
  }
  const escapedId = receiverId.replace(
    /[^A-Za-z0-9-]/g,
    character => `_${character.charCodeAt(0).toString(16).padStart(2, '0')}`,
  );
  return `receiver-${escapedId}`.slice(0, TEXT_LIMITS.id);
}

export function createMachineRegistry(
  { keyValueStore, repository }: AccountStorage,
  clock: Clock,
): MachineRegistry {
  function listPairings(): Pairing[] {
    return JSON.parse(keyValueStore.getString(PAIRINGS_KEY) ?? '[]');
  }

  return {
    listPairings,
    saveMachine(pairing, settings) {
      const { machineId } = pairing;
      const fields = {
        ...settings,
        lastConnectedAt: new Date(clock.getUnixTimeMs()).toISOString(),
      };
      const machine = repository.getRecord('machines', machineId)
        ? repository.updateRecord('machines', machineId, fields)
        : repository.createRecord('machines', fields, machineId);
      const otherPairings = listPairings().filter(other => other.machineId !== machineId);
      keyValueStore.setString(PAIRINGS_KEY, JSON.stringify([pairing, ...otherPairings]));
      return machine;
    },
  };
}
