import { getParentId, PARENT_COLLECTIONS } from './collections';
import type { AnyRecord, CollectionName } from './records';

export interface RecordKey {
  collection: CollectionName;
  id: string;
}

export function formatRecordKey({ collection, id }: RecordKey): string {
  return `${collection}.${id}`;
}

export function getParentKey(collection: CollectionName, record: AnyRecord): RecordKey | null {
  const parentCollection = PARENT_COLLECTIONS[collection];
  const parentId = getParentId(record);
  return parentCollection && parentId ? { collection: parentCollection, id: parentId } : null;
}
