import { screen } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import { LANE_LOT_OVERRIDES, seedLayer, seedLot } from '../../dev/fixtures/recordFixtures';
import { selectReceiver } from '../support/connectionActions';
import { readTile } from '../support/liveActions';
import {
  advanceTime,
  getControl,
  getRouteName,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../support/renderApp';

/** Opens the first of two lots from the project list. */
async function openFirstLot(lotOverrides = {}) {
  const app = new FakeApp();
  const layer = seedLayer(app.storage);
  const lots = ['West half', 'East half'].map(name =>
    seedLot(app.storage, { name, ...lotOverrides }, layer),
  );
  await renderApp(app);
  await pressControl('North ring road');
  await pressControl('West half');
  return { app, lots };
}

function listSessions(app) {
  return app.storage.repository.listRecords('sessions');
}

/** Waits 1 s after each press, which exceeds the double-tap interval. */
async function pressControls(...names) {
  for (const name of names) {
    await pressControl(name);
    await advanceTime(1000);
  }
}

async function connectGnssReceiver(antennaOffset) {
  await pressControls('GNSS receiver', 'Enter machine data');
  await typeText('Antenna offset', antennaOffset);
  await pressControls('Save', 'Continue');
}

describe('changing the machine', () => {
  const SWAPPED_SESSIONS = [
    { state: 'completed', machineId: 'SIM-C-0001' },
    { state: 'recording', machineId: 'SIM-T-0001' },
  ];

  test('a wrong roller is replaced before the start', async () => {
    const { app } = await openFirstLot();
    await pressControls('Tandem 1', 'Continue');

    await pressControls('Roller connection', 'Compactor 1', 'Continue', 'Start');

    expect(listSessions(app)).toMatchObject([{ state: 'recording', machineId: 'SIM-C-0001' }]);
  });

  test('another roller continues a paused lot in a new session', async () => {
    const { app } = await openFirstLot();
    await pressControls('Compactor 1', 'Continue', 'Start', 'Pause');

    await pressControls('Roller connection', 'Tandem 1', 'Continue', 'Resume');

    expect(listSessions(app)).toMatchObject(SWAPPED_SESSIONS);
  });

  test('another roller replaces one that has stopped sending', async () => {
    const { app } = await openFirstLot();
    await pressControls('Compactor 1', 'Continue', 'Start');
    app.simulator.controls.isSending = false;
    await advanceTime(4000);

    await pressControl('Roller connection');
    await selectReceiver('Tandem 1');
    app.simulator.controls.isSending = true;
    await pressControls('Continue', 'Resume');

    expect(listSessions(app)).toMatchObject(SWAPPED_SESSIONS);
  });

  test('another roller continues on the same lane after a restart', async () => {
    await openFirstLot(LANE_LOT_OVERRIDES);
    await pressControls('Compactor 1', 'Continue', 'Start', 'Lane 3');
    const app = await restartApp();

    await pressControls('Back to the recording', 'Resume', 'Tandem 1', 'Continue', 'Resume');

    expect(listSessions(app)).toMatchObject(SWAPPED_SESSIONS);
    expect(getControl('Lane 3')).toBeChecked();
  });

  test('a training run continues on another roller', async () => {
    await openFirstLot({ isTraining: true });
    await pressControls('Compactor 1', 'Continue', 'Start', 'Start a training run', 'Pause');

    await pressControls('Roller connection', 'Tandem 1', 'Continue', 'Resume');

    expect(getControl('Feels soft here')).toBeOnTheScreen();
  });

  test('a drum width that is corrected during a pause applies from the resumption', async () => {
    const { app } = await openFirstLot();
    await connectGnssReceiver('0');
    await pressControls('Start', 'Pause', 'Roller connection', 'Machine data');

    await typeText('Drum width', '2.1');
    await pressControls('Save', 'Continue', 'Resume');

    expect(listSessions(app)).toMatchObject([
      { state: 'completed', machineSettings: { drumWidthM: 1.5 } },
      { state: 'recording', machineSettings: { drumWidthM: 2.1 } },
    ]);
  });
});

describe('a second lot', () => {
  test('connects to the same roller automatically', async () => {
    const { app, lots } = await openFirstLot();
    await pressControls('Compactor 1', 'Continue', 'Start', 'Stop', 'Stop recording', 'Back');

    await pressControls('East half', 'Continue', 'Start');

    expect(listSessions(app)).toMatchObject([
      { state: 'completed', lotId: lots[0].id },
      { state: 'recording', lotId: lots[1].id },
    ]);
  });

  test('leads to the first one while that is recording', async () => {
    const { app } = await openFirstLot();
    await pressControls('Compactor 1', 'Continue', 'Start', 'Back');

    await pressControls('East half', 'Continue', 'Open that lot', 'Stop', 'Stop recording');

    expect(listSessions(app)).toMatchObject([{ state: 'completed' }]);
  });
});

test('visiting the result and the connection adds no screen to the stack', async () => {
  await openFirstLot();
  await pressControls('Compactor 1', 'Continue', 'Start');

  await pressControls(
    /of lot done/,
    'Back to the recording',
    'Roller connection',
    'Continue',
    'Back',
  );

  expect(getRouteName()).toBe('ProjectDetail');
});

test('a declined unit change is not offered again after a pause', async () => {
  await openFirstLot({ stiffnessUnit: 'MN/m²' });
  await pressControls('Compactor 1', 'Continue', 'Start', 'Record without stiffness');

  await pressControls('Pause', 'Resume');

  expect(screen.queryByText('Record without stiffness')).toBeNull();
});

test('the driver flips the direction of a machine without gear data on an area lot', async () => {
  await openFirstLot();
  await connectGnssReceiver('1.5');

  await pressControls('Start', 'Flip the direction');

  expect(readTile('mode')).toMatch(/Reverse/);
});
