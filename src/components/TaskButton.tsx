import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/themes';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';

interface TaskButtonProps extends ComponentProps<typeof Button> {
  busyLabel: string;
  /** Null while the task does not run. */
  progressRatio: number | null;
}

/** Starts a long task and shows its progress. */
export function TaskButton({
  label,
  busyLabel,
  progressRatio,
  ...buttonProps
}: TaskButtonProps): ReactElement {
  const { tw } = useTheme();
  const isBusy = progressRatio !== null;
  return (
    <View style={tw`gap-2`}>
      {isBusy && <ProgressBar ratio={progressRatio} label={busyLabel} />}
      <Button {...buttonProps} label={isBusy ? busyLabel : label} isBusy={isBusy} />
    </View>
  );
}
