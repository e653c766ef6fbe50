import type { Report } from '../domain/records';
import type { AccountStorage } from '../storage/accountStorage';

function getRevisionKey(lotId: string): string {
  return `lastReportRevision/${lotId}`;
}

/** Includes the reports that this device deleted, because a recipient can still hold their PDFs. */
export function getLastRevisionNumber(
  { repository, keyValueStore }: AccountStorage,
  lotId: string,
): number {
  const revisionNumbers = repository
    .listChildRecords('reports', lotId)
    .map(report => report.revisionNumber);
  return Math.max(Number(keyValueStore.getString(getRevisionKey(lotId)) ?? 0), ...revisionNumbers);
}

export function deleteReport(storage: AccountStorage, { id, lotId }: Report): void {
  storage.keyValueStore.setString(
    getRevisionKey(lotId),
    String(getLastRevisionNumber(storage, lotId)),
  );
  storage.repository.deleteRecord('reports', id);
}
