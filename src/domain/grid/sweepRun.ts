import type { PointColumns } from '../geometry/types';
import type { SampleRun } from '../sampleRun';
import { createDrumSweep, INITIAL_DRUM_STATE, type DrumLayout, type DrumState } from './drumSweep';
import { createPassCollector, INITIAL_RECENT_CELLS, type RecentCells } from './passCollector';
import { createSwathRasterizer } from './rasterizeSwath';
import type { SweepStep } from './stepBuilder';
import type { Pass } from './Tile';
import { INITIAL_TRAVEL_STATE, traceTravel, type TravelState } from './traceTravel';
import type { LotGeometry } from './types';

export interface SweepSettings extends DrumLayout {
  isStiffnessIgnored: boolean;
}

/** Plain JSON data. A session gives the same passes however its samples are split into runs. */
export interface SweepState {
  settings: SweepSettings;
  travel: TravelState;
  drum: DrumState;
  recentCells: RecentCells;
}

export function createSweepState(settings: SweepSettings): SweepState {
  return {
    settings,
    travel: INITIAL_TRAVEL_STATE,
    drum: INITIAL_DRUM_STATE,
    recentCells: INITIAL_RECENT_CELLS,
  };
}

/** Converts the next samples of a session to passes over cells. It updates `state` in place. */
export function sweepRun(
  state: SweepState,
  run: SampleRun,
  points: PointColumns,
  geometry: LotGeometry,
): Pass[] {
  const { mode, cellWidthM } = geometry;
  const collector = createPassCollector(state.recentCells, run, state.settings, geometry);
  const rasterizer = createSwathRasterizer(cellWidthM, collector.coverCells);
  const drum = createDrumSweep(state.drum, run, state.settings, rasterizer);

  const sweepLane: SweepStep = (sampleIndex, _startX, startY, _endX, endY) => {
    const leftX = (run.codes.laneIndex[sampleIndex] ?? 0) * cellWidthM;
    rasterizer.moveDrum(leftX, startY, leftX + cellWidthM, startY);
    rasterizer.sweepDrum(leftX, endY, leftX + cellWidthM, endY);
  };

  state.travel = traceTravel(state.travel, run, points, {
    addGap: collector.addGap,
    startStep: collector.startStep,
    sweepStep: mode === 'area' ? drum.sweepStep : sweepLane,
  });
  state.drum = drum.getState();
  state.recentCells = collector.getState();
  return collector.passes;
}
