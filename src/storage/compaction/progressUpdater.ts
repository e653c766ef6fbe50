import type { Session } from '../../domain/records';
import type { LotSummary } from '../../domain/summary/types';
import type { Clock } from '../../platform/clock';
import { calculateInputDigest, type LotInputs } from './lotInputs';
import type { ProgressTable } from './progressTable';

/** Each progress update renders the lists that are mounted behind the live screen. */
const LIVE_INTERVAL_MS = 2000;

interface ProgressUpdaterOptions {
  clock: Clock;
  progressTable: ProgressTable;
  isLocalSession(sessionId: string): boolean;
}

function isAwaitingDownload({ id, sampleCount }: Session, summary: LotSummary): boolean {
  const sessionSummary = summary.sessions.find(({ sessionId }) => sessionId === id);
  return sampleCount > 0 && sessionSummary?.sampleCount === 0;
}

/** Returns a function that stores the progress of a lot whose summary is up to date. */
export function createProgressUpdater(
  options: ProgressUpdaterOptions,
): (inputs: LotInputs, summary: LotSummary) => void {
  const { clock, progressTable, isLocalSession } = options;
  let updateTimeMs = -Infinity;

  return (inputs, summary) => {
    const { lot, sessions } = inputs;
    const localStates = sessions.filter(({ id }) => isLocalSession(id)).map(({ state }) => state);
    const isThrottled =
      localStates.includes('recording') &&
      progressTable.getInputDigest(lot.id) !== undefined &&
      clock.getMonotonicMs() - updateTimeMs < LIVE_INTERVAL_MS;
    const isIncomplete = sessions.some(
      session => !isLocalSession(session.id) && isAwaitingDownload(session, summary),
    );
    if (isThrottled || isIncomplete) {
      return;
    }
    const { coveredAreaM2, lotCompliancePct } = summary;
    const progress = { coveredAreaM2, lotCompliancePct };
    const isFinal = localStates.every(state => state === 'completed');
    progressTable.setEntry(
      lot.id,
      { inputDigest: calculateInputDigest(inputs), progress },
      isFinal,
    );
    updateTimeMs = clock.getMonotonicMs();
  };
}
