import { BleManager, ScanMode, State } from 'react-native-ble-plx';
import type { BluetoothClient, RadioState } from '../bluetoothClient';
import { openUartLink, UART_SERVICE_UUID } from './uartLink';

const RADIO_STATES: Record<State, RadioState> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

/** Without duplicates, iOS reports the signal strength of a peripheral only once. */
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

export function createNativeBluetoothClient(): BluetoothClient {
  let manager: BleManager | null = null;
  let activeScanId = 0;

  /** The constructor shows the iOS permission prompt, so it must not run at launch. */
  function getManager(): BleManager {
    return (manager ??= new BleManager());
  }

  function stopScan(): void {
    getManager()
      .stopDeviceScan()
      .catch(() => undefined);
  }

  return {
    watchRadioState(listener) {
      const subscription = getManager().onStateChange(state => listener(RADIO_STATES[state]), true);
      return () => subscription.remove();
    },
    startScan(onAdvertisement, onError) {
      const scanId = ++activeScanId;
      // The library supports one scan, and never removes the listener of a replaced one.
      stopScan();
      getManager()
        .startDeviceScan([UART_SERVICE_UUID], SCAN_OPTIONS, (error, device) => {
          if (error) {
            onError(error);
          } else if (device) {
            // `name` comes from the system's cache and can be outdated.
            const name = device.localName ?? device.name;
            onAdvertisement({ peripheralId: device.id, name, rssiDbm: device.rssi });
          }
        })
        .catch(onError);
      return () => {
        if (scanId === activeScanId) {
          stopScan();
        }
      };
    },
    openLink: (peripheralId, listener) => openUartLink(getManager(), peripheralId, listener),
  };
}
