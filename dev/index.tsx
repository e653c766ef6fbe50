import { EMULATOR_HOST, GOOGLE_MAPS_API_KEY } from '@env';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { createPhonePersistence } from '../src/networking/auth/phonePersistence';
import { createNativeServices } from '../src/platform/native/nativeServices';
import type { Services } from '../src/services';
import { createEmulatorBackend } from './backend/emulatorBackend';
import { attachSimulator } from './controls/attachSimulator';
import { DevShell } from './controls/DevShell';
import type { DevToggle } from './controls/devToggles';
import { FakeBluetoothClient } from './fakes/FakeBluetoothClient';
import { addSimulatedPeripherals } from './simulator/combinedBluetoothClient';
import { SiteSimulator } from './simulator/SiteSimulator';

const platform = createNativeServices({ hasMapsKey: Boolean(GOOGLE_MAPS_API_KEY) });
const simulatedClient = new FakeBluetoothClient();
const simulator = new SiteSimulator({ clock: platform.clock, bluetoothClient: simulatedClient });
let isOffline = false;

const services: Services = {
  ...platform,
  bluetoothClient: addSimulatedPeripherals(platform.bluetoothClient, simulatedClient),
  backend: createEmulatorBackend({
    platform,
    host: EMULATOR_HOST || undefined,
    persistence: createPhonePersistence(platform.openKeyValueStore),
    isOnline: () => !isOffline,
  }),
};

const offlineToggle: DevToggle = {
  label: 'Offline',
  isOn: () => isOffline,
  setOn(isOn) {
    isOffline = isOn;
  },
};

function Root(): ReactElement {
  return <DevShell services={services} simulator={simulator} toggles={[offlineToggle]} />;
}

attachSimulator(services, simulator);
AppRegistry.registerComponent(appName, () => Root);
