import { useEffect, useMemo, useState } from 'react';
import type { RecordRepository } from '../storage/records/recordRepository';
import { useRepository } from './useRecords';

/**
 * Recomputes `deriveValue` once per burst of changes, such as a synced page or a cascading
 * deletion. `deriveValue` must keep its identity.
 */
export function useDerivedRecords<T>(deriveValue: (repository: RecordRepository) => T): T {
  const repository = useRepository();
  const [source, setSource] = useState({ repository });
  useEffect(() => repository.watchChanges(() => setSource({ repository })), [repository]);
  return useMemo(() => deriveValue(source.repository), [deriveValue, source]);
}
