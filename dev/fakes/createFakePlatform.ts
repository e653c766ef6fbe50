import type { PlatformServices } from '../../src/platform/platformServices';
import { FakeBluetoothClient } from './FakeBluetoothClient';
import { FakeClock } from './FakeClock';
import { FakeDevice } from './FakeDevice';
import {
  createFakeViewCapturer,
  FakeDocumentPicker,
  FakeHtmlView,
  FakePdfPrinter,
  FakeShareSheet,
} from './fakeDocuments';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeForegroundService } from './FakeForegroundService';
import { createFakeStoreOpener, type FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLocationClient } from './FakeLocationClient';
import { FakePermissionClient } from './FakePermissionClient';

export interface FakePlatform extends PlatformServices {
  clock: FakeClock;
  openKeyValueStore: (storeId: string) => FakeKeyValueStore;
  fileSystem: FakeFileSystem;
  bluetoothClient: FakeBluetoothClient;
  locationClient: FakeLocationClient;
  permissionClient: FakePermissionClient;
  foregroundService: FakeForegroundService;
  device: FakeDevice;
  pdfPrinter: FakePdfPrinter;
  shareSheet: FakeShareSheet;
  documentPicker: FakeDocumentPicker;
}

export function createFakePlatform(overrides: Partial<FakePlatform> = {}): FakePlatform {
  const fileSystem = overrides.fileSystem ?? new FakeFileSystem();
  return {
    clock: new FakeClock(),
    openKeyValueStore: createFakeStoreOpener(),
    fileSystem,
    bluetoothClient: new FakeBluetoothClient(),
    locationClient: new FakeLocationClient(),
    permissionClient: new FakePermissionClient(),
    foregroundService: new FakeForegroundService(),
    device: new FakeDevice(),
    pdfPrinter: new FakePdfPrinter(fileSystem),
    viewCapturer: createFakeViewCapturer(fileSystem),
    shareSheet: new FakeShareSheet(fileSystem),
    documentPicker: new FakeDocumentPicker(),
    HtmlView: FakeHtmlView,
    GoogleMap: null,
    ...overrides,
  };
}
