import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button, IconButton } from '../../../components/Button';
import { NUMBER_LIMITS } from '../../../domain/recordLimits';
import type { RecordFields, TrainingRun } from '../../../domain/records';
import { useLocalization } from '../../../hooks/useLocalization';
import { useRepository } from '../../../hooks/useRecords';
import { useTheme } from '../../../theme/themes';
import { CabSheet } from '../CabSheet';

const STEP_BUTTON_PROPS = { size: 56, variant: 'secondary' } as const;

interface EstimateSheetProps {
  trainingRun: TrainingRun;
  onFinish: () => Promise<void>;
  onClose: () => void;
}

export function EstimateSheet({
  trainingRun,
  onFinish,
  onClose,
}: EstimateSheetProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const repository = useRepository();
  const { estimatedPassCount, isEstimatedReady } = trainingRun;
  const passCount = estimatedPassCount ?? 0;

  function saveEstimate(changes: Partial<RecordFields<'trainingRuns'>>): void {
    repository.updateRecord('trainingRuns', trainingRun.id, changes);
  }

  return (
    <CabSheet title={t('live.training.estimateTitle')} onClose={onClose}>
      <AppText>{t('live.training.passQuestion')}</AppText>
      <View style={tw`flex-row items-center justify-center`}>
        <IconButton
          {...STEP_BUTTON_PROPS}
          icon="minus"
          label={t('live.training.fewerPasses')}
          isDisabled={passCount <= NUMBER_LIMITS.estimatedPassCount.min}
          onPress={() => saveEstimate({ estimatedPassCount: passCount - 1 })}
        />
        <AppText variant="display" aria-live="polite" style={tw`w-28 text-center`}>
          {estimatedPassCount ?? '?'}
        </AppText>
        <IconButton
          {...STEP_BUTTON_PROPS}
          icon="plus"
          label={t('live.training.morePasses')}
          isDisabled={passCount >= NUMBER_LIMITS.estimatedPassCount.max}
          onPress={() => saveEstimate({ estimatedPassCount: passCount + 1 })}
        />
      </View>
      <AppText>{t('live.training.readyQuestion')}</AppText>
      <View role="radiogroup" style={tw`flex-row gap-2`}>
        {[true, false].map(isReady => (
          <Button
            key={String(isReady)}
            role="radio"
            aria-checked={isReady === isEstimatedReady}
            variant={isReady === isEstimatedReady ? 'primary' : 'secondary'}
            label={t(isReady ? 'live.training.ready' : 'live.training.notReady')}
            style={tw`flex-1`}
            onPress={() => saveEstimate({ isEstimatedReady: isReady })}
          />
        ))}
      </View>
      <Button variant="danger" icon="stop" label={t('live.training.finish')} onPress={onFinish} />
    </CabSheet>
  );
}
