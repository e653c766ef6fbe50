import { screen } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import { openMachineConnection } from '../support/connectionActions';
import { applyChange, getControl, pressControl } from '../support/renderApp';

test.each([
  ['bluetooth', 'Allow Bluetooth'],
  ['location', 'Allow location'],
])('the scan starts when the user grants the %s permission', async (name, label) => {
  const { app } = await openMachineConnection({ permissions: { [name]: 'denied' } });
  expect(app.services.bluetoothClient.scanStartCount).toBe(0);

  await pressControl(label);

  expect(getControl('Compactor 1')).toBeOnTheScreen();
});

test('the radio is not used before the permission is explained and granted', async () => {
  const app = new FakeApp();
  const watchRadioState = jest.spyOn(app.services.bluetoothClient, 'watchRadioState');

  await openMachineConnection({ app, permissions: { bluetooth: 'denied' } });

  expect(watchRadioState).not.toHaveBeenCalled();
  expect(app.services.permissionClient.requestedPermissions).toEqual([]);
});

test('a permission that only the request reports as blocked is no longer offered', async () => {
  const { app } = await openMachineConnection({ permissions: { bluetooth: 'denied' } });
  jest.spyOn(app.services.permissionClient, 'requestPermission').mockResolvedValue('blocked');

  await pressControl('Allow Bluetooth');
  await applyChange(() => app.services.device.setForeground(true));

  expect(screen.queryByText('Allow Bluetooth')).toBeNull();
});

test.each([
  ['blocked', 'Location permission needed', 'Open settings', 'app'],
  ['approximate', 'Precise location needed', 'Open settings', 'app'],
  ['servicesOff', 'Location services are off', 'Turn on location', 'location'],
])('the location state %s leads to the settings', async (location, title, label, settingsPage) => {
  const { app } = await openMachineConnection({ permissions: { location } });
  expect(screen.getByText(title)).toBeOnTheScreen();

  await pressControl(label);

  expect(app.services.permissionClient.openedSettingsPages).toEqual([settingsPage]);
});

test('location services that only the location watch reports as off are explained', async () => {
  const app = new FakeApp();
  app.services.locationClient.setFailure('servicesOff');

  await openMachineConnection({ app });

  expect(screen.getByText('Location services are off')).toBeOnTheScreen();
});

test('permissions are checked again on the return from the settings', async () => {
  const { app } = await openMachineConnection({ permissions: { bluetooth: 'blocked' } });
  await applyChange(() => app.services.device.setForeground(false));

  app.services.permissionClient.states.bluetooth = 'granted';
  await applyChange(() => app.services.device.setForeground(true));

  expect(getControl('Compactor 1')).toBeOnTheScreen();
});

test.each([
  ['off', 'Bluetooth is off'],
  ['unauthorized', 'Bluetooth permission needed'],
  ['unsupported', 'This device has no Bluetooth LE'],
])(
  'the radio state %s is explained, and the GPS of the phone stays available',
  async (radioState, title) => {
    const { app } = await openMachineConnection();

    await applyChange(() => app.services.bluetoothClient.setRadioState(radioState));

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(getControl('Use this device’s GPS')).toBeEnabled();
  },
);

test('the scan starts when Bluetooth is turned on', async () => {
  const app = new FakeApp();
  app.services.bluetoothClient.setRadioState('off');
  await openMachineConnection({ app });

  await applyChange(() => app.services.bluetoothClient.setRadioState('on'));

  expect(getControl('Tandem 1')).toBeOnTheScreen();
});
