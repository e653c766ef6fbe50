import { useSyncExternalStore } from 'react';
import type { CollectionName, RecordByCollection } from '../domain/records';
import type { RecordRepository } from '../storage/records/recordRepository';
import { useAccountServices } from './useAccountServices';

export function useRepository(): RecordRepository {
  return useAccountServices().storage.repository;
}

/** `selectValue` must return the same value until the records that it reads change. */
export function useRepositoryValue<T>(selectValue: (repository: RecordRepository) => T): T {
  const repository = useRepository();
  return useSyncExternalStore(repository.watchChanges, () => selectValue(repository));
}

/** For a record named in the route parameters, or its ancestor: `RecordGuard` ensures it exists. */
export function useRecord<C extends CollectionName>(
  collection: C,
  id: string,
): RecordByCollection[C] {
  const record = useRepositoryValue(repository => repository.getRecord(collection, id));
  if (record === undefined) {
    throw new Error(`collection ${collection} has no record with id ${id}`);
  }
  return record;
}

export function useRecords<C extends CollectionName>(
  collection: C,
): readonly RecordByCollection[C][] {
  return useRepositoryValue(repository => repository.listRecords(collection));
}

export function useChildRecords<C extends CollectionName>(
  collection: C,
  parentId: string,
): readonly RecordByCollection[C][] {
  return useRepositoryValue(repository => repository.listChildRecords(collection, parentId));
}
