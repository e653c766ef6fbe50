import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { ProgressBar } from '../../components/ProgressBar';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';
import type { Playback } from './usePlayback';

const THUMB_SIZE = 26;
const ACCESSIBILITY_STEP_RATIO = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function TimeSlider({ playback }: { playback: Playback }): ReactElement {
  const { t, formatter } = useLocalization();
  const { tw } = useTheme();
  const [trackWidth, setTrackWidth] = useState(1);
  const { elapsedS, durationS, seekTime } = playback;
  const ratio = elapsedS / durationS;

  function seekRatio(newRatio: number): void {
    seekTime(Math.min(Math.max(newRatio, 0), 1) * durationS);
  }

  function seekTouch({ x }: { x: number }): void {
    seekRatio((x - THUMB_SIZE / 2) / trackWidth);
  }

  const pan = usePanGesture({
    testID: 'timeSliderPan',
    disableReanimated: true,
    minDistance: 0,
    onBegin: seekTouch,
    onUpdate: seekTouch,
  });

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        // On iOS, role="slider" sets no trait, and VoiceOver cannot move the slider.
        accessibilityRole="adjustable"
        aria-label={t('training.replay.time')}
        aria-valuetext={formatter.formatDuration(elapsedS)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          seekRatio(ratio + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_RATIO)
        }
        onLayout={event => setTrackWidth(event.nativeEvent.layout.width - THUMB_SIZE)}
        style={[tw`h-12 justify-center`, { paddingHorizontal: THUMB_SIZE / 2 }]}>
        <ProgressBar ratio={ratio} />
        <View
          style={[
            tw`absolute rounded-full border-2 border-success bg-card`,
            { width: THUMB_SIZE, height: THUMB_SIZE, left: ratio * trackWidth },
          ]}
        />
      </View>
    </GestureDetector>
  );
}
