import type { Measurement } from '../receiver/measurement';

/** One minute at 10 Hz. */
const GENERATION_SIZE = 600;

/** Detects epochs that a receiver sends again. Their values tell them from a step of its clock. */
export class DuplicateFilter {
  private currentKeys = new Set<string>();
  private previousKeys = new Set<string>();

  /** Returns false when an equal measurement was added recently. */
  addMeasurement({ receiverTimeMs, fix, reading }: Measurement): boolean {
    if (receiverTimeMs === null) {
      return true;
    }
    const key = [receiverTimeMs, fix?.lat, fix?.lng, reading?.gear, reading?.stiffness].join();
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
