import { getRoundStep } from '../../domain/roundStep';
import { listMultiples } from '../map/gridLines';

const TICK_INTERVAL_COUNT = 6;

export interface Axis {
  title: string;
  min: number;
  max: number;
  ticks: number[];
}

/** An axis that contains `values` and ends on round ticks. Its span is never zero. */
export function createAxis(title: string, values: number[]): Axis {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const padding = maxValue - minValue < 1 ? 0.5 : 0;
  const step = getRoundStep((maxValue - minValue + 2 * padding) / TICK_INTERVAL_COUNT);
  const min = Math.floor((minValue - padding) / step) * step;
  const max = Math.ceil((maxValue + padding) / step) * step;
  // The margin of half a step keeps floating-point error from dropping an end tick.
  return { title, min, max, ticks: listMultiples(step, min - step / 2, max + step / 2) };
}
