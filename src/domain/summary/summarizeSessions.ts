import { SAMPLE_SCALES } from '../sampleTable';
import { calculateMedianAccuracyM, type ReadingField, type SampleTotals } from './sampleTotals';
import type { SampleSummary, SessionSummary, Statistics } from './types';
import { calculateStatistics, mergeHistograms, mergeValueTotals } from './valueTotals';

export interface SessionTotals extends Pick<
  SessionSummary,
  'sessionId' | 'damagedBlockCount' | 'isStiffnessIgnored'
> {
  totals: SampleTotals;
}

function summarizeSession({ totals, ...session }: SessionTotals): SessionSummary {
  return {
    ...session,
    sampleCount: totals.sampleCount,
    firstSampleMs: totals.firstSampleMs,
    lastSampleMs: totals.lastSampleMs,
    recordingTimeS: totals.recordingTimeMs / 1000,
    gapCount: totals.gapCount,
    gapTimeS: totals.gapTimeMs / 1000,
    medianAccuracyM: calculateMedianAccuracyM(totals.sampleCountByAccuracyMm),
  };
}

/** A session without samples is last. The id makes the order equal on every device. */
function compareSessions(first: SessionTotals, second: SessionTotals): number {
  const firstMs = first.totals.firstSampleMs ?? Number.MAX_SAFE_INTEGER;
  const secondMs = second.totals.firstSampleMs ?? Number.MAX_SAFE_INTEGER;
  return firstMs - secondMs || (first.sessionId < second.sessionId ? -1 : 1);
}

export function summarizeSessions(sessions: readonly SessionTotals[]): SampleSummary {
  const sortedSessions = sessions.slice().sort(compareSessions);
  const parts = sortedSessions.map(session => session.totals);
  function mergeStatistics(field: ReadingField): Statistics | null {
    const codeTotals = mergeValueTotals(parts.map(part => part.codeTotals[field]));
    return calculateStatistics(codeTotals, code => code / SAMPLE_SCALES[field]);
  }
  return {
    speedKmh: mergeStatistics('speedKmh'),
    frequencyHz: mergeStatistics('frequencyHz'),
    amplitudeMm: mergeStatistics('amplitudeMm'),
    jumpPct: mergeStatistics('jumpPct'),
    sampleCount: parts.reduce((sum, part) => sum + part.sampleCount, 0),
    recordingTimeS: parts.reduce((sum, part) => sum + part.recordingTimeMs, 0) / 1000,
    medianAccuracyM: calculateMedianAccuracyM(
      mergeHistograms(parts.map(part => part.sampleCountByAccuracyMm)),
    ),
    sessions: sortedSessions.map(summarizeSession),
  };
}
