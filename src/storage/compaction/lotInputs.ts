import { strToU8 } from 'fflate';
import { shallow } from 'zustand/vanilla/shallow';
import { isSessionExcluded } from '../../domain/isSessionExcluded';
import type { Lot, Session } from '../../domain/records';
import { getSweepSettings } from '../../domain/summary/LotAccumulator';
import { calculateChecksum } from '../blocks/checksum';
import type { RecordRepository } from '../records/recordRepository';
import type { MergeSnapshot } from './mergeSnapshot';

/** The records that, with the samples, determine the grid and summary of a lot. */
export interface LotInputs {
  lot: Lot;
  /** Of the layout and targets. A rename does not change it. */
  lotDigest: number;
  /** Without the excluded ones, ordered by id. */
  sessions: Session[];
}

function calculateDigest(values: unknown[]): number {
  return calculateChecksum(strToU8(JSON.stringify(values)));
}

function calculateLotDigest(lot: Lot): number {
  return calculateDigest([
    [lot.mode, lot.laneCount, lot.laneWidthM, lot.laneLengthM],
    [
      lot.targetPasses,
      lot.targetStiffness,
      lot.stiffnessUnit,
      lot.targetTempMin,
      lot.targetTempMax,
    ],
    lot.boundary?.map(({ lat, lng }) => [lat, lng]),
  ]);
}

/** Returns null when the lot does not exist. */
export function readLotInputs(repository: RecordRepository, lotId: string): LotInputs | null {
  const lot = repository.getRecord('lots', lotId);
  if (lot === undefined) {
    return null;
  }
  const exclusions = repository.listChildRecords('sessionExclusions', lotId);
  const sessions = repository
    .listChildRecords('sessions', lotId)
    .filter(session => !isSessionExcluded(session, exclusions))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  return { lot, lotDigest: calculateLotDigest(lot), sessions };
}

export function requireLotInputs(repository: RecordRepository, lotId: string): LotInputs {
  const inputs = readLotInputs(repository, lotId);
  if (inputs === null) {
    throw new Error(`collection lots has no record with id ${lotId}`);
  }
  return inputs;
}

export function calculateInputDigest({ lot, lotDigest, sessions }: LotInputs): number {
  return calculateDigest([
    lotDigest,
    sessions.map(({ id, sampleCount, machineSettings }) => [
      id,
      sampleCount,
      getSweepSettings(lot, machineSettings),
    ]),
  ]);
}

/** Whether adding samples and sessions to `snapshot` gives the result for `inputs`. */
export function canContinueSnapshot(
  snapshot: Pick<MergeSnapshot, 'lotDigest' | 'accumulator'>,
  { lot, lotDigest, sessions }: LotInputs,
): boolean {
  return (
    snapshot.lotDigest === lotDigest &&
    Object.entries(snapshot.accumulator.state.sessionsById).every(([sessionId, { sweep }]) => {
      const session = sessions.find(({ id }) => id === sessionId);
      return session && shallow(sweep.settings, getSweepSettings(lot, session.machineSettings));
    })
  );
}
