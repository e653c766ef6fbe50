import { findCellAt } from '../grid/cellLookup';
import type { LotLocation, SpotTest } from '../records';
import type { LotSummary } from '../summary/types';
import type { MeasuredLot } from './types';

export interface EvaluatedSpotTest extends SpotTest {
  /** The included sessions no longer support `rollerValue`. The calibration omits the pair. */
  isOutdated: boolean;
}

export interface RollerReading {
  rollerValue: number | null;
  sessionIds: string[];
}

export function readRollerValue(measuredLot: MeasuredLot, location: LotLocation): RollerReading {
  const cell = findCellAt(measuredLot, measuredLot.geometry.projectLocation(location));
  return {
    rollerValue: cell?.lastStiffness ?? null,
    sessionIds: measuredLot.summary.sessions.map(session => session.sessionId),
  };
}

/** A session that started after the spot test did not roll the ground that was tested. */
function haveSourcesChanged(
  { sessionIds, createdAt }: SpotTest,
  { sessions }: LotSummary,
): boolean {
  const isSourceMissing = sessionIds.some(id =>
    sessions.every(({ sessionId }) => sessionId !== id),
  );
  const isSourceAdded = sessions.some(
    ({ sessionId, firstSampleMs }) =>
      !sessionIds.includes(sessionId) && (firstSampleMs ?? Infinity) < Date.parse(createdAt),
  );
  return isSourceMissing || isSourceAdded;
}

/**
 * Later passes leave a pair valid. After an earlier session is excluded, included or downloaded, the
 * pair is valid only if its cell still has `rollerValue`. A pair without `sessionIds` was not
 * taken from the cells.
 */
export function evaluateSpotTests(
  spotTests: readonly SpotTest[],
  measuredLot: MeasuredLot,
): EvaluatedSpotTest[] {
  return spotTests.map(spotTest => ({
    ...spotTest,
    isOutdated:
      spotTest.sessionIds.length > 0 &&
      haveSourcesChanged(spotTest, measuredLot.summary) &&
      readRollerValue(measuredLot, spotTest.location).rollerValue !== spotTest.rollerValue,
  }));
}

export function listValidSpotTests(spotTests: readonly EvaluatedSpotTest[]): EvaluatedSpotTest[] {
  return spotTests.filter(spotTest => !spotTest.isOutdated);
}
