import { DEFAULT_COLOR_THRESHOLDS } from '../../src/domain/settings';
import { createI18n } from '../../src/i18n/createI18n';
import { createNotificationFormatter } from '../../src/recording/notificationFormatter';
import {
  createRecordingServices,
  type RecordingServices,
} from '../../src/recording/recordingServices';
import { createAccountStorage, type AccountStorage } from '../../src/storage/accountStorage';
import { FakeBluetoothClient } from './FakeBluetoothClient';
import { FakeClock } from './FakeClock';
import { FakeDevice } from './FakeDevice';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeForegroundService } from './FakeForegroundService';
import { createFakeStoreOpener } from './FakeKeyValueStore';
import { FakeLocationClient } from './FakeLocationClient';
import { FakePermissionClient } from './FakePermissionClient';

const USER_ID = 'local-user';

/** The production storage and recording services on fake hardware. It runs without React Native. */
export class FakeRecordingPhone {
  readonly bluetoothClient = new FakeBluetoothClient();
  readonly locationClient = new FakeLocationClient();
  readonly permissionClient = new FakePermissionClient();
  readonly foregroundService = new FakeForegroundService();
  readonly device = new FakeDevice();
  readonly storage: AccountStorage;
  readonly services: RecordingServices;

  constructor(
    readonly clock = new FakeClock(),
    readonly fileSystem = new FakeFileSystem(),
    readonly openKeyValueStore = createFakeStoreOpener(),
  ) {
    this.storage = createAccountStorage(this, USER_ID);
    this.services = createRecordingServices({
      platform: this,
      storage: this.storage,
      getColorThresholds: () => DEFAULT_COLOR_THRESHOLDS,
      formatNotification: createNotificationFormatter(createI18n('en')),
    });
  }
}
