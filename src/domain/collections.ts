import type { AnyRecord, CollectionName } from './records';

/** Deleting a record deletes its children. Parents precede their children. */
export const PARENT_COLLECTIONS: Record<CollectionName, CollectionName | null> = {
  machines: null,
  projects: null,
  layers: 'projects',
  lots: 'layers',
  sessions: 'lots',
  sessionExclusions: 'lots',
  spotTests: 'lots',
  trainingRuns: 'lots',
  reports: 'lots',
};

export const COLLECTION_NAMES = Object.keys(PARENT_COLLECTIONS) as CollectionName[];

export function listChildCollections(collection: CollectionName): CollectionName[] {
  return COLLECTION_NAMES.filter(name => PARENT_COLLECTIONS[name] === collection);
}

export function getParentId(record: AnyRecord): string | null {
  if ('lotId' in record) {
    return record.lotId;
  }
  if ('layerId' in record) {
    return record.layerId;
  }
  return 'projectId' in record ? record.projectId : null;
}
