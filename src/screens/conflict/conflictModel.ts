import { describeFields, type DescriptionContext } from '../../components/sync/describeFields';
import type { LatLng } from '../../domain/geometry/types';
import type { AnyRecord } from '../../domain/records';
import { MISSING_VALUE } from '../../i18n/formatter';
import type { Localization } from '../../i18n/localization';
import type { ConflictSide } from '../../networking/sync/types';
import type { QueuedChange } from '../../storage/records/syncJournal';

export const CONFLICT_SIDES: ConflictSide[] = ['local', 'remote'];

/** The side that deleted the record has null. */
export type ConflictVersions = Record<ConflictSide, AnyRecord | null>;

export interface ComparisonRow extends Record<ConflictSide, string> {
  key: string;
  label: string;
}

export function getVersions({ kind, record, conflict }: QueuedChange): ConflictVersions {
  return { local: kind === 'deletion' ? null : record, remote: conflict?.record ?? null };
}

/** Opposite a deletion the change can be in a descendant, so `updatedAt` would mislead. */
export function describeVersion(
  versions: ConflictVersions,
  side: ConflictSide,
  { t, formatter }: Localization,
): string {
  const version = versions[side];
  if (version === null) {
    return t('sync.conflict.deleted');
  }
  return versions.local && versions.remote
    ? formatter.formatDateTime(version.updatedAt)
    : t('sync.conflict.changed');
}

export function getBoundary(record: AnyRecord | null): LatLng[] {
  return (record && 'boundary' in record && record.boundary) || [];
}

/** Opposite a deletion, the rows are the fields that the other side changed. */
function listFieldRows(change: QueuedChange, context: DescriptionContext): ComparisonRow[] {
  const { local, remote } = getVersions(change);
  const baseRecord = change.baseRecord ?? change.record;
  const remoteFields = describeFields(remote ?? baseRecord, context);
  return describeFields(local ?? baseRecord, context)
    .map((localField, index) => ({ localField, remoteField: remoteFields[index] }))
    .filter(
      ({ localField, remoteField }) =>
        JSON.stringify(localField.value) !== JSON.stringify(remoteField.value),
    )
    .map(({ localField, remoteField }) => ({
      key: localField.fieldName,
      label: localField.label,
      local: local ? localField.text : MISSING_VALUE,
      remote: remote ? remoteField.text : MISSING_VALUE,
    }));
}

/** What this device would lose by accepting the deletion. */
function listContentRows(
  change: QueuedChange,
  { t, formatter, repository }: DescriptionContext,
): ComparisonRow[] {
  const descendants = repository.replica.tree.listSubtree(change).slice(0, -1);
  const labels = {
    lots: t('projects.detail.lots'),
    sessions: t('sync.pending.recordings'),
    reports: t('sync.pending.reports'),
  };
  return Object.entries(labels).flatMap(([key, label]) => {
    const count = descendants.filter(({ collection }) => collection === key).length;
    return count > 0
      ? { key, label, local: formatter.formatNumber(count), remote: MISSING_VALUE }
      : [];
  });
}

export function listComparisonRows(
  change: QueuedChange,
  context: DescriptionContext,
): ComparisonRow[] {
  const contentRows = getVersions(change).remote === null ? listContentRows(change, context) : [];
  return [...listFieldRows(change, context), ...contentRows];
}
