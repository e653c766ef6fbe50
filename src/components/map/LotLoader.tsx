import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { useLotCompaction } from '../../hooks/useLotCompaction';
import type { LotCompaction, LotCompactionState } from '../../storage/compaction/types';
import { useTheme } from '../../theme/themes';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconPlate } from '../IconPlate';
import { ProgressBar } from '../ProgressBar';

interface LotLoadStatusProps {
  state: Exclude<LotCompactionState, { status: 'ready' }>;
  onRetry: () => void;
}

export function LotLoadStatus({ state, onRetry }: LotLoadStatusProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  return (
    <ScrollView
      style={tw`min-h-40 rounded-card border border-outline bg-card`}
      contentContainerStyle={tw`grow items-center justify-center gap-2 p-4`}>
      {state.status === 'error' ? (
        <>
          <IconPlate icon="triangle-exclamation" tone="error" size={48} />
          <AppText role="heading" variant="strong" style={tw`text-center`}>
            {t('map.loadFailed.title')}
          </AppText>
          <AppText variant="small" color="muted" style={tw`text-center`}>
            {t('map.loadFailed.message')}
          </AppText>
          <Button
            style={tw`mt-2`}
            icon="rotate-right"
            label={t('common.retry')}
            onPress={onRetry}
          />
        </>
      ) : (
        <View style={tw`w-full max-w-60 items-center gap-3`}>
          <IconPlate icon="map" tone="success" size={48} />
          <AppText variant="label" color="muted">
            {t('map.loading')}
          </AppText>
          <ProgressBar ratio={state.progressRatio} label={t('map.loading')} />
        </View>
      )}
    </ScrollView>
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
