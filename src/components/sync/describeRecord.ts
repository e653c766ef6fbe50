import type { CollectionName } from '../../domain/records';
import type { KeyedRecord } from '../../storage/records/recordTree';
import type { QueuedChange } from '../../storage/records/syncJournal';
import type { IconName } from '../Icon';
import type { DescriptionContext } from './describeFields';

type ConflictKind = 'bothEdited' | 'deletedRemotely' | 'deletedLocally';

const ICONS: Record<CollectionName, IconName> = {
  projects: 'road',
  layers: 'layer-group',
  lots: 'map-location-dot',
  machines: 'compactor',
  sessions: 'route',
  sessionExclusions: 'ban',
  spotTests: 'location-dot',
  trainingRuns: 'graduation-cap',
  reports: 'file-pdf',
};

interface RecordDescription {
  icon: IconName;
  title: string;
  /** The type of a named record, and the names of its ancestors. */
  subtitle: string;
}

export function describeRecord(
  target: KeyedRecord,
  { t, repository }: DescriptionContext,
): RecordDescription {
  const typeName = t(`sync.recordType.${target.collection}`);
  const listNames = ({ record }: KeyedRecord): string[] => ('name' in record ? [record.name] : []);
  const ancestorNames = repository.replica.tree.listAncestors(target).flatMap(listNames);
  const [title, ...details] = [...listNames(target), typeName, ...ancestorNames];
  return { icon: ICONS[target.collection], title, subtitle: details.join(' · ') };
}

export function getConflictKind({ kind, conflict }: QueuedChange): ConflictKind {
  if (kind === 'deletion') {
    return 'deletedLocally';
  }
  return conflict?.record ? 'bothEdited' : 'deletedRemotely';
}
