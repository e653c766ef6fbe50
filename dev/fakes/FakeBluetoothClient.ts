import type {
  Advertisement,
  BluetoothClient,
  BluetoothLink,
  LinkListener,
  RadioState,
} from '../../src/platform/bluetoothClient';
import { createEmitter, type Unsubscribe } from '../../src/platform/subscription';
import { FakePeripheral } from './FakePeripheral';

interface ScanListener {
  onAdvertisement(advertisement: Advertisement): void;
  onError(error: Error): void;
}

export class FakeBluetoothClient implements BluetoothClient {
  scanStartCount = 0;
  /** When false, a scan does not find the peripherals that were added before it. */
  isAdvertisingEnabled = true;
  private radioState: RadioState = 'on';
  private readonly radioStateEmitter = createEmitter<RadioState>();
  private readonly peripheralsById = new Map<string, FakePeripheral>();
  private readonly scanListeners = new Set<ScanListener>();

  watchRadioState(listener: (state: RadioState) => void): Unsubscribe {
    listener(this.radioState);
    return this.radioStateEmitter.addListener(listener);
  }

  startScan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: Error) => void,
  ): Unsubscribe {
    const listener = { onAdvertisement, onError };
    this.scanStartCount++;
    this.scanListeners.add(listener);
    if (this.radioState === 'on' && this.isAdvertisingEnabled) {
      this.peripheralsById.forEach(peripheral => onAdvertisement(peripheral.advertisement));
    }
    return () => {
      this.scanListeners.delete(listener);
    };
  }

  openLink(peripheralId: string, listener: LinkListener): BluetoothLink {
    const peripheral = this.peripheralsById.get(peripheralId);
    if (peripheral === undefined) {
      throw new Error(`no fake peripheral has peripheralId ${peripheralId}`);
    }
    return peripheral.openLink(listener, this.radioState === 'on');
  }

  addPeripheral(advertisement: Advertisement): FakePeripheral {
    const peripheral = new FakePeripheral(advertisement);
    this.peripheralsById.set(advertisement.peripheralId, peripheral);
    this.scanListeners.forEach(listener => listener.onAdvertisement(advertisement));
    return peripheral;
  }

  hasPeripheral(peripheralId: string): boolean {
    return this.peripheralsById.has(peripheralId);
  }

  isScanning(): boolean {
    return this.scanListeners.size > 0;
  }

  failScans(): void {
    this.scanListeners.forEach(listener => listener.onError(new Error('the scan failed')));
  }

  setRadioState(state: RadioState): void {
    this.radioState = state;
    if (state !== 'on') {
      this.peripheralsById.forEach(peripheral => peripheral.dropLink());
    }
    this.radioStateEmitter.emitEvent(state);
  }
}
