import { hasPoorAccuracy, type Fix } from '../receiver/measurement';
import type { PositionStatus } from './types';

const FIX_TIMEOUT_MS = 10_000;
/** Keeps the status stable while the accuracy oscillates around its limit. */
const POOR_ACCURACY_DELAY_MS = 2000;

/** All times are monotonic. */
export class PositionMonitor {
  private lastFixMs: number | null = null;
  private lastAccurateFixMs = -Infinity;

  constructor(private readonly startMs: number) {}

  addFix(fix: Fix, nowMs: number): void {
    this.lastFixMs = nowMs;
    if (!hasPoorAccuracy(fix)) {
      this.lastAccurateFixMs = nowMs;
    }
  }

  getStatus(nowMs: number): PositionStatus {
    if (nowMs - (this.lastFixMs ?? this.startMs) > FIX_TIMEOUT_MS) {
      return 'lost';
    }
    if (this.lastFixMs === null) {
      return 'searching';
    }
    return this.lastFixMs - this.lastAccurateFixMs >= POOR_ACCURACY_DELAY_MS
      ? 'poorAccuracy'
      : 'good';
  }
}
