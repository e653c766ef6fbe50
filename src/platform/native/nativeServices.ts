import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import type { PlatformServices } from '../platformServices';
import { systemClock } from '../systemClock';
import { createAndroidForegroundService } from './androidForegroundService';
import { createIosForegroundService } from './iosForegroundService';
import { createNativeBluetoothClient } from './nativeBluetoothClient';
import { nativeDevice } from './nativeDevice';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { createNativeFileSystem } from './nativeFileSystem';
import { NativeGoogleMap } from './NativeGoogleMap';
import { NativeHtmlView } from './NativeHtmlView';
import { openNativeKeyValueStore } from './nativeKeyValueStore';
import { createNativeLocationClient } from './nativeLocationClient';
import { createNativePdfPrinter } from './nativePdfPrinter';
import { nativePermissionClient } from './nativePermissionClient';
import { createNativeShareSheet } from './nativeShareSheet';
import { nativeViewCapturer } from './nativeViewCapturer';

/** Call it once, at the top level of an entry point: it registers Notifee's headless tasks. */
export function createNativeServices({ hasMapsKey }: { hasMapsKey: boolean }): PlatformServices {
  // Notifee requires a handler, although a press only opens the app.
  notifee.onBackgroundEvent(() => Promise.resolve());
  return {
    clock: systemClock,
    openKeyValueStore: openNativeKeyValueStore,
    fileSystem: createNativeFileSystem(),
    bluetoothClient: createNativeBluetoothClient(),
    locationClient: createNativeLocationClient(systemClock),
    permissionClient: nativePermissionClient,
    foregroundService:
      Platform.OS === 'android' ? createAndroidForegroundService() : createIosForegroundService(),
    device: nativeDevice,
    pdfPrinter: createNativePdfPrinter(systemClock),
    viewCapturer: nativeViewCapturer,
    shareSheet: createNativeShareSheet(),
    documentPicker: nativeDocumentPicker,
    HtmlView: NativeHtmlView,
    GoogleMap: hasMapsKey ? NativeGoogleMap : null,
  };
}
