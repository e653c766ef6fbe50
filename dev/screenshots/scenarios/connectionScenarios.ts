import type { Lot } from '../../../src/domain/records';
import type { PermissionState } from '../../../src/platform/permissionClient';
import { SCAN_DURATION_MS } from '../../../src/receiver/receiverScanner';
import type { RequiredPermission } from '../../../src/recording/accessMonitor';
import { ASPHALT_LOT_OVERRIDES, seedLot } from '../../fixtures/recordFixtures';
import type { Scenario, ScenarioContext } from '../scenario';

function openConnection(
  { app, openRoute }: ScenarioContext,
  overrides: Partial<Lot> = {},
): Promise<void> {
  const lot = seedLot(app.storage, { ...ASPHALT_LOT_OVERRIDES, name: 'Km 2+400', ...overrides });
  return openRoute('MachineConnection', { lotId: lot.id });
}

async function connectMachine(
  context: ScenarioContext,
  name: string,
  overrides?: Partial<Lot>,
): Promise<void> {
  await openConnection(context, overrides);
  await context.pressControl(name);
  await context.advanceTime(2000);
}

function createPermissionScenario(name: RequiredPermission, state: PermissionState): Scenario {
  return {
    name: `machine-connection-${name}-${state.toLowerCase()}`,
    prepareState(context) {
      context.app.services.permissionClient.states[name] = state;
      return openConnection(context);
    },
  };
}

export const connectionScenarios: Scenario[] = [
  { name: 'machine-connection-scanning', prepareState: openConnection },
  {
    name: 'machine-connection-connected',
    prepareState: context => connectMachine(context, 'Tandem 1'),
  },
  {
    name: 'machine-connection-connecting',
    prepareState(context) {
      context.app.simulator.controls.isSending = false;
      return connectMachine(context, 'Tandem 1');
    },
  },
  {
    name: 'machine-connection-empty',
    async prepareState(context) {
      context.app.services.bluetoothClient.isAdvertisingEnabled = false;
      await openConnection(context);
      await context.advanceTime(SCAN_DURATION_MS);
    },
  },
  {
    name: 'machine-connection-bluetooth-off',
    prepareState(context) {
      context.app.services.bluetoothClient.setRadioState('off');
      return openConnection(context);
    },
  },
  createPermissionScenario('bluetooth', 'denied'),
  createPermissionScenario('bluetooth', 'blocked'),
  createPermissionScenario('location', 'denied'),
  createPermissionScenario('location', 'approximate'),
  {
    name: 'machine-connection-gnss-receiver',
    async prepareState(context) {
      await connectMachine(context, 'GNSS receiver');
      await context.pressControl('Enter machine data');
      await context.typeText('Machine name', 'Hired roller');
      await context.pressControl('Save');
    },
  },
  {
    name: 'machine-connection-unit-mismatch',
    prepareState: context => connectMachine(context, 'Tandem 1', { stiffnessUnit: 'MN/m²' }),
  },
  {
    name: 'machine-connection-other-machine',
    async prepareState(context) {
      await connectMachine(context, 'Tandem 1');
      for (const name of ['Continue', 'Start', 'Pause', 'Roller connection', 'Compactor 1']) {
        await context.pressControl(name);
        await context.advanceTime(1000);
      }
    },
  },
  {
    name: 'machine-settings-phone',
    async prepareState(context) {
      await openConnection(context);
      await context.pressControl('Use this device’s GPS');
    },
  },
  {
    name: 'machine-settings-roller',
    async prepareState(context) {
      await connectMachine(context, 'Tandem 1');
      await context.pressControl('Machine data');
    },
  },
];
