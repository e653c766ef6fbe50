import type { ColorThresholds } from '../domain/settings';
import type { SourcePlatform } from '../receiver/measurementSource';
import { createReceiverScanner, type ReceiverScanner } from '../receiver/receiverScanner';
import type { AccountStorage } from '../storage/accountStorage';
import { createAccessMonitor, type AccessMonitor, type AccessPlatform } from './accessMonitor';
import { createBackgroundService, type BackgroundPlatform } from './backgroundService';
import { startIdleDisconnect } from './idleDisconnect';
import { createMachineConnection, type MachineConnection } from './machineConnection';
import type { FormatNotification } from './notificationFormatter';
import { createRecorder } from './recorder';
import type { Recorder } from './types';

interface RecordingServicesOptions {
  platform: SourcePlatform & AccessPlatform & BackgroundPlatform;
  storage: AccountStorage;
  getColorThresholds(): ColorThresholds;
  formatNotification: FormatNotification;
}

/** The services of one account. They use no radio until a machine is chosen. */
export interface RecordingServices {
  accessMonitor: AccessMonitor;
  scanner: ReceiverScanner;
  connection: MachineConnection;
  recorder: Recorder;
  /** Leaves an active session paused. Resolves after its samples are written. */
  dispose(): Promise<void>;
}

export function createRecordingServices({
  platform,
  storage,
  getColorThresholds,
  formatNotification,
}: RecordingServicesOptions): RecordingServices {
  const { bluetoothClient, clock } = platform;
  const scanner = createReceiverScanner(bluetoothClient, clock);
  const connection = createMachineConnection(platform, storage);
  const backgroundService = createBackgroundService(platform, formatNotification);
  const recorder = createRecorder({
    clock,
    storage,
    connection,
    backgroundService,
    getColorThresholds,
  });
  const stopIdleDisconnect = startIdleDisconnect(platform, connection, recorder);
  return {
    accessMonitor: createAccessMonitor(platform),
    scanner,
    connection,
    recorder,
    dispose() {
      stopIdleDisconnect();
      scanner.stopScan();
      return recorder.dispose();
    },
  };
}
