import type { PointColumns } from '../geometry/types';
import type { SampleRun } from '../sampleRun';
import { createDrumSweep, INITIAL_DRUM_STATE, type DrumLayout, type DrumState } from './drumSweep';
import { CELL_SIZE_M } from './lotGeometry';
import { createPassCollector, INITIAL_RECENT_CELLS, type RecentCells } from './passCollector';
import { createSwathRasterizer, type SwathRasterizer } from './rasterizeSwath';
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

/** On a lane lot, the drum spans the column of its lane. */
function createLaneSweep(run: SampleRun, { moveDrum, sweepDrum }: SwathRasterizer): SweepStep {
  return (sampleIndex, _startX, startY, _endX, endY) => {
    const column = run.codes.laneIndex[sampleIndex] ?? 0;
    moveDrum(column, startY / CELL_SIZE_M, column + 1, startY / CELL_SIZE_M);
    sweepDrum(column, endY / CELL_SIZE_M, column + 1, endY / CELL_SIZE_M);
  };
}

/** Converts the next samples of a session to passes over cells. It updates `state` in place. */
export function sweepRun(
  state: SweepState,
  run: SampleRun,
  points: PointColumns,
  geometry: LotGeometry,
): Pass[] {
  const collector = createPassCollector(state.recentCells, run, state.settings, geometry);
  const rasterizer = createSwathRasterizer(collector.coverCells);
  const drum = createDrumSweep(state.drum, run, state.settings, rasterizer);
  state.travel = traceTravel(state.travel, run, points, {
    addGap: collector.addGap,
    startStep: collector.startStep,
    sweepStep: geometry.mode === 'area' ? drum.sweepStep : createLaneSweep(run, rasterizer),
  });
  state.drum = drum.getState();
  state.recentCells = collector.getState();
  return collector.passes;
}
