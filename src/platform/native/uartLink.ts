import { type BleManager, State, type Subscription } from 'react-native-ble-plx';
import { toByteArray } from 'react-native-quick-base64';
import type { BluetoothLink, LinkListener } from '../bluetoothClient';

export const UART_SERVICE_UUID = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';
const UART_NOTIFY_UUID = '6e400003-b5a3-f393-e0a9-e50e24dcca9e';
const CONNECTION_TIMEOUT_MS = 15_000;
const MAX_MTU = 517;

/** iOS rejects every operation until a new manager has received its first state. */
function waitForRadioState(manager: BleManager): Promise<void> {
  return new Promise(resolve => {
    const subscription = manager.onStateChange(state => {
      if (state !== State.Unknown) {
        subscription.remove();
        resolve();
      }
    }, true);
  });
}

export function openUartLink(
  manager: BleManager,
  peripheralId: string,
  listener: LinkListener,
): BluetoothLink {
  const subscriptions: Subscription[] = [];
  let isClosed = false;

  async function disconnectPeripheral(): Promise<void> {
    // The call rejects when the peripheral is already disconnected.
    await manager.cancelDeviceConnection(peripheralId).catch(() => undefined);
  }

  async function closeLink(): Promise<void> {
    if (!isClosed) {
      isClosed = true;
      subscriptions.forEach(subscription => subscription.remove());
      await disconnectPeripheral();
    }
  }

  function handleFailure(): void {
    if (!isClosed) {
      closeLink();
      listener.onClose();
    }
  }

  function subscribeToEvents(): void {
    subscriptions.push(
      // An earlier subscription would receive the disconnection event of the previous link.
      manager.onDeviceDisconnected(peripheralId, handleFailure),
      manager.monitorCharacteristicForDevice(
        peripheralId,
        UART_SERVICE_UUID,
        UART_NOTIFY_UUID,
        (error, characteristic) => {
          if (error) {
            handleFailure();
          } else if (!isClosed && characteristic?.value) {
            listener.onData(toByteArray(characteristic.value));
          }
        },
      ),
    );
  }

  async function connectPeripheral(): Promise<void> {
    await manager.connectToDevice(peripheralId, { timeout: CONNECTION_TIMEOUT_MS });
    // Android starts the attempt asynchronously, so an early cancellation has no effect on it.
    if (isClosed) {
      await disconnectPeripheral();
    }
  }

  async function runOpeningSteps(): Promise<void> {
    const steps: (() => unknown)[] = [
      () => waitForRadioState(manager),
      connectPeripheral,
      // As a connection option, a refused MTU would fail the connection.
      () => manager.requestMTUForDevice(peripheralId, MAX_MTU).catch(() => undefined),
      () => manager.discoverAllServicesAndCharacteristicsForDevice(peripheralId),
      subscribeToEvents,
      () => listener.onOpen(),
    ];
    for (const runStep of steps) {
      if (isClosed) {
        return;
      }
      await runStep();
    }
  }

  runOpeningSteps().catch(handleFailure);
  return { closeLink };
}
