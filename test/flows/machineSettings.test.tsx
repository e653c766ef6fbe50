import { screen } from '@testing-library/react-native';
import { openMachineConnection, selectReceiver } from '../support/connectionActions';
import {
  getControl,
  getRouteName,
  openRoute,
  pressControl,
  restartApp,
  typeText,
} from '../support/renderApp';

async function addPhoneMachine(options) {
  const context = await openMachineConnection(options);
  await pressControl('Use this device’s GPS');
  await typeText('Machine name', 'Hired roller');
  await pressControl('Save');
  return context;
}

test('the data entered for a GNSS receiver goes into the session', async () => {
  const { app } = await openMachineConnection();
  await selectReceiver('GNSS receiver');

  await pressControl('Enter machine data');
  await typeText('Drum width', '2,1');
  await typeText('Antenna offset', '-0.5');
  await pressControl('Save');
  await pressControl('Continue');
  await pressControl('Start');

  expect(app.storage.repository.listRecords('sessions')[0].machineSettings).toEqual({
    name: 'GNSS receiver',
    type: 'compactor',
    dataSource: 'gnssReceiver',
    drumWidthM: 2.1,
    antennaOffsetM: -0.5,
    stiffnessUnit: null,
  });
});

test('an impossible drum width is refused', async () => {
  const { app } = await openMachineConnection();
  await pressControl('Use this device’s GPS');

  await typeText('Machine name', 'Hired roller');
  await typeText('Drum width', '150');
  await pressControl('Save');

  expect(screen.getByText(/Enter a value from 0.3.m to 5.m/)).toBeOnTheScreen();
  expect(app.storage.repository.listRecords('machines')).toEqual([]);
});

test('the GPS of the phone records without the Bluetooth permission', async () => {
  const { app } = await addPhoneMachine({ permissions: { bluetooth: 'blocked' } });

  await pressControl('Continue');
  await pressControl('Start');

  expect(app.storage.repository.listRecords('sessions')).toMatchObject([
    { state: 'recording', machineSettings: { dataSource: 'phone' } },
  ]);
});

test('a machine without a receiver is selected again after a restart', async () => {
  const { lot } = await addPhoneMachine();

  await restartApp();
  await openRoute('MachineConnection', { lotId: lot.id });

  expect(getControl('Hired roller')).toBeChecked();
});

test('a machine without sensors leads to the targets that it cannot meet', async () => {
  await addPhoneMachine();

  await pressControl('Edit the targets');

  expect(getRouteName()).toBe('LotForm');
});

test('the values that a roller reports are read-only', async () => {
  await openMachineConnection();
  await selectReceiver('Compactor 1');

  await pressControl('Machine data');

  expect(screen.getByLabelText('Drum width').props).toMatchObject({
    value: '2.13',
    readOnly: true,
  });
});
