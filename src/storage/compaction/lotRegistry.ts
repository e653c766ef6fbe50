import { LotModel, type LotModelOptions } from './LotModel';

export interface LotReference {
  model: LotModel;
  /** Idempotent. */
  releaseLot(): void;
}

/** Holds one model per lot for as long as the lot has a reference. */
export interface LotRegistry {
  acquireLot(lotId: string): LotReference;
  findModel(lotId: string): LotModel | undefined;
  /** Final: a lot that is acquired afterwards does not load. */
  stopModels(): void;
}

export function createLotRegistry(options: LotModelOptions): LotRegistry {
  const entriesByLotId = new Map<string, { model: LotModel; references: Set<LotReference> }>();
  let isStopped = false;

  function acquireLot(lotId: string): LotReference {
    const entry = entriesByLotId.get(lotId) ?? {
      model: new LotModel(lotId, options),
      references: new Set(),
    };
    const { model, references } = entry;
    const reference: LotReference = {
      model,
      releaseLot() {
        if (references.delete(reference) && references.size === 0) {
          entriesByLotId.delete(lotId);
          model.saveCache();
          model.stopUpdates();
        }
      },
    };
    if (isStopped) {
      model.stopUpdates();
    } else {
      entriesByLotId.set(lotId, entry);
      references.add(reference);
      model.notifyRecords();
    }
    return reference;
  }

  return {
    acquireLot,
    findModel: lotId => entriesByLotId.get(lotId)?.model,
    stopModels() {
      isStopped = true;
      entriesByLotId.forEach(({ model, references }) => {
        model.stopUpdates();
        references.clear();
      });
      entriesByLotId.clear();
    },
  };
}
