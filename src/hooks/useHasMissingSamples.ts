import type { SessionSummary } from '../domain/summary/types';
import { useAccountServices } from './useAccountServices';
import { useLotCompaction } from './useLotCompaction';
import { useChildRecords } from './useRecords';
import { useSyncStatus } from './useSyncStatus';

/** Whether this device lacks samples of a session that another device completed. */
export function useHasMissingSamples(lotId: string): boolean {
  const { installationId } = useAccountServices().storage;
  const isDownloading = useSyncStatus(status => status.downloadingLotIds.includes(lotId));
  const sessions = useChildRecords('sessions', lotId);
  const { state } = useLotCompaction(lotId);

  /** The record of a session reaches the server before its samples. */
  function isUploadIncomplete(summary: SessionSummary): boolean {
    const session = sessions.find(({ id }) => id === summary.sessionId);
    return (
      session?.state === 'completed' &&
      session.installationId !== installationId &&
      summary.damagedBlockCount === 0 &&
      summary.sampleCount < session.sampleCount
    );
  }

  return (
    isDownloading ||
    (state.status === 'ready' && state.compaction.summary.sessions.some(isUploadIncomplete))
  );
}
