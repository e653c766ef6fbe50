import type { Statistics } from './types';

/** `min` and `max` are 0 while `count` is 0, because JSON has no infinity. */
export interface ValueTotals {
  count: number;
  sum: number;
  min: number;
  max: number;
}

/** The number of occurrences of each non-negative integer. Its keys enumerate in ascending order. */
export type Histogram = Record<number, number>;

export function createValueTotals(): ValueTotals {
  return { count: 0, sum: 0, min: 0, max: 0 };
}

/** For at most a few thousand values: they become the arguments of a call. */
export function calculateValueTotals(values: readonly number[]): ValueTotals {
  const count = values.length;
  if (count === 0) {
    return createValueTotals();
  }
  let sum = 0;
  for (let index = 0; index < count; index++) {
    sum += values[index];
  }
  return { count, sum, min: Math.min(...values), max: Math.max(...values) };
}

export function mergeValueTotals(parts: readonly ValueTotals[]): ValueTotals {
  const totals = createValueTotals();
  for (const { count, sum, min, max } of parts) {
    if (count > 0) {
      totals.min = totals.count === 0 ? min : Math.min(totals.min, min);
      totals.max = totals.count === 0 ? max : Math.max(totals.max, max);
      totals.count += count;
      totals.sum += sum;
    }
  }
  return totals;
}

export function calculateStatistics(
  { count, sum, min, max }: ValueTotals,
  decodeValue = (value: number): number => value,
): Statistics | null {
  if (count === 0) {
    return null;
  }
  // Rounding in the sum must not move the mean of equal values.
  const mean = min === max ? min : sum / count;
  return { min: decodeValue(min), mean: decodeValue(mean), max: decodeValue(max) };
}

export function mergeHistograms(parts: readonly Histogram[]): Histogram {
  const histogram: Histogram = {};
  for (const part of parts) {
    for (const value in part) {
      histogram[value] = (histogram[value] ?? 0) + part[value];
    }
  }
  return histogram;
}

export function calculateMedian(histogram: Histogram): number | null {
  const values = Object.keys(histogram);
  const counts = Object.values(histogram);
  let remainingCount = counts.reduce((sum, count) => sum + count, 0) / 2;
  for (let index = 0; index < counts.length; index++) {
    remainingCount -= counts[index];
    if (remainingCount <= 0) {
      const upperIndex = remainingCount === 0 ? index + 1 : index;
      return (Number(values[index]) + Number(values[upperIndex])) / 2;
    }
  }
  return null;
}
