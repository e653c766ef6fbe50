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
import type { CompactionService, LotCompaction } from './types';
import { watchLotRecords } from './watchLotRecords';

/** Each progress update renders the lists that are mounted behind the live screen. */
const LIVE_PROGRESS_INTERVAL_MS = 2000;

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
  const { clock, repository, sampleStore, isLocalSession } = options;
  const progressTable = loadProgressTable(options.keyValueStore);
  const registry = createLotRegistry({ ...options, onUpToDate: updateProgress });
  const refresher = createProgressRefresher(registry, clock);
  const liveSessions = createLiveSessions(registry, sampleStore, clock);
  let progressTimeMs = -Infinity;

  function hasSessions(lotId: string): boolean {
    return repository.listChildRecords('sessions', lotId).length > 0;
  }

  function updateProgress(inputs: LotInputs, { lot, summary }: LotCompaction): void {
    const localStates = inputs.sessions
      .filter(({ id }) => isLocalSession(id))
      .map(({ state }) => state);
    const isThrottled =
      localStates.includes('recording') &&
      progressTable.getInputDigest(lot.id) !== undefined &&
      clock.getMonotonicMs() - progressTimeMs < LIVE_PROGRESS_INTERVAL_MS;
    if (hasSessions(lot.id) && !isThrottled) {
      progressTimeMs = clock.getMonotonicMs();
      const { coveredAreaM2, lotCompliancePct } = summary;
      const entry = {
        inputDigest: calculateInputDigest(inputs),
        progress: { coveredAreaM2, lotCompliancePct },
      };
      progressTable.setEntry(
        lot.id,
        entry,
        localStates.every(state => state === 'completed'),
      );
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
