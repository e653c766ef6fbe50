import { getValidStiffness } from '../sample';
import type { SampleRun } from '../sampleRun';
import { decodeMode, SAMPLE_SCALES } from '../sampleTable';
import { calculateUnrolledWidthMm } from './cellArea';
import { convertTemperatureCode, NOT_MEASURED, SPEED_SCALE } from './cellEncoding';
import type { StepListener } from './stepBuilder';
import type { SweepSettings } from './sweepRun';
import type { Pass, PassValues } from './Tile';
import type { LotGeometry } from './types';

const { round } = Math;

/** A cell counts a new pass after the drum was away from it for this long. */
const MIN_AWAY_TIME_MS = 2000;
/** More than the columns of the widest lot on both sides of its origin. */
const CELL_KEY_STRIDE = 100_000;

/** The cells of the current pass, oldest first. */
export interface RecentCells {
  /** Does not advance while the machine is stationary: the drum is then still on its cells. */
  travelTimeMs: number;
  cellKeys: number[];
  coverTimesMs: number[];
}

export const INITIAL_RECENT_CELLS: RecentCells = {
  travelTimeMs: 0,
  cellKeys: [],
  coverTimesMs: [],
};

/** Decides which of the cells that the drum covers during a run count a pass. */
export interface PassCollector extends Pick<StepListener, 'startStep'> {
  /** In time order. Each has the values of the sample that completes its step. */
  passes: Pass[];
  addGap(durationMs: number): void;
  /** `endColumn` is exclusive. */
  coverCells(row: number, startColumn: number, endColumn: number): void;
  getState(): RecentCells;
}

export function createPassCollector(
  state: RecentCells,
  { timestampsMs, flags, codes }: SampleRun,
  { drumWidthM, isStiffnessIgnored }: SweepSettings,
  { mode, cellWidthM }: LotGeometry,
): PassCollector {
  const { stiffness: stiffnessCodes, tempC: temperatureCodes, speedKmh: speedCodes } = codes;
  const unrolledWidthMm = mode === 'lane' ? calculateUnrolledWidthMm(cellWidthM, drumWidthM) : 0;
  const passes: Pass[] = [];
  const cellKeys = state.cellKeys.slice();
  const coverTimesMs = state.coverTimesMs.slice();
  let { travelTimeMs } = state;
  let stepStartMs = 0;
  /** The cells before this index are no longer part of the current pass. */
  let expiredCount = 0;
  let stepSampleIndex = 0;
  /** Null until the current step covers a cell. */
  let values: PassValues | null = null;

  /** From the start of the step, because the drum can reach a cell at any time during it. */
  function expireCells(): void {
    const expiryTimeMs = stepStartMs - MIN_AWAY_TIME_MS;
    while (coverTimesMs[expiredCount] <= expiryTimeMs) {
      expiredCount++;
    }
  }

  function createValues(index: number): PassValues {
    const validCode = getValidStiffness(stiffnessCodes[index], decodeMode(flags[index]));
    return {
      timestampMs: timestampsMs[index],
      stiffnessCode: isStiffnessIgnored || validCode === null ? NOT_MEASURED : validCode,
      temperatureCode: convertTemperatureCode(temperatureCodes[index]),
      speedCode: round(((speedCodes[index] ?? 0) / SAMPLE_SCALES.speedKmh) * SPEED_SCALE),
      unrolledWidthMm,
    };
  }

  return {
    passes,
    addGap(durationMs) {
      travelTimeMs += durationMs;
    },
    startStep(sampleIndex, durationMs, isReversal) {
      if (isReversal) {
        expiredCount = cellKeys.length;
      }
      stepStartMs = travelTimeMs;
      travelTimeMs += durationMs;
      stepSampleIndex = sampleIndex;
      values = null;
    },
    coverCells(row, startColumn, endColumn) {
      if (values === null) {
        expireCells();
        values = createValues(stepSampleIndex);
      }
      for (let column = startColumn; column < endColumn; column++) {
        const cellKey = row * CELL_KEY_STRIDE + column;
        if (!cellKeys.includes(cellKey, expiredCount)) {
          passes.push({ column, row, values });
        }
        cellKeys.push(cellKey);
        coverTimesMs.push(travelTimeMs);
      }
    },
    getState: () => ({
      travelTimeMs,
      cellKeys: cellKeys.slice(expiredCount),
      coverTimesMs: coverTimesMs.slice(expiredCount),
    }),
  };
}
