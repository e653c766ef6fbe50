import { useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand';
import type { LotCompactionState, LotHandle } from '../storage/compaction/types';
import { useAccountServices } from './useAccountServices';
import { useForegroundStore } from './useForegroundStore';

const UNOPENED_STORE = createStore<LotCompactionState>(() => ({
  status: 'loading',
  progressRatio: 0,
}));

interface LotCompactionResult {
  state: LotCompactionState;
  retryLoad: () => void;
}

/** Holds the lot open while mounted. The caller renders again whenever its cells change. */
export function useLotCompaction(lotId: string): LotCompactionResult {
  const { compactionService } = useAccountServices().storage;
  const [handle, setHandle] = useState<LotHandle | null>(null);

  useLayoutEffect(() => {
    const openedHandle = compactionService.openLot(lotId);
    setHandle(openedHandle);
    return () => openedHandle.closeLot();
  }, [compactionService, lotId]);

  const state = useForegroundStore(handle?.store ?? UNOPENED_STORE, lotState => lotState);
  return { state, retryLoad: () => handle?.retryLoad() };
}
