import type { LatLng, Point } from '../geometry/types';
import { getValidStiffness, type Sample } from '../sample';
import { calculateUnrolledWidthMm } from './cellArea';
import { encodeStiffness, encodeTemperature, NOT_MEASURED, SPEED_SCALE } from './cellEncoding';
import { advanceDrum, createDrumState, type DrumLayout, type DrumState } from './drumSwath';
import { createRectangle } from './lotGeometry';
import { createSwathRasterizer } from './rasterizeSwath';
import {
  addRecentCell,
  advanceRecentCells,
  createRecentCells,
  type RecentCells,
} from './recentCells';
import type { Pass } from './Tile';
import {
  advanceTravel,
  createTravelState,
  restartTravel,
  type TravelState,
  type TravelStep,
} from './travelSteps';
import type { LotGeometry } from './types';

/** A longer interval between two samples or positions is a gap. */
export const MAX_SAMPLE_INTERVAL_MS = 3000;

export interface SweepSettings extends DrumLayout {
  isStiffnessIgnored: boolean;
}

/** Plain JSON data, from which a sweep continues with the same result. */
export interface SweepState {
  settings: SweepSettings;
  previousPositionMs: number;
  travel: TravelState;
  drum: DrumState;
  recentCells: RecentCells;
}

/** `pass` is valid only during the call. */
type PassListener = (column: number, row: number, pass: Pass) => void;

export function createSweepState(settings: SweepSettings): SweepState {
  return {
    settings,
    previousPositionMs: 0,
    travel: createTravelState(),
    drum: createDrumState(),
    recentCells: createRecentCells(),
  };
}

export function isGap(sample: Sample, intervalMs: number): boolean {
  return sample.isSegmentStart || intervalMs > MAX_SAMPLE_INTERVAL_MS || intervalMs < 0;
}

/** Some receivers report 0° N, 0° E when they have no fix. */
function hasPosition(sample: Sample): sample is Sample & LatLng {
  const { lat, lng } = sample;
  return lat !== null && lng !== null && (lat !== 0 || lng !== 0);
}

/** Converts the samples of one session to passes over cells. It updates `state` in place. */
export class SessionSweep {
  private readonly pass: Pass;
  private readonly rasterizeSwath: (swath: readonly Point[]) => void;

  constructor(
    private readonly state: SweepState,
    private readonly geometry: LotGeometry,
    onPass: PassListener,
  ) {
    const { drumWidthM } = state.settings;
    this.rasterizeSwath = createSwathRasterizer(geometry.cellWidthM, (column, row) => {
      if (addRecentCell(state.recentCells, column, row)) {
        onPass(column, row, this.pass);
      }
    });
    this.pass = {
      stiffnessCode: NOT_MEASURED,
      temperatureCode: NOT_MEASURED,
      speedCode: 0,
      unrolledWidthMm:
        geometry.mode === 'lane' ? calculateUnrolledWidthMm(geometry.cellWidthM, drumWidthM) : 0,
    };
  }

  /** On lane lots x is 0, so that a lane change is no displacement. */
  locateSample(sample: Sample): Point | null {
    const { geometry } = this;
    if (geometry.mode === 'area') {
      return hasPosition(sample) ? geometry.projectLocation(sample) : null;
    }
    return sample.laneDistanceM === null ? null : { x: 0, y: sample.laneDistanceM };
  }

  /** `point` is the result of `locateSample`. */
  addSample(sample: Sample, point: Point | null): void {
    const { state } = this;
    let intervalMs = sample.timestampMs - state.previousPositionMs;
    if (isGap(sample, intervalMs)) {
      restartTravel(state.travel, null);
      advanceRecentCells(state.recentCells, Math.min(Math.abs(intervalMs), MAX_SAMPLE_INTERVAL_MS));
      intervalMs = 0;
    }
    if (point !== null) {
      state.previousPositionMs = sample.timestampMs;
      const step = advanceTravel(state.travel, sample, point, intervalMs);
      if (step !== null) {
        this.sweepStep(step, sample);
      }
    }
  }

  private sweepStep(step: TravelStep, sample: Sample): void {
    const { state, pass } = this;
    if (step.isReversal) {
      state.recentCells = createRecentCells();
    }
    advanceRecentCells(state.recentCells, step.durationMs);
    const stiffness = state.settings.isStiffnessIgnored ? null : getValidStiffness(sample);
    pass.stiffnessCode = encodeStiffness(stiffness);
    pass.temperatureCode = encodeTemperature(sample.tempC);
    pass.speedCode = Math.round((sample.speedKmh ?? 0) * SPEED_SCALE);
    this.rasterizeSwath(this.createSwath(step, sample));
  }

  private createSwath(step: TravelStep, sample: Sample): Point[] {
    const { mode, cellWidthM } = this.geometry;
    if (mode === 'area') {
      return advanceDrum(this.state.drum, step, sample, this.state.settings);
    }
    const leftX = (sample.laneIndex ?? 0) * cellWidthM;
    return createRectangle({ x: leftX, y: step.start.y }, { x: leftX + cellWidthM, y: step.end.y });
  }
}
