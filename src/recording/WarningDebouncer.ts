import type { CabWarning } from './types';

export class WarningDebouncer {
  private onsetTimesMs = new Map<CabWarning, number>();

  /** Returns the `conditions` that have held in every call for at least `delayMs`. */
  filterConditions(conditions: CabWarning[], timestampMs: number, delayMs: number): CabWarning[] {
    const onsets = conditions.map(
      warning => [warning, this.onsetTimesMs.get(warning) ?? timestampMs] as const,
    );
    this.onsetTimesMs = new Map(onsets);
    return onsets
      .filter(([, onsetMs]) => timestampMs - onsetMs >= delayMs)
      .map(([warning]) => warning);
  }

  clearConditions(): void {
    this.onsetTimesMs.clear();
  }
}
