import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { KeyValueStore } from '../../platform/keyValueStore';
import type { CompactionService, LotProgress } from './types';

const KEY_PREFIX = 'progress/v1/';

interface ProgressEntry {
  inputDigest: number;
  progress: LotProgress;
}

/** The progress of each lot, with the digest of the records that it was calculated from. */
export interface ProgressTable {
  store: CompactionService['progressStore'];
  getInputDigest(lotId: string): number | undefined;
  /** With `isFinal` false, samples can follow without notice, so a restart discards the entry. */
  setEntry(lotId: string, entry: ProgressEntry, isFinal: boolean): void;
  removeEntry(lotId: string): void;
}

export function loadProgressTable(keyValueStore: KeyValueStore): ProgressTable {
  const inputDigestsByLotId = new Map<string, number>();
  const storedProgress: Record<string, LotProgress | undefined> = {};
  for (const key of keyValueStore.listKeys()) {
    const json = key.startsWith(KEY_PREFIX) ? keyValueStore.getString(key) : undefined;
    if (json !== undefined) {
      const entry: ProgressEntry = JSON.parse(json);
      const lotId = key.slice(KEY_PREFIX.length);
      inputDigestsByLotId.set(lotId, entry.inputDigest);
      storedProgress[lotId] = entry.progress;
    }
  }
  const store = createStore(() => storedProgress);

  function setProgress(lotId: string, progress: LotProgress | undefined): void {
    if (!shallow(store.getState()[lotId], progress)) {
      store.setState({ [lotId]: progress });
    }
  }

  function persistEntry(lotId: string, entry: ProgressEntry): boolean {
    try {
      keyValueStore.setString(KEY_PREFIX + lotId, JSON.stringify(entry));
      return true;
    } catch {
      // A missing entry is calculated again after a restart.
      return false;
    }
  }

  return {
    store,
    getInputDigest: lotId => inputDigestsByLotId.get(lotId),
    setEntry(lotId, entry, isFinal) {
      if (!isFinal || !persistEntry(lotId, entry)) {
        keyValueStore.removeKey(KEY_PREFIX + lotId);
      }
      inputDigestsByLotId.set(lotId, entry.inputDigest);
      setProgress(lotId, entry.progress);
    },
    removeEntry(lotId) {
      if (inputDigestsByLotId.delete(lotId)) {
        keyValueStore.removeKey(KEY_PREFIX + lotId);
        setProgress(lotId, undefined);
      }
    },
  };
}
