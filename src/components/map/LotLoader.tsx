import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { useLotCompaction } from '../../hooks/useLotCompaction';
import type { LotCompaction, LotCompactionState } from '../../storage/compaction/types';
import { useTheme } from '../../theme/themes';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';
import { StateCard } from '../StateCard';

interface LotLoadStatusProps {
  state: Exclude<LotCompactionState, { status: 'ready' }>;
  onRetry: () => void;
}

export function LotLoadStatus({ state, onRetry }: LotLoadStatusProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  if (state.status === 'error') {
    return (
      <ScrollView contentContainerStyle={tw`grow justify-center`}>
        <StateCard
          icon="triangle-exclamation"
          tone="error"
          title={t('map.loadFailed.title')}
          message={t('map.loadFailed.message')}
          action={{ label: t('common.retry'), icon: 'rotate-right', onPress: onRetry }}
        />
      </ScrollView>
    );
  }
  return (
    <View
      style={tw`min-h-40 flex-1 items-center justify-center rounded-card border border-outline bg-card p-6`}>
      <View style={tw`w-full max-w-60 items-center gap-3`}>
        <AppText variant="label" color="muted">
          {t('map.loading')}
        </AppText>
        <ProgressBar ratio={state.progressRatio} label={t('map.loading')} />
      </View>
    </View>
  );
}

interface LotLoaderProps {
  lotId: string;
  children: (compaction: LotCompaction) => ReactNode;
}

/** Fills the content area of a screen with the load status until the lot is ready. */
export function LotLoader({ lotId, children }: LotLoaderProps): ReactNode {
  const { tw } = useTheme();
  const { state, retryLoad } = useLotCompaction(lotId);
  if (state.status === 'ready') {
    return children(state.compaction);
  }
  return (
    <View style={tw`flex-1 px-4 pb-4`}>
      <LotLoadStatus state={state} onRetry={retryLoad} />
    </View>
  );
}
