import type { Unsubscribe } from '../../platform/subscription';
import type { RecordRepository } from '../records/recordRepository';

/** Calls `listener` when a lot, one of its sessions or one of its exclusions changes. */
export function watchLotRecords(
  repository: RecordRepository,
  listener: (lotId: string) => void,
): Unsubscribe {
  function mapLotIds(collection: 'sessions' | 'sessionExclusions'): Map<string, string> {
    return new Map(repository.listRecords(collection).map(({ id, lotId }) => [id, lotId]));
  }
  // The repository no longer has a deleted record, nor its lotId.
  const lotIdsByCollection = {
    sessions: mapLotIds('sessions'),
    sessionExclusions: mapLotIds('sessionExclusions'),
  };

  return repository.watchChanges(({ collection, id }) => {
    if (collection === 'lots') {
      listener(id);
    } else if (collection === 'sessions' || collection === 'sessionExclusions') {
      const lotIds = lotIdsByCollection[collection];
      const lotId = repository.getRecord(collection, id)?.lotId ?? lotIds.get(id);
      if (lotId !== undefined) {
        lotIds.set(id, lotId);
        listener(lotId);
      }
    }
  });
}
