import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '../theme/themes';
import type { Tone } from '../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconPlate } from './IconPlate';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={[tw`gap-3 rounded-card border border-outline bg-card p-4`, style]}
      {...viewProps}
    />
  );
}

interface CardHeadingProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  trailing?: ReactNode;
}

export function CardHeading({
  title,
  subtitle,
  icon,
  tone,
  trailing,
}: CardHeadingProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-3`}>
      {icon && <IconPlate icon={icon} tone={tone} />}
      <View style={tw`flex-1`}>
        <AppText role="heading" variant="strong">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

export function Divider(): ReactElement {
  const { tw } = useTheme();
  return <View style={tw`h-px bg-outline`} />;
}
