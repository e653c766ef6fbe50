import { isGap } from '../grid/SessionSweep';
import { MIN_MOVING_SPEED_KMH, type Sample } from '../sample';
import {
  addValue,
  calculateMedian,
  createValueTotals,
  type Histogram,
  type ValueTotals,
} from './valueTotals';

/** Worse accuracies are rounded up to centimetres, which bounds the size of the histogram. */
const MAX_EXACT_ACCURACY_MM = 100;

/** Sums over the samples of one session. */
export interface SampleTotals {
  sampleCount: number;
  firstSampleMs: number | null;
  lastSampleMs: number | null;
  recordingTimeMs: number;
  gapCount: number;
  gapTimeMs: number;
  sampleCountByAccuracyMm: Histogram;
  speedKmh: ValueTotals;
  frequencyHz: ValueTotals;
  amplitudeMm: ValueTotals;
  jumpPct: ValueTotals;
}

export function createSampleTotals(): SampleTotals {
  return {
    sampleCount: 0,
    firstSampleMs: null,
    lastSampleMs: null,
    recordingTimeMs: 0,
    gapCount: 0,
    gapTimeMs: 0,
    sampleCountByAccuracyMm: {},
    speedKmh: createValueTotals(),
    frequencyHz: createValueTotals(),
    amplitudeMm: createValueTotals(),
    jumpPct: createValueTotals(),
  };
}

function addInterval(totals: SampleTotals, sample: Sample, intervalMs: number): void {
  if (isGap(sample, intervalMs)) {
    totals.gapCount++;
    totals.gapTimeMs += Math.max(intervalMs, 0);
  } else {
    totals.recordingTimeMs += intervalMs;
  }
}

function addAccuracy(histogram: Histogram, accuracyM: number): void {
  const exactMm = Math.round(accuracyM * 1000);
  const accuracyMm = exactMm > MAX_EXACT_ACCURACY_MM ? Math.ceil(exactMm / 10) * 10 : exactMm;
  histogram[accuracyMm] = (histogram[accuracyMm] ?? 0) + 1;
}

export function addSampleToTotals(totals: SampleTotals, sample: Sample, isInLot: boolean): void {
  const { timestampMs, accuracyM, speedKmh } = sample;
  if (totals.lastSampleMs === null) {
    totals.firstSampleMs = timestampMs;
  } else {
    addInterval(totals, sample, timestampMs - totals.lastSampleMs);
  }
  totals.lastSampleMs = timestampMs;
  totals.sampleCount++;
  if (accuracyM !== null && sample.lat !== null) {
    addAccuracy(totals.sampleCountByAccuracyMm, accuracyM);
  }
  if (isInLot && speedKmh !== null && speedKmh >= MIN_MOVING_SPEED_KMH) {
    addValue(totals.speedKmh, speedKmh);
    if (sample.vibMode !== 'static') {
      addValue(totals.frequencyHz, sample.frequencyHz);
      addValue(totals.amplitudeMm, sample.amplitudeMm);
      addValue(totals.jumpPct, sample.jumpPct);
    }
  }
}

export function calculateMedianAccuracyM(sampleCountByAccuracyMm: Histogram): number | null {
  const medianMm = calculateMedian(sampleCountByAccuracyMm);
  return medianMm === null ? null : medianMm / 1000;
}
