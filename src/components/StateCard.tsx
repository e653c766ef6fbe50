import type { ReactElement, ReactNode } from 'react';
import { useTheme } from '../theme/themes';
import type { Tone } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconPlate } from './IconPlate';

interface StateCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => unknown };
  /** Shown below the action. */
  children?: ReactNode;
}

/** An empty, error or permission state. */
export function StateCard({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: StateCardProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Card style={tw`w-full max-w-140 items-center self-center px-5 py-8`}>
      <IconPlate icon={icon} tone={tone} size={72} />
      <AppText role="heading" variant="subheading" style={tw`mt-1 text-center`}>
        {title}
      </AppText>
      <AppText variant="small" color="muted" style={tw`text-center`}>
        {message}
      </AppText>
      {action && <Button {...action} style={tw`mt-2 max-w-full px-8`} />}
      {children}
    </Card>
  );
}
