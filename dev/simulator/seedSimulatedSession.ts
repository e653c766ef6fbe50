import type { Lot, Session } from '../../src/domain/records';
import type { Sample } from '../../src/domain/sample';
import type { AccountStorage } from '../../src/storage/accountStorage';
import { seedSession } from '../fixtures/sessionFixtures';
import { DEFAULT_SEED, EPOCH_INTERVAL_MS, RollerRun } from './RollerRun';
import { SIMULATED_ROLLERS } from './simulatedMachines';

interface SimulatedSessionOptions {
  seed?: number;
  /** The share of the complete run, in 0..1. */
  completionRatio?: number;
  /** Defaults to the creation time of the lot. */
  startTimeMs?: number;
}

/** The samples of the simulated roller whose type is the machine type of `lot`. */
export function generateSimulatedSamples(
  lot: Lot,
  {
    seed = DEFAULT_SEED,
    completionRatio = 1,
    startTimeMs = Date.parse(lot.createdAt),
  }: SimulatedSessionOptions = {},
): Sample[] {
  const run = new RollerRun(lot, SIMULATED_ROLLERS[lot.machineType], seed);
  const samples = [{ ...run.generateSample(startTimeMs), isSegmentStart: true }];
  while (!run.isFinished()) {
    samples.push(run.generateSample(startTimeMs + samples.length * EPOCH_INTERVAL_MS));
  }
  return samples.slice(0, Math.round(samples.length * completionRatio));
}

/** Stores a completed session directly, without the decoder and the recorder. */
export function seedSimulatedSession(
  storage: AccountStorage,
  lot: Lot,
  options?: SimulatedSessionOptions,
): Promise<Session> {
  const { settings } = SIMULATED_ROLLERS[lot.machineType];
  const samples = generateSimulatedSamples(lot, options);
  return seedSession(storage, lot, samples, { ...settings, stiffnessUnit: lot.stiffnessUnit });
}
