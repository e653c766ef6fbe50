import type { Clock } from '../../platform/clock';
import { createTaskQueue } from '../../platform/taskQueue';
import type { LotReference, LotRegistry } from './lotRegistry';

/** Loads lots one at a time in the background, which updates their progress. */
export interface ProgressRefresher {
  requestRefresh(lotId: string): void;
  stopRefreshing(): void;
}

export function createProgressRefresher(registry: LotRegistry, clock: Clock): ProgressRefresher {
  const enqueueTask = createTaskQueue();
  const pendingLotIds = new Set<string>();
  // The latest lot stays open, so that each chunk of a download does not load and save its cache.
  let latestReference: LotReference | null = null;

  async function refreshLot(lotId: string): Promise<void> {
    await clock.yieldThread();
    if (pendingLotIds.delete(lotId)) {
      const reference = registry.acquireLot(lotId);
      latestReference?.releaseLot();
      latestReference = reference;
      await reference.model.loadSnapshot();
    }
  }

  return {
    requestRefresh(lotId) {
      if (!pendingLotIds.has(lotId)) {
        pendingLotIds.add(lotId);
        // After a failure the lot has no progress; opening it shows the error.
        enqueueTask(() => refreshLot(lotId)).catch(() => undefined);
      }
    },
    stopRefreshing: () => pendingLotIds.clear(),
  };
}
