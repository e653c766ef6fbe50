import type { ComponentType } from 'react';
import type { BluetoothClient } from './bluetoothClient';
import type { Clock } from './clock';
import type { Device } from './device';
import type {
  DocumentPicker,
  HtmlViewProps,
  PdfPrinter,
  ShareSheet,
  ViewCapturer,
} from './documents';
import type { FileSystem } from './fileSystem';
import type { ForegroundService } from './foregroundService';
import type { GoogleMapProps } from './googleMap';
import type { OpenKeyValueStore } from './keyValueStore';
import type { LocationClient } from './locationClient';
import type { PermissionClient } from './permissionClient';

export interface PlatformServices {
  clock: Clock;
  openKeyValueStore: OpenKeyValueStore;
  fileSystem: FileSystem;
  bluetoothClient: BluetoothClient;
  locationClient: LocationClient;
  permissionClient: PermissionClient;
  foregroundService: ForegroundService;
  device: Device;
  pdfPrinter: PdfPrinter;
  viewCapturer: ViewCapturer;
  shareSheet: ShareSheet;
  documentPicker: DocumentPicker;
  HtmlView: ComponentType<HtmlViewProps>;
  /** Null in a build without a Maps key, where mounting the native map crashes the app. */
  GoogleMap: ComponentType<GoogleMapProps> | null;
}
