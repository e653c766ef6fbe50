import { screen, within } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import { ASPHALT_LOT_OVERRIDES, seedLot } from '../../dev/fixtures/recordFixtures';
import { SCAN_DURATION_MS } from '../../src/receiver/receiverScanner';
import { openMachineConnection, selectReceiver } from '../support/connectionActions';
import {
  advanceTime,
  applyChange,
  getControl,
  getRouteName,
  openRoute,
  pressControl,
  restartApp,
  typeText,
} from '../support/renderApp';

async function startCompactorRecording() {
  const context = await openMachineConnection();
  await selectReceiver('Compactor 1');
  await pressControl('Continue');
  await pressControl('Start');
  await advanceTime(2000);
  return context;
}

describe('scan', () => {
  test('lists the name, machine type and signal strength of each receiver', async () => {
    await openMachineConnection();

    expect(within(getControl('Tandem 1')).getByText('Tandem roller')).toBeOnTheScreen();
    expect(within(getControl('Tandem 1')).getByText('-52 dBm')).toBeOnTheScreen();
    expect(within(getControl('GNSS receiver')).getByText('Positions only')).toBeOnTheScreen();
  });

  test.each([
    ['No receiver found', () => advanceTime(SCAN_DURATION_MS)],
    ['The search failed', client => applyChange(() => client.failScans())],
  ])('"%s" offers another search', async (title, endScan) => {
    const app = new FakeApp();
    const { bluetoothClient } = app.services;
    bluetoothClient.isAdvertisingEnabled = false;
    await openMachineConnection({ app });
    await endScan(bluetoothClient);
    expect(screen.getByText(title)).toBeOnTheScreen();

    bluetoothClient.isAdvertisingEnabled = true;
    await pressControl('Search again');

    expect(getControl('Tandem 1')).toBeOnTheScreen();
  });

  test('ends with the location watch when the user leaves the screen', async () => {
    const { app } = await openMachineConnection();

    await pressControl('Back');

    expect(app.services.bluetoothClient.isScanning()).toBe(false);
    expect(app.services.locationClient.isWatching()).toBe(false);
  });
});

describe('roller', () => {
  test('a tap connects it and shows its test values', async () => {
    await openMachineConnection();

    await selectReceiver('Compactor 1');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(screen.getByText('Vibration')).toBeOnTheScreen();
  });

  test('Continue is disabled until it sends data', async () => {
    const { app } = await openMachineConnection();
    app.simulator.controls.isSending = false;

    await selectReceiver('Compactor 1');

    expect(getControl('Continue')).toBeDisabled();
  });

  test('a type that differs from the lot is pointed out', async () => {
    await openMachineConnection();

    await selectReceiver('Tandem 1');

    expect(screen.getByText('The lot is planned for another type of roller')).toBeOnTheScreen();
  });

  test('a compactor on a tandem lot leads to the targets that it cannot meet', async () => {
    await openMachineConnection({ lotOverrides: ASPHALT_LOT_OVERRIDES });
    await selectReceiver('Compactor 1');

    await pressControl('Edit the targets');

    expect(getRouteName()).toBe('LotForm');
  });
});

describe('automatic connection', () => {
  test('three taps record yesterday’s lot on yesterday’s roller', async () => {
    const { lot } = await startCompactorRecording();
    await pressControl('Stop');
    await pressControl('Stop recording');
    const app = await restartApp();

    await pressControl(/^Continue/);
    await advanceTime(500);
    await pressControl('Continue');
    await pressControl('Start');

    expect(app.storage.repository.listChildRecords('sessions', lot.id)).toMatchObject([
      { state: 'completed', machineId: 'SIM-C-0001' },
      { state: 'recording', machineId: 'SIM-C-0001' },
    ]);
  });

  test('four taps resume a session that a kill interrupted', async () => {
    const { lot } = await startCompactorRecording();
    const app = await restartApp();

    await pressControl('Back to the recording');
    await pressControl('Resume');
    await advanceTime(1000);
    await pressControl('Continue');
    await pressControl('Resume');

    expect(app.storage.repository.listChildRecords('sessions', lot.id)).toMatchObject([
      { state: 'recording' },
    ]);
  });

  test('a machine of another type is not connected', async () => {
    await openMachineConnection();
    await selectReceiver('Compactor 1');
    const app = await restartApp();
    let lot;
    await applyChange(() => (lot = seedLot(app.storage, ASPHALT_LOT_OVERRIDES)));

    await openRoute('MachineConnection', { lotId: lot.id });

    expect(screen.getByText('Not connected')).toBeOnTheScreen();
  });
});

describe('stiffness unit mismatch', () => {
  async function openUnitOffer() {
    const { app, lot } = await openMachineConnection({ lotOverrides: { stiffnessUnit: 'MN/m²' } });
    await selectReceiver('Compactor 1');
    await pressControl('Continue');
    await pressControl('Start');
    return () => app.storage.repository.getRecord('lots', lot.id);
  }

  test('the unit of a lot with spot tests cannot be changed', async () => {
    const { app, lot } = await openMachineConnection({ lotOverrides: { stiffnessUnit: 'MN/m²' } });
    const spotTest = {
      lotId: lot.id,
      location: lot.boundary[0],
      referenceValue: 80,
      rollerValue: 90,
      sessionIds: [],
    };
    await applyChange(() => app.storage.repository.createRecord('spotTests', spotTest));
    await selectReceiver('Compactor 1');

    await pressControl('Continue');
    await pressControl('Start');

    expect(screen.getByText(/calibrated in MN\/m²/)).toBeOnTheScreen();
    expect(screen.queryByText('Change to CMV')).toBeNull();
  });

  test('the user corrects the target', async () => {
    const getLot = await openUnitOffer();

    await typeText('Minimum stiffness', '38');
    await pressControl('Change to CMV');

    expect(getLot()).toMatchObject({ stiffnessUnit: 'CMV', targetStiffness: 38 });
    expect(getControl('Pause')).toBeOnTheScreen();
  });

  test('the old target value is not carried over to the new unit', async () => {
    const getLot = await openUnitOffer();

    await pressControl('Change to CMV');

    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
    expect(getLot().stiffnessUnit).toBe('MN/m²');
  });

  test('the user keeps the target and records without stiffness', async () => {
    const getLot = await openUnitOffer();

    await pressControl('Record without stiffness');

    expect(getLot()).toMatchObject({ stiffnessUnit: 'MN/m²', targetStiffness: 45 });
    expect(getControl('Pause')).toBeOnTheScreen();
  });
});
