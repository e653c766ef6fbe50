import type { AnyRecord, Machine, Report, Session } from '../../domain/records';
import type { QueuedChange } from '../../storage/records/syncJournal';

const TIMESTAMP_FIELD_NAMES = ['createdAt', 'updatedAt'];
const EDITABLE_MACHINE_FIELD_NAMES = [
  'name',
  'type',
  'drumWidthM',
  'antennaOffsetM',
  'stiffnessUnit',
] as const;

/** The fields of `record` that differ from `baseRecord`, without its metadata timestamps. */
function getChangedFields<T extends AnyRecord>(record: T, baseRecord: T | null): Partial<T> {
  const baseValues = new Map(Object.entries(baseRecord ?? {}));
  const changedEntries = Object.entries(record).filter(
    ([name, value]) =>
      !TIMESTAMP_FIELD_NAMES.includes(name) &&
      JSON.stringify(value) !== JSON.stringify(baseValues.get(name)),
  );
  return Object.fromEntries(changedEntries) as Partial<T>;
}

export function hasEqualFields(first: AnyRecord, second: AnyRecord): boolean {
  return Object.keys(getChangedFields(first, second)).length === 0;
}

function hasConflictingSettings(local: Machine, remote: Machine, base: Machine | null): boolean {
  return EDITABLE_MACHINE_FIELD_NAMES.some(
    name =>
      local[name] !== remote[name] && local[name] !== base?.[name] && remote[name] !== base?.[name],
  );
}

/** Merges by field, so that a connection on one device cannot revert a setting from another. */
function mergeMachines(local: Machine, remote: Machine, base: Machine | null): Machine | null {
  if (hasConflictingSettings(local, remote, base)) {
    return null;
  }
  const [older, newer] = local.updatedAt > remote.updatedAt ? [remote, local] : [local, remote];
  return { ...older, ...getChangedFields(newer, base), updatedAt: newer.updatedAt };
}

/** The recording device is authoritative, except that another one can end a paused session. */
export function mergeSessions(ownerVersion: Session, otherVersion: Session): Session {
  return ownerVersion.state === 'paused' && otherVersion.state === 'completed'
    ? { ...ownerVersion, state: 'completed', endedAt: otherVersion.endedAt }
    : ownerVersion;
}

/** Only the upload state of a report changes. `failed` yields to a device that has the file. */
function mergeReports(local: Report, remote: Report): Report {
  return remote.uploadState === 'failed' ? local : remote;
}

/** Merges two concurrent versions of a record. Returns null when the user has to choose. */
export function mergeRecords(
  change: QueuedChange,
  remote: AnyRecord,
  installationId: string,
): AnyRecord | null {
  const { collection, record: local, baseRecord } = change;
  switch (collection) {
    case 'machines':
      return mergeMachines(local as Machine, remote as Machine, baseRecord as Machine | null);
    case 'sessions':
      return (local as Session).installationId === installationId
        ? mergeSessions(local as Session, remote as Session)
        : mergeSessions(remote as Session, local as Session);
    case 'reports':
      return mergeReports(local as Report, remote as Report);
    default:
      return hasEqualFields(local, remote) ? remote : null;
  }
}
