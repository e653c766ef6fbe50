import type { Measurement } from '../receiver/measurement';

/** One minute at 10 Hz. */
const GENERATION_SIZE = 600;

/** Detects epochs that a receiver sends again. After a clock step only the times repeat. */
export class DuplicateFilter {
  private currentKeys = new Set<string>();
  private previousKeys = new Set<string>();

  /** Returns false when an equal measurement was added recently. */
  addMeasurement({ trigger, receiverTimeMs, fix, reading }: Measurement): boolean {
    if (receiverTimeMs === null) {
      return true;
    }
    // A resent reading can be paired with another fix than the first time.
    const values = trigger === 'fix' ? [fix?.lat, fix?.lng] : [reading?.speedKmh, reading?.tempC];
    const key = [receiverTimeMs, reading?.gear, reading?.stiffness, ...values].join();
    if (this.currentKeys.has(key) || this.previousKeys.has(key)) {
      return false;
    }
    if (this.currentKeys.size === GENERATION_SIZE) {
      this.previousKeys = this.currentKeys;
      this.currentKeys = new Set();
    }
    this.currentKeys.add(key);
    return true;
  }
}
