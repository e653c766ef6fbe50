import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Machine, MachineSettings } from '../domain/records';
import { createEmitter, type Unsubscribe } from '../platform/subscription';
import type { Measurement } from '../receiver/measurement';
import { createMeasurementSource, type SourcePlatform } from '../receiver/measurementSource';
import type { MachineIdentity } from '../receiver/sentences';
import type { AccountStorage } from '../storage/accountStorage';
import { generateId } from '../storage/generateId';
import { createMachineRegistry, getMachineId, type Pairing } from './machineRegistry';
import { getDataSource, resolveMachineSettings } from './machineSettings';
import { tryWrite } from './tryWrite';
import type { ConnectionState, Peripheral } from './types';

const DISCONNECTED_STATE: ConnectionState = {
  status: 'disconnected',
  peripheral: null,
  machine: null,
  identity: null,
  hasMachineReadings: false,
};

export interface MachineConnection {
  store: StoreApi<ConnectionState>;
  /** The most recently used pairing is first. */
  listPairings(): Pairing[];
  /**
   * Retries until `disconnectMachine`. A null `peripheral` selects the GPS of the phone alone.
   * `machineId` defaults to the machine that was last paired with `peripheral`, or a new one.
   */
  connectMachine(peripheral: Peripheral | null, machineId?: string): void;
  disconnectMachine(): void;
  /** Stores the settings that the user entered for the connected machine. Throws on a failed write. */
  saveMachineSettings(settings: Partial<MachineSettings>): void;
  watchMeasurements(listener: (measurement: Measurement) => void): Unsubscribe;
  /** Notifies on each timer tick and platform event unless disconnected. */
  watchTicks(listener: () => void): Unsubscribe;
}

export function createMachineConnection(
  platform: SourcePlatform,
  storage: AccountStorage,
): MachineConnection {
  const store = createStore(() => DISCONNECTED_STATE);
  const registry = createMachineRegistry(storage, platform.clock);
  const measurementEmitter = createEmitter<Measurement>();
  const tickEmitter = createEmitter<void>();
  const source = createMeasurementSource(platform, {
    onStatusChange(status) {
      const isFirstConnection = store.getState().status === 'connecting' && status === 'connected';
      store.setState({ status });
      if (isFirstConnection) {
        refreshMachine();
      }
    },
    onIdentity: applyIdentity,
    onMeasurement(measurement) {
      if (measurement.reading !== null && !store.getState().hasMachineReadings) {
        store.setState({ hasMachineReadings: true });
        refreshMachine();
      }
      measurementEmitter.emitEvent(measurement);
    },
    onTick: tickEmitter.emitEvent,
  });

  function findMachine(machineId: string | null | undefined): Machine | null {
    return (machineId && storage.repository.getRecord('machines', machineId)) || null;
  }

  function saveMachine(machineId: string, storedSettings: Partial<MachineSettings> | null): void {
    const state = store.getState();
    const settings = resolveMachineSettings(state, storedSettings);
    const machine = registry.saveMachine({ machineId, peripheral: state.peripheral }, settings);
    store.setState({ machine });
  }

  /** A failed write is not reported here: the next write of the recorder fails too. */
  function refreshMachine(machineId = store.getState().machine?.id): void {
    if (machineId !== undefined) {
      tryWrite(() => saveMachine(machineId, findMachine(machineId)));
    }
  }

  function applyIdentity(identity: MachineIdentity): void {
    if (!shallow(identity, store.getState().identity)) {
      store.setState({ identity });
      refreshMachine(identity.receiverId === null ? undefined : getMachineId(identity.receiverId));
    }
  }

  function findPairedMachineId({ peripheralId }: Peripheral): string | undefined {
    return registry
      .listPairings()
      .find(pairing => pairing.peripheral?.peripheralId === peripheralId)?.machineId;
  }

  return {
    store,
    listPairings: registry.listPairings,
    connectMachine(peripheral, machineId) {
      const machine = findMachine(machineId ?? (peripheral && findPairedMachineId(peripheral)));
      store.setState({ ...DISCONNECTED_STATE, status: 'connecting', peripheral, machine });
      const dataSource = machine?.dataSource ?? getDataSource(store.getState());
      source.openSource(peripheral?.peripheralId ?? null, dataSource === 'roller');
    },
    disconnectMachine() {
      source.closeSource();
      store.setState(DISCONNECTED_STATE);
    },
    saveMachineSettings: settings =>
      saveMachine(store.getState().machine?.id ?? generateId(), settings),
    watchMeasurements: measurementEmitter.addListener,
    watchTicks: tickEmitter.addListener,
  };
}
