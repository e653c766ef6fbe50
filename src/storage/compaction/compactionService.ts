import type { LotSummary } from '../../domain/summary/types';
import type { Clock } from '../../platform/clock';
import type { KeyValueStore } from '../../platform/keyValueStore';
import type { RecordChange } from '../records/recordReplica';
import type { RecordRepository } from '../records/recordRepository';
import type { SampleStore } from '../samples/types';
import type { GridCache } from './gridCache';
import { createLiveSessions } from './liveSessions';
import { calculateInputDigest, readLotInputs, requireLotInputs, type LotInputs } from './lotInputs';
import { createLotRegistry } from './lotRegistry';
import { openLotReplay } from './lotReplay';
import { createProgressRefresher } from './progressRefresher';
import { loadProgressTable } from './progressTable';
import { createProgressUpdater } from './progressUpdater';
import type { CompactionService } from './types';
import { watchLotRecords } from './watchLotRecords';

interface CompactionServiceOptions {
  clock: Clock;
  keyValueStore: KeyValueStore;
  repository: RecordRepository;
  sampleStore: SampleStore;
  gridCache: GridCache;
  isLocalSession(sessionId: string): boolean;
}

export function createCompactionService(
  options: CompactionServiceOptions,
): CompactionService & { stopService(): void } {
  const { clock, repository, sampleStore } = options;
  const progressTable = loadProgressTable(options.keyValueStore);
  const updateProgress = createProgressUpdater({ ...options, progressTable });
  const registry = createLotRegistry({ ...options, onUpToDate: handleUpToDate });
  const refresher = createProgressRefresher(registry, clock);
  const liveSessions = createLiveSessions(registry, sampleStore, clock);

  function hasSessions(lotId: string): boolean {
    return repository.listChildRecords('sessions', lotId).length > 0;
  }

  function handleUpToDate(inputs: LotInputs, summary: LotSummary): void {
    if (hasSessions(inputs.lot.id)) {
      updateProgress(inputs, summary);
    }
  }

  function invalidateProgress(lotId: string): void {
    progressTable.removeEntry(lotId);
    if (hasSessions(lotId)) {
      refresher.requestRefresh(lotId);
    }
  }

  function handleLotChange(lotId: string): void {
    registry.findModel(lotId)?.notifyRecords();
    const inputs = readLotInputs(repository, lotId);
    if (inputs === null || progressTable.getInputDigest(lotId) !== calculateInputDigest(inputs)) {
      invalidateProgress(lotId);
    }
  }

  function handleDownload(sessionId: string): void {
    const session = repository.getRecord('sessions', sessionId);
    if (session !== undefined) {
      registry.findModel(session.lotId)?.notifySamples(sessionId);
      invalidateProgress(session.lotId);
    }
  }

  function closeEndedSession({ collection, id, isDeleted }: RecordChange): void {
    if (
      collection === 'sessions' &&
      (isDeleted || repository.getRecord(collection, id)?.state === 'completed')
    ) {
      liveSessions.closeSession(id);
    }
  }

  const subscriptions = [
    watchLotRecords(repository, handleLotChange),
    repository.watchChanges(closeEndedSession),
    sampleStore.watchDownloads(handleDownload),
  ];
  repository
    .listRecords('sessions')
    .filter(({ lotId }) => progressTable.getInputDigest(lotId) === undefined)
    .forEach(({ lotId }) => refresher.requestRefresh(lotId));

  return {
    progressStore: progressTable.store,
    openLot(lotId) {
      const { model, releaseLot } = registry.acquireLot(lotId);
      return { store: model.store, retryLoad: () => model.notifyRecords(), closeLot: releaseLot };
    },
    loadLot(lotId) {
      const { model, releaseLot } = registry.acquireLot(lotId);
      return model.loadSnapshot().finally(releaseLot);
    },
    openLiveWriter: liveSessions.openWriter,
    openReplay: async (lotId, onProgress) =>
      openLotReplay({
        clock,
        sampleStore,
        inputs: requireLotInputs(repository, lotId),
        onProgress,
      }),
    stopService() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      refresher.stopRefreshing();
      liveSessions.closeAllSessions();
      registry.stopModels();
    },
  };
}
