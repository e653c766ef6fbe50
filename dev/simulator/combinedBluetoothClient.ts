import type { BluetoothClient } from '../../src/platform/bluetoothClient';
import type { FakeBluetoothClient } from '../fakes/FakeBluetoothClient';

/** Returns a client whose scan lists the peripherals of `fakeClient` beside the real ones. */
export function addSimulatedPeripherals(
  realClient: BluetoothClient,
  fakeClient: FakeBluetoothClient,
): BluetoothClient {
  // The iOS Simulator has no Bluetooth, yet must reach the simulated peripherals.
  let isRadioSupported = true;
  return {
    watchRadioState: listener =>
      realClient.watchRadioState(state => {
        isRadioSupported = state !== 'unsupported';
        listener(isRadioSupported ? state : 'on');
      }),
    startScan(onAdvertisement, onError) {
      const clients = isRadioSupported ? [fakeClient, realClient] : [fakeClient];
      const scans = clients.map(client => client.startScan(onAdvertisement, onError));
      return () => scans.forEach(stopScan => stopScan());
    },
    openLink(peripheralId, listener) {
      const client = fakeClient.hasPeripheral(peripheralId) ? fakeClient : realClient;
      return client.openLink(peripheralId, listener);
    },
  };
}
