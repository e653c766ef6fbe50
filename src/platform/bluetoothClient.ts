import type { Unsubscribe } from './subscription';

export type RadioState = 'unknown' | 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface Advertisement {
  /** A MAC address on Android, a per-phone UUID on iOS. Valid on this phone only. */
  peripheralId: string;
  name: string | null;
  rssiDbm: number | null;
}

export interface LinkListener {
  /** Connected, discovered and subscribed. */
  onOpen(): void;
  /** One notification. Sentences span notifications freely. */
  onData(bytes: Uint8Array): void;
  /** The attempt failed or the link ended. Called at most once, and never after `closeLink`. */
  onClose(): void;
}

export interface BluetoothLink {
  /** Cancels a pending attempt or disconnects. Never rejects, but may never settle. */
  closeLink(): Promise<void>;
}

/** Client of the Nordic UART Service. The first call can show the iOS permission prompt. */
export interface BluetoothClient {
  /** Reports the current state, then each change. */
  watchRadioState(listener: (state: RadioState) => void): Unsubscribe;
  startScan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  /** Connects by id without scanning. Close the previous link first. */
  openLink(peripheralId: string, listener: LinkListener): BluetoothLink;
}
