import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button, IconButton } from '../../../components/Button';
import { MAX_SOFT_SPOT_COUNT } from '../../../domain/recordLimits';
import type { Lot, LotLocation, TrainingRun } from '../../../domain/records';
import { useLocalization } from '../../../hooks/useLocalization';
import { useLiveState, useRecorder } from '../../../hooks/useRecorder';
import { useRepository } from '../../../hooks/useRecords';
import { useTheme } from '../../../theme/themes';
import { useLiveLayout } from '../useLiveLayout';
import { useRollerLocator } from '../useLotRecording';

interface SoftSpotControlsProps {
  lot: Lot;
  trainingRun: TrainingRun;
}

export function SoftSpotControls({ lot, trainingRun }: SoftSpotControlsProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const { paneWidth } = useLiveLayout();
  const repository = useRepository();
  const { liveStore } = useRecorder();
  const { geometry, locateRoller } = useRollerLocator(lot);
  const hasPosition = useLiveState(state => locateRoller(state) !== null);
  const locations = trainingRun.softSpotLocations;

  function saveLocations(softSpotLocations: LotLocation[]): void {
    repository.updateRecord('trainingRuns', trainingRun.id, { softSpotLocations });
  }

  function markSoftSpot(): void {
    const pose = locateRoller(liveStore.getState());
    if (pose !== null) {
      saveLocations([...locations, geometry.unprojectPoint(pose.point)]);
    }
  }

  return (
    <View style={tw`grow gap-2`}>
      <View style={tw`flex-row items-center gap-2 pl-3`}>
        <AppText variant="strong" aria-live="polite" style={tw`flex-1`}>
          {t('live.training.softSpotCount', { count: locations.length })}
        </AppText>
        <IconButton
          size={56}
          variant="secondary"
          icon="rotate-left"
          label={t('live.training.undoMark')}
          isDisabled={locations.length === 0}
          onPress={() => saveLocations(locations.slice(0, -1))}
        />
      </View>
      <Button
        size="large"
        variant="secondary"
        icon="location-dot"
        label={t('live.training.markSoftSpot')}
        isDebounced
        isDisabled={!hasPosition || locations.length >= MAX_SOFT_SPOT_COUNT}
        style={tw.style(
          'grow rounded-hero border-2 border-info bg-infoTint',
          paneWidth === null && 'h-36',
        )}
        onPress={markSoftSpot}
      />
    </View>
  );
}
