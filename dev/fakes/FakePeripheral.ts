import type {
  Advertisement,
  BluetoothLink,
  LinkListener,
} from '../../src/platform/bluetoothClient';

/** The payload of a notification at the MTU of 185 bytes that iOS negotiates. */
const NOTIFICATION_BYTE_COUNT = 182;

/** A Bluetooth device with the Nordic UART Service. It accepts one link at a time. */
export class FakePeripheral {
  /** With `ignore`, a connection attempt and its `closeLink` promise never settle. */
  connectionResponse: 'accept' | 'refuse' | 'ignore' = 'accept';
  /** Bytes past this limit are discarded, as on Android after a refused MTU request. */
  maxDeliveredByteCount = NOTIFICATION_BYTE_COUNT;
  connectionAttemptCount = 0;
  /** Links and attempts that neither side has closed. */
  private readonly unclosedListeners = new Set<LinkListener>();
  private connectedListener: LinkListener | null = null;

  constructor(readonly advertisement: Advertisement) {}

  isConnected(): boolean {
    return this.connectedListener !== null;
  }

  getUnclosedLinkCount(): number {
    return this.unclosedListeners.size;
  }

  openLink(listener: LinkListener, isRadioOn: boolean): BluetoothLink {
    const response = isRadioOn ? this.connectionResponse : 'refuse';
    this.connectionAttemptCount++;
    this.unclosedListeners.add(listener);
    if (response !== 'ignore') {
      Promise.resolve().then(() => this.settleAttempt(listener, response === 'accept'));
    }
    return {
      closeLink: () => {
        this.removeListener(listener);
        return response === 'ignore' ? new Promise(() => {}) : Promise.resolve();
      },
    };
  }

  /** Splits `bytes` into notifications. Without a link the bytes are discarded. */
  sendBytes(bytes: Uint8Array): void {
    for (let offset = 0; offset < bytes.length; offset += NOTIFICATION_BYTE_COUNT) {
      this.connectedListener?.onData(bytes.subarray(offset, offset + this.maxDeliveredByteCount));
    }
  }

  dropLink(): void {
    const listener = this.connectedListener;
    if (listener !== null) {
      this.removeListener(listener);
      listener.onClose();
    }
  }

  private settleAttempt(listener: LinkListener, isAccepted: boolean): void {
    if (!this.unclosedListeners.has(listener)) {
      return;
    }
    if (isAccepted) {
      this.connectedListener = listener;
      listener.onOpen();
    } else {
      this.removeListener(listener);
      listener.onClose();
    }
  }

  private removeListener(listener: LinkListener): void {
    this.unclosedListeners.delete(listener);
    if (this.connectedListener === listener) {
      this.connectedListener = null;
    }
  }
}
