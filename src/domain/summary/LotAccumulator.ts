import type { LotContext } from '../grid/lotContext';
import {
  createSweepState,
  SessionSweep,
  type SweepSettings,
  type SweepState,
} from '../grid/SessionSweep';
import type { Pass } from '../grid/Tile';
import { TiledGrid } from '../grid/TiledGrid';
import { isSameStiffnessUnit } from '../lotRules';
import type { Lot, MachineSettings } from '../records';
import type { Sample } from '../sample';
import { createGridTotalsCalculator } from './gridTotals';
import { addPassToTotals, listPassEvaluations, type PassTotals } from './passTotals';
import { addSampleToTotals, createSampleTotals, type SampleTotals } from './sampleTotals';
import { summarizeCells } from './summarizeCells';
import { summarizeSessions } from './summarizeSessions';
import type { LotSummary } from './types';

interface SessionState {
  sweep: SweepState;
  totals: SampleTotals;
  damagedBlockCount: number;
}

/** Plain JSON data. Together with the grid, it is the complete state of an accumulator. */
export interface AccumulatorState {
  sessionsById: Record<string, SessionState>;
  passTotals: PassTotals;
}

export interface SessionAccumulator {
  addSample(sample: Sample): void;
  setDamagedBlockCount(damagedBlockCount: number): void;
}

export function getSweepSettings(
  lot: Pick<Lot, 'stiffnessUnit'>,
  { drumWidthM, antennaOffsetM, stiffnessUnit }: MachineSettings,
): SweepSettings {
  const isStiffnessIgnored =
    stiffnessUnit !== null && !isSameStiffnessUnit(stiffnessUnit, lot.stiffnessUnit);
  return { drumWidthM, antennaOffsetM, isStiffnessIgnored };
}

/** Builds the grid and summary of a lot. The caller adds the samples in time order. */
export class LotAccumulator {
  private readonly calculateGridTotals;

  constructor(
    readonly context: LotContext,
    readonly grid = new TiledGrid(context.geometry.cellWidthM),
    readonly state: AccumulatorState = { sessionsById: {}, passTotals: {} },
  ) {
    this.calculateGridTotals = createGridTotalsCalculator(context.targets);
  }

  /** Continues the session when the state already has it. */
  openSession(sessionId: string, settings: SweepSettings): SessionAccumulator {
    const session = (this.state.sessionsById[sessionId] ??= {
      sweep: createSweepState(settings),
      totals: createSampleTotals(),
      damagedBlockCount: 0,
    });
    const { geometry, mask } = this.context;
    const sweep = new SessionSweep(session.sweep, geometry, this.addPass);
    return {
      addSample(sample) {
        const point = sweep.locateSample(sample);
        addSampleToTotals(session.totals, sample, point !== null && mask.containsPoint(point));
        sweep.addSample(sample, point);
      },
      setDamagedBlockCount(damagedBlockCount) {
        session.damagedBlockCount = damagedBlockCount;
      },
    };
  }

  getSampleCount(sessionId: string): number {
    return this.state.sessionsById[sessionId]?.totals.sampleCount ?? 0;
  }

  getTotalSampleCount(): number {
    const sessions = Object.values(this.state.sessionsById);
    return sessions.reduce((sum, session) => sum + session.totals.sampleCount, 0);
  }

  createSummary(): LotSummary {
    const { context, state } = this;
    const sessions = Object.entries(state.sessionsById).map(([sessionId, session]) => ({
      sessionId,
      totals: session.totals,
      damagedBlockCount: session.damagedBlockCount,
      isStiffnessIgnored: session.sweep.settings.isStiffnessIgnored,
    }));
    return {
      ...summarizeCells(this.calculateGridTotals(this.grid.listTiles()), context),
      ...summarizeSessions(sessions),
      passEvaluations: listPassEvaluations(state.passTotals, context.geometry.cellWidthM),
    };
  }

  cloneAccumulator(): LotAccumulator {
    const state = JSON.parse(JSON.stringify(this.state));
    return new LotAccumulator(this.context, this.grid.cloneGrid(), state);
  }

  private readonly addPass = (column: number, row: number, pass: Pass): void => {
    const { mask, targets } = this.context;
    if (mask.containsCell(column, row)) {
      const passCount = this.grid.addPass(column, row, pass, targets);
      addPassToTotals(this.state.passTotals, passCount, pass);
    }
  };
}
