import type { PlatformServices } from '../platform/platformServices';
import type { Unsubscribe } from '../platform/subscription';
import { MeasurementDecoder, type DecoderListener } from './MeasurementDecoder';
import { ReceiverLink } from './ReceiverLink';

const TICK_INTERVAL_MS = 250;
/** A roller sends its identity once a second. */
export const IDENTITY_TIMEOUT_MS = 2500;

export type SourceStatus = 'disconnected' | 'connecting' | 'connected' | 'reconnecting';

export type SourcePlatform = Pick<
  PlatformServices,
  'bluetoothClient' | 'clock' | 'device' | 'locationClient'
>;

interface SourceListener extends Omit<DecoderListener, 'onValidData'> {
  onStatusChange(status: SourceStatus): void;
  /** Called on each timer tick and platform event, to evaluate timeouts. */
  onTick(): void;
}

interface MeasurementSource {
  /**
   * Replaces the current source. A null `peripheralId` selects the location of the phone alone.
   * With `expectsIdentity` the status stays `connecting` until the identity arrives or times out,
   * so that no session starts with outdated machine settings.
   */
  openSource(peripheralId: string | null, expectsIdentity: boolean): void;
  closeSource(): void;
}

export function createMeasurementSource(
  { bluetoothClient, clock, device, locationClient }: SourcePlatform,
  listener: SourceListener,
): MeasurementSource {
  const link = new ReceiverLink(bluetoothClient, clock, {
    onBytes(bytes) {
      decoder.addBytes(bytes);
      checkTimeouts();
    },
    onLinkLost() {
      decoder.endStream();
      setStatus('reconnecting');
    },
  });
  let decoder = createDecoder(false);
  let status: SourceStatus = 'disconnected';
  let eventSubscriptions: Unsubscribe[] = [];
  let stopRadioWatch: Unsubscribe | null = null;

  function createDecoder(expectsIdentity: boolean): MeasurementDecoder {
    let identityDeadlineMs: number | null = null;
    return new MeasurementDecoder(clock, {
      onMeasurement: listener.onMeasurement,
      onValidData() {
        const nowMs = clock.getMonotonicMs();
        identityDeadlineMs ??= expectsIdentity ? nowMs + IDENTITY_TIMEOUT_MS : nowMs;
        link.confirmValidData();
        if (status === 'reconnecting' || nowMs >= identityDeadlineMs) {
          setStatus('connected');
        }
      },
      onIdentity(identity) {
        listener.onIdentity(identity);
        setStatus('connected');
      },
    });
  }

  function setStatus(nextStatus: SourceStatus): void {
    if (nextStatus !== status) {
      status = nextStatus;
      listener.onStatusChange(status);
    }
  }

  function checkTimeouts(): void {
    decoder.checkTimeouts();
    link.checkDeadline();
    listener.onTick();
  }

  /** The location watch runs with every source, because it keeps iOS from suspending the app. */
  function subscribeToEvents(): Unsubscribe[] {
    return [
      clock.startInterval(checkTimeouts, TICK_INTERVAL_MS),
      device.watchForeground(checkTimeouts),
      locationClient.watchLocation(fix => {
        checkTimeouts();
        if (status === 'connected') {
          decoder.addPhoneFix(fix);
        }
      }, checkTimeouts),
    ];
  }

  function connectPeripheral(peripheralId: string): void {
    link.connectPeripheral(peripheralId);
    stopRadioWatch = bluetoothClient.watchRadioState(radioState => {
      if (radioState === 'on') {
        link.retryAttempt();
      }
    });
  }

  function disconnectPeripheral(): void {
    link.disconnectPeripheral();
    stopRadioWatch?.();
    stopRadioWatch = null;
  }

  return {
    openSource(peripheralId, expectsIdentity) {
      disconnectPeripheral();
      decoder = createDecoder(expectsIdentity);
      setStatus('connecting');
      if (eventSubscriptions.length === 0) {
        eventSubscriptions = subscribeToEvents();
      }
      if (peripheralId === null) {
        setStatus('connected');
      } else {
        connectPeripheral(peripheralId);
      }
    },
    closeSource() {
      disconnectPeripheral();
      eventSubscriptions.splice(0).forEach(unsubscribe => unsubscribe());
      setStatus('disconnected');
    },
  };
}
