import { browserLocalPersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import type { PermissionName } from '../../src/platform/permissionClient';
import { systemClock } from '../../src/platform/systemClock';
import type { Services } from '../../src/services';
import { createEmulatorBackend } from '../backend/emulatorBackend';
import { attachSimulator } from '../controls/attachSimulator';
import { DevShell } from '../controls/DevShell';
import type { DevToggle } from '../controls/devToggles';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { SiteSimulator } from '../simulator/SiteSimulator';
import {
  browserDocumentPicker,
  createBrowserPdfPrinter,
  createBrowserShareSheet,
  createBrowserViewCapturer,
} from './browserDocuments';
import { BrowserHtmlView } from './BrowserHtmlView';
import { browserFileSystem, openBrowserKeyValueStore } from './browserStorage';

const fakePlatform = createFakePlatform();
const { bluetoothClient, device, locationClient, permissionClient } = fakePlatform;

const services: Services = {
  ...fakePlatform,
  clock: systemClock,
  openKeyValueStore: openBrowserKeyValueStore,
  fileSystem: browserFileSystem,
  pdfPrinter: createBrowserPdfPrinter(browserFileSystem),
  viewCapturer: createBrowserViewCapturer(browserFileSystem),
  shareSheet: createBrowserShareSheet(browserFileSystem),
  documentPicker: browserDocumentPicker,
  HtmlView: BrowserHtmlView,
  backend: createEmulatorBackend({
    platform: { clock: systemClock },
    persistence: browserLocalPersistence,
    isOnline: () => device.isOnline,
  }),
};

const simulator = new SiteSimulator({ clock: systemClock, bluetoothClient, locationClient });
attachSimulator(services, simulator);

function createPermissionToggle(label: string, name: PermissionName): DevToggle {
  return {
    label,
    isOn: () => permissionClient.states[name] === 'blocked',
    setOn(isOn) {
      permissionClient.states[name] = isOn ? 'blocked' : 'granted';
      device.setForeground(true);
    },
  };
}

const toggles: DevToggle[] = [
  { label: 'Offline', isOn: () => !device.isOnline, setOn: isOn => device.setOnline(!isOn) },
  createPermissionToggle('Deny Bluetooth', 'bluetooth'),
  createPermissionToggle('Deny location', 'location'),
];

AppRegistry.registerComponent('Rollmap', () => DevShell);
AppRegistry.runApplication('Rollmap', {
  rootTag: document.getElementById('root'),
  initialProps: { services, simulator, toggles },
});
