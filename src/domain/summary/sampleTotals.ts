import { isGap, type SampleRun } from '../sampleRun';
import { decodeMode, type SampleColumn } from '../sampleTable';
import type { SampleRange } from './readingRanges';
import {
  calculateMedian,
  calculateValueTotals,
  createValueTotals,
  mergeValueTotals,
  type Histogram,
  type ValueTotals,
} from './valueTotals';

/** Worse accuracies are rounded up to centimetres, which bounds the size of the histogram. */
const MAX_EXACT_ACCURACY_MM = 100;

const READING_FIELDS = ['speedKmh', 'frequencyHz', 'amplitudeMm', 'jumpPct'] as const;
const STATIC_FIELDS = ['speedKmh'] as const;

export type ReadingField = (typeof READING_FIELDS)[number];

/** Sums over the samples of one session. */
export interface SampleTotals {
  sampleCount: number;
  firstSampleMs: number | null;
  lastSampleMs: number | null;
  recordingTimeMs: number;
  gapCount: number;
  gapTimeMs: number;
  sampleCountByAccuracyMm: Histogram;
  /** Of the moving samples inside the lot. */
  codeTotals: Record<ReadingField, ValueTotals>;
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
    codeTotals: {
      speedKmh: createValueTotals(),
      frequencyHz: createValueTotals(),
      amplitudeMm: createValueTotals(),
      jumpPct: createValueTotals(),
    },
  };
}

function addIntervals(totals: SampleTotals, run: SampleRun): void {
  const startMs = run.timestampsMs[0];
  const endMs = run.timestampsMs[run.sampleCount - 1];
  if (totals.lastSampleMs === null) {
    totals.firstSampleMs = startMs;
  } else if (isGap(run.flags[0], startMs - totals.lastSampleMs)) {
    totals.gapCount++;
    totals.gapTimeMs += Math.max(startMs - totals.lastSampleMs, 0);
  } else {
    totals.recordingTimeMs += startMs - totals.lastSampleMs;
  }
  totals.recordingTimeMs += endMs - startMs;
  totals.lastSampleMs = endMs;
}

function addAccuracies(histogram: Histogram, { sampleCount, codes }: SampleRun): void {
  const { lat, accuracyM: accuraciesMm } = codes;
  for (let index = 0; index < sampleCount; index++) {
    const exactMm = accuraciesMm[index];
    if (exactMm !== null && lat[index] !== null) {
      const accuracyMm = exactMm > MAX_EXACT_ACCURACY_MM ? Math.ceil(exactMm / 10) * 10 : exactMm;
      histogram[accuracyMm] = (histogram[accuracyMm] ?? 0) + 1;
    }
  }
}

/** Most columns have no null, and the search for one needs no call per value. */
function omitNulls(column: SampleColumn): number[] {
  return column.includes(null) ? column.filter(code => code !== null) : (column as number[]);
}

function addReadings(
  { codeTotals }: SampleTotals,
  { flags, codes }: SampleRun,
  { startIndex, endIndex }: SampleRange,
): void {
  const fields = decodeMode(flags[startIndex]) === 'static' ? STATIC_FIELDS : READING_FIELDS;
  for (const field of fields) {
    const rangeTotals = calculateValueTotals(omitNulls(codes[field].slice(startIndex, endIndex)));
    codeTotals[field] = mergeValueTotals([codeTotals[field], rangeTotals]);
  }
}

export function addRunToTotals(
  totals: SampleTotals,
  run: SampleRun,
  readingRanges: SampleRange[],
): void {
  totals.sampleCount += run.sampleCount;
  addIntervals(totals, run);
  addAccuracies(totals.sampleCountByAccuracyMm, run);
  readingRanges.forEach(range => addReadings(totals, run, range));
}

export function calculateMedianAccuracyM(sampleCountByAccuracyMm: Histogram): number | null {
  const medianMm = calculateMedian(sampleCountByAccuracyMm);
  return medianMm === null ? null : medianMm / 1000;
}
