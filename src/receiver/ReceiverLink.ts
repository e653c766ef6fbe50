import type { BluetoothClient, BluetoothLink } from '../platform/bluetoothClient';
import type { Clock } from '../platform/clock';

export const LINK_TIMEOUT_MS = 3000;
const RETRY_INTERVAL_MS = 5000;
/** The first service discovery of a peripheral can outlast the retry interval. */
const FIRST_CONNECTION_TIMEOUT_MS = 15_000;
const CLOSE_TIMEOUT_MS = 1000;

interface ReceiverLinkListener {
  onBytes(bytes: Uint8Array): void;
  /** A link that delivered valid data was closed or became silent. */
  onLinkLost(): void;
}

/**
 * `closing` awaits the end of the previous link, `opening` the first valid data, and `waiting`
 * the next attempt. Each phase except `idle` ends at its deadline at the latest.
 */
type LinkPhase = 'idle' | 'closing' | 'opening' | 'receiving' | 'waiting';

/**
 * Keeps one link to a peripheral open, with one attempt at a time and no scan. It has no timer,
 * because timers fire late while the screen is locked: the owner calls `checkDeadline` on every event.
 */
export class ReceiverLink {
  private phase: LinkPhase = 'idle';
  private deadlineMs = Infinity;
  private nextAttemptMs = 0;
  private peripheralId = '';
  private hasReceivedData = false;
  private link: BluetoothLink | null = null;
  private closePromise = Promise.resolve();

  constructor(
    private readonly bluetoothClient: BluetoothClient,
    private readonly clock: Clock,
    private readonly listener: ReceiverLinkListener,
  ) {}

  connectPeripheral(peripheralId: string): void {
    this.peripheralId = peripheralId;
    this.hasReceivedData = false;
    this.startAttempt();
  }

  disconnectPeripheral(): void {
    this.closeLink();
    this.setPhase('idle', Infinity);
  }

  /** Only valid sentences extend the deadline, so a link that truncates its data is reopened. */
  confirmValidData(): void {
    this.hasReceivedData = true;
    this.setPhase('receiving', this.clock.getMonotonicMs() + LINK_TIMEOUT_MS);
  }

  /** Skips the remainder of the retry interval. */
  retryAttempt(): void {
    if (this.phase === 'waiting') {
      this.startAttempt();
    }
  }

  checkDeadline(): void {
    const overdueMs = this.clock.getMonotonicMs() - this.deadlineMs;
    if (this.phase === 'receiving') {
      if (overdueMs > 0) {
        this.listener.onLinkLost();
        this.startAttempt();
      }
    } else if (overdueMs >= 0 && this.phase === 'closing') {
      this.openLink();
    } else if (overdueMs >= 0) {
      this.startAttempt();
    }
  }

  private setPhase(phase: LinkPhase, deadlineMs: number): void {
    this.phase = phase;
    this.deadlineMs = deadlineMs;
  }

  private startAttempt(): void {
    const nowMs = this.clock.getMonotonicMs();
    this.closeLink();
    this.nextAttemptMs = nowMs + RETRY_INTERVAL_MS;
    this.setPhase('closing', nowMs + CLOSE_TIMEOUT_MS);
    const { closePromise } = this;
    closePromise.then(() => {
      if (this.phase === 'closing' && this.closePromise === closePromise) {
        this.openLink();
      }
    });
  }

  private openLink(): void {
    const firstDeadlineMs = this.clock.getMonotonicMs() + FIRST_CONNECTION_TIMEOUT_MS;
    this.setPhase('opening', this.hasReceivedData ? this.nextAttemptMs : firstDeadlineMs);
    this.closePromise = Promise.resolve();
    this.link = this.bluetoothClient.openLink(this.peripheralId, {
      onOpen: () => {
        this.deadlineMs = Math.max(
          this.nextAttemptMs,
          this.clock.getMonotonicMs() + LINK_TIMEOUT_MS,
        );
      },
      onData: this.listener.onBytes,
      onClose: () => this.handleClose(),
    });
  }

  private handleClose(): void {
    const wasReceiving = this.phase === 'receiving';
    this.setPhase('waiting', this.nextAttemptMs);
    if (wasReceiving) {
      this.listener.onLinkLost();
    }
    this.checkDeadline();
  }

  private closeLink(): void {
    if (this.link !== null) {
      this.closePromise = this.link.closeLink();
      this.link = null;
    }
  }
}
