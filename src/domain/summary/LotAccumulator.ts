import { locateSamples } from '../grid/locateSamples';
import type { LotContext } from '../grid/lotContext';
import { createSweepState, sweepRun, type SweepSettings, type SweepState } from '../grid/sweepRun';
import type { Pass } from '../grid/Tile';
import { TiledGrid } from '../grid/TiledGrid';
import { isSameStiffnessUnit } from '../lotRules';
import type { Lot, MachineSettings } from '../records';
import type { SampleRun } from '../sampleRun';
import { createGridTotalsCalculator } from './gridTotals';
import { addPassesToTotals, listPassEvaluations, type PassTotals } from './passTotals';
import { listReadingRanges } from './readingRanges';
import { addRunToTotals, createSampleTotals, type SampleTotals } from './sampleTotals';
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
  /** Adds the run to the totals. Returns its passes in time order, for `addPasses`. */
  sweepRun(run: SampleRun): Pass[];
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

/** Builds the grid and summary of a lot. */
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
    return {
      sweepRun(run) {
        const points = locateSamples(run, geometry);
        addRunToTotals(session.totals, run, listReadingRanges(run, points, mask));
        return sweepRun(session.sweep, run, points, geometry);
      },
      setDamagedBlockCount(damagedBlockCount) {
        session.damagedBlockCount = damagedBlockCount;
      },
    };
  }

  /** The caller merges the passes of all sessions in time order. */
  addPasses(passes: readonly Pass[]): void {
    addPassesToTotals(this.state.passTotals, passes, this.grid.addPasses(passes, this.context));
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
}
