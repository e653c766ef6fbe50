import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Advertisement, BluetoothClient } from '../platform/bluetoothClient';
import type { Clock } from '../platform/clock';

// Android silently delivers no results for the sixth scan that starts within 30 s.
const MAX_SCAN_START_COUNT = 5;
const THROTTLE_WINDOW_MS = 31_000;

export const SCAN_DURATION_MS = 20_000;
/** Receivers advertise several times a second, each time with another RSSI. */
const MIN_RSSI_CHANGE_DB = 5;

interface ScanState {
  status: 'idle' | 'scanning' | 'finished' | 'failed';
  /** In order of discovery, so that a row does not move before the user taps it. */
  advertisements: readonly Advertisement[];
}

export interface ReceiverScanner {
  store: StoreApi<ScanState>;
  /** Clears the results. The start is delayed when it would exceed the limit of Android. */
  startScan(): void;
  stopScan(): void;
}

/** Returns the same array when the advertisement changes nothing that the user sees. */
function mergeAdvertisement(
  advertisements: readonly Advertisement[],
  received: Advertisement,
): readonly Advertisement[] {
  const known = advertisements.find(({ peripheralId }) => peripheralId === received.peripheralId);
  if (known === undefined) {
    return [...advertisements, received];
  }
  // The name arrives in the scan response, which not every event includes.
  const name = received.name ?? known.name;
  const rssiDbm = received.rssiDbm ?? known.rssiDbm;
  const rssiChangeDb = Math.abs((rssiDbm ?? 0) - (known.rssiDbm ?? 0));
  if (name === known.name && rssiChangeDb < MIN_RSSI_CHANGE_DB) {
    return advertisements;
  }
  return advertisements.map(entry => (entry === known ? { ...known, name, rssiDbm } : entry));
}

export function createReceiverScanner(
  bluetoothClient: BluetoothClient,
  clock: Clock,
): ReceiverScanner {
  const store = createStore<ScanState>(() => ({ status: 'idle', advertisements: [] }));
  const cleanupCallbacks: (() => void)[] = [];
  let recentStartTimesMs: number[] = [];

  function endScan(status: ScanState['status']): void {
    cleanupCallbacks.splice(0).forEach(runCleanup => runCleanup());
    store.setState({ status });
  }

  function addAdvertisement(received: Advertisement): void {
    store.setState(state => {
      const advertisements = mergeAdvertisement(state.advertisements, received);
      return advertisements === state.advertisements ? state : { advertisements };
    });
  }

  function startRadioScan(): void {
    recentStartTimesMs = [...recentStartTimesMs, clock.getMonotonicMs()].slice(
      -MAX_SCAN_START_COUNT,
    );
    cleanupCallbacks.push(clock.startTimeout(() => endScan('finished'), SCAN_DURATION_MS));
    cleanupCallbacks.push(bluetoothClient.startScan(addAdvertisement, () => endScan('failed')));
  }

  function getThrottleDelayMs(): number {
    return recentStartTimesMs.length < MAX_SCAN_START_COUNT
      ? 0
      : recentStartTimesMs[0] + THROTTLE_WINDOW_MS - clock.getMonotonicMs();
  }

  return {
    store,
    startScan() {
      endScan('idle');
      store.setState({ status: 'scanning', advertisements: [] });
      const delayMs = getThrottleDelayMs();
      if (delayMs > 0) {
        cleanupCallbacks.push(clock.startTimeout(startRadioScan, delayMs));
      } else {
        startRadioScan();
      }
    },
    stopScan: () => endScan('idle'),
  };
}
