import type { SyncPhase, SyncStatus } from '../networking/sync/types';
import { useLocalization } from './useLocalization';
import { useSyncStatus } from './useSyncStatus';

export type SyncHeadline = Exclude<SyncPhase, 'idle'> | 'synced' | 'waiting' | 'attention';

function selectHeadline({ phase, conflicts, refusals, pendingCount }: SyncStatus): SyncHeadline {
  if (phase !== 'idle' && phase !== 'syncing') {
    return phase;
  }
  if (conflicts.length + refusals.length > 0) {
    return 'attention';
  }
  if (phase === 'syncing') {
    return phase;
  }
  return pendingCount > 0 ? 'waiting' : 'synced';
}

export function useSyncHeadline(): { headline: SyncHeadline; text: string } {
  const { t } = useLocalization();
  const headline = useSyncStatus(selectHeadline);
  return { headline, text: t(`sync.headline.${headline}`) };
}
