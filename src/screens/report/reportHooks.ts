import { useCallback } from 'react';
import { useAccountStore } from '../../hooks/useAccountStore';
import { useDerivedRecords } from '../../hooks/useDerivedRecords';
import { useHasMissingSamples } from '../../hooks/useHasMissingSamples';
import { useLocalization } from '../../hooks/useLocalization';
import { useSetting } from '../../hooks/useSetting';
import type { ReportOptions } from '../../report/buildReportHtml';
import { calculateReportDigest } from '../../report/reportDigest';
import { readReportInputs } from '../../report/reportInputs';
import type { LotCompaction } from '../../storage/compaction/types';

/** For queries that also run offline and whose large results are not kept after their last use. */
export const LOCAL_QUERY_OPTIONS = {
  networkMode: 'always',
  retry: false,
  staleTime: Infinity,
  gcTime: 0,
} as const;

type SharedOptionName = 'localization' | 'thresholds' | 'authorName' | 'hasMissingSamples';

/** The options that the preview and the PDF have in common. */
export function useReportOptions(lotId: string): Required<Pick<ReportOptions, SharedOptionName>> {
  return {
    localization: useLocalization(),
    thresholds: useSetting('colorThresholds'),
    authorName: useAccountStore(({ account }) => account?.displayName || account?.email || ''),
    hasMissingSamples: useHasMissingSamples(lotId),
  };
}

/** Null while `compaction` is. */
export function useCurrentDigest(compaction: LotCompaction | null): string | null {
  return useDerivedRecords(
    useCallback(
      repository => compaction && calculateReportDigest(readReportInputs(repository, compaction)),
      [compaction],
    ),
  );
}
