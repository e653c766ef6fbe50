import { FakeBluetoothClient } from '../fakes/FakeBluetoothClient';
import { addSimulatedPeripherals } from './combinedBluetoothClient';

function createClients() {
  const realClient = new FakeBluetoothClient();
  const fakeClient = new FakeBluetoothClient();
  realClient.addPeripheral({ peripheralId: 'real', name: null, rssiDbm: null });
  fakeClient.addPeripheral({ peripheralId: 'simulated', name: null, rssiDbm: null });
  return { realClient, client: addSimulatedPeripherals(realClient, fakeClient) };
}

test('a scan lists real and simulated peripherals', () => {
  const peripheralIds = [];

  createClients().client.startScan(
    ({ peripheralId }) => peripheralIds.push(peripheralId),
    jest.fn(),
  );

  expect(peripheralIds).toEqual(['simulated', 'real']);
});

test.each(['real', 'simulated'])('a link opens to the %s peripheral', async peripheralId => {
  const onOpen = jest.fn();

  createClients().client.openLink(peripheralId, { onOpen });
  await Promise.resolve();

  expect(onOpen).toHaveBeenCalled();
});

test('a device without Bluetooth reports a working radio', () => {
  const { realClient, client } = createClients();
  const listener = jest.fn();
  realClient.setRadioState('unsupported');

  client.watchRadioState(listener);

  expect(listener).toHaveBeenCalledWith('on');
});
