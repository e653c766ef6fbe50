import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button, IconButton } from '../../components/Button';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';
import { TimeSlider } from './TimeSlider';
import type { Playback } from './usePlayback';

export function PlaybackControls({ playback }: { playback: Playback }): ReactElement {
  const { t, formatter } = useLocalization();
  const { tw } = useTheme();
  const { elapsedS, durationS, isPlaying, speedFactor } = playback;
  return (
    <View style={tw`flex-1 flex-row items-center gap-2`}>
      <IconButton
        variant="primary"
        size={56}
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'training.replay.pause' : 'training.replay.play')}
        onPress={playback.togglePlayback}
      />
      <View style={tw`flex-1`}>
        <TimeSlider playback={playback} />
        <View pointerEvents="none" style={tw`-mt-2 flex-row justify-between px-1`}>
          <AppText variant="fieldLabel">{formatter.formatTimer(elapsedS)}</AppText>
          <AppText variant="fieldLabel" color="muted">
            {formatter.formatTimer(durationS)}
          </AppText>
        </View>
      </View>
      <Button
        variant="secondary"
        size="small"
        label={`${speedFactor}×`}
        aria-label={t('training.replay.speed', { speedFactor })}
        onPress={playback.selectNextSpeed}
        style={tw`w-16 px-0`}
      />
    </View>
  );
}
