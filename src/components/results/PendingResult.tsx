import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/themes';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconPlate } from '../IconPlate';
import { ProgressBar } from '../ProgressBar';

interface PendingResultProps {
  label: string;
  progressRatio: number;
}

/** Fills the content area while a result is calculated. */
export function PendingResult({ label, progressRatio }: PendingResultProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Card style={tw`mx-4 mb-4 flex-1 items-center justify-center`}>
      <View style={tw`w-60 items-center gap-3`}>
        <IconPlate icon="hourglass-half" size={48} />
        <AppText variant="label" color="muted" style={tw`text-center`}>
          {label}
        </AppText>
        <ProgressBar ratio={progressRatio} label={label} />
      </View>
    </Card>
  );
}
