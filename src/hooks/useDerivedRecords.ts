import { useMemo } from 'react';
import type { RecordRepository } from '../storage/records/recordRepository';
import { useRepository, useRepositoryValue } from './useRecords';

/**
 * Recomputes `deriveValue` once per burst of changes, such as a synced page or a cascading
 * deletion. `deriveValue` must keep its identity.
 */
export function useDerivedRecords<T>(deriveValue: (repository: RecordRepository) => T): T {
  const repository = useRepository();
  const revision = useRepositoryValue(() => repository.getRevision());
  const source = useMemo(() => ({ repository, revision }), [repository, revision]);
  return useMemo(() => deriveValue(source.repository), [deriveValue, source]);
}
