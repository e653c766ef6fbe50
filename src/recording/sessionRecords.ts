import type { Machine, Session } from '../domain/records';
import type { AccountStorage } from '../storage/accountStorage';

/** Throws when the write fails. */
export function createSessionRecord(
  { repository, installationId }: AccountStorage,
  lotId: string,
  machine: Machine,
  startTimeMs: number,
): Session {
  const { name, type, dataSource, drumWidthM, antennaOffsetM, stiffnessUnit } = machine;
  return repository.createRecord('sessions', {
    lotId,
    machineId: machine.id,
    machineSettings: { name, type, dataSource, drumWidthM, antennaOffsetM, stiffnessUnit },
    installationId,
    state: 'recording',
    startedAt: new Date(startTimeMs).toISOString(),
    endedAt: null,
    sampleCount: 0,
  });
}

/** False when the samples of `machine` would be evaluated differently from those of `session`. */
export function isSessionMachine(
  { machineId, machineSettings }: Session,
  machine: Machine | null,
): boolean {
  return (
    machine?.id === machineId &&
    machine.drumWidthM === machineSettings.drumWidthM &&
    machine.antennaOffsetM === machineSettings.antennaOffsetM &&
    machine.stiffnessUnit === machineSettings.stiffnessUnit
  );
}

/** The sessions of other installations may still be recording there. */
export function findUnfinishedSession({
  repository,
  installationId,
}: AccountStorage): Session | undefined {
  return repository
    .listRecords('sessions')
    .find(session => session.installationId === installationId && session.state !== 'completed');
}
