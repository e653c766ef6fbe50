import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../theme/themes';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

interface PendingResultProps {
  label: string;
  /** A spinner is shown when the progress is unknown. */
  progressRatio?: number;
}

/** Fills the content area while a result is calculated. */
export function PendingResult({ label, progressRatio }: PendingResultProps): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`mx-4 mb-4 flex-1 items-center justify-center rounded-card bg-neutralTint`}>
      <View style={tw`w-60 items-center gap-3`}>
        <AppText variant="label" color="muted" style={tw`text-center`}>
          {label}
        </AppText>
        {progressRatio === undefined ? (
          <ActivityIndicator aria-hidden color={colors.muted} />
        ) : (
          <ProgressBar ratio={progressRatio} label={label} />
        )}
      </View>
    </View>
  );
}
