import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { HeroGradient } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useLocalization } from '../../hooks/useLocalization';
import { useRepositoryValue } from '../../hooks/useRecords';
import { useTheme } from '../../theme/themes';
import { findLastRecordedLot } from './projectListModel';

/** A shortcut to the last recorded lot. The recording bar replaces it during a recording. */
export function ContinueCard(): ReactElement | null {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { storage, recording } = useAccountServices();
  const isRecorderIdle = useStore(recording.recorder.store, state => state.recording === null);
  const lot = useRepositoryValue(repository =>
    findLastRecordedLot(repository, storage.installationId),
  );

  if (lot === undefined || !isRecorderIdle) {
    return null;
  }
  return (
    <AppPressable
      aria-label={t('projects.continueRolling')}
      accessibilityHint={lot.name}
      onPress={() => navigation.navigate('MachineConnection', { lotId: lot.id })}
      style={tw`flex-row items-center gap-4 overflow-hidden rounded-hero bg-heroMiddle py-4 pl-5 pr-4`}>
      <HeroGradient />
      <View style={tw`flex-1`}>
        <AppText variant="overline" color="onHeroMuted">
          {t('projects.continueRolling')}
        </AppText>
        <AppText variant="heading" color="onHero" numberOfLines={1}>
          {lot.name}
        </AppText>
        <AppText variant="caption" color="onHeroMuted" numberOfLines={1}>
          {storage.repository.getRecord('projects', lot.projectId)?.name}
        </AppText>
      </View>
      <View style={tw`h-14 w-14 items-center justify-center rounded-full bg-primary`}>
        <Icon name="play" color="onPrimary" />
      </View>
    </AppPressable>
  );
}
