import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/themes';
import type { Tone } from '../theme/tokens';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconPlate } from './IconPlate';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Defaults to a chevron when the row has `onPress`. It must then contain no control. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const { tw } = useTheme();
  const rowStyle = tw`min-h-14 flex-row items-center gap-3`;
  const content = (
    <>
      {icon && <IconPlate icon={icon} tone={tone} />}
      <View style={tw`flex-1`}>
        <AppText variant="label">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (onPress === undefined) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <AppPressable
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={rowStyle}>
      {content}
      {trailing === undefined && <Icon name="chevron-right" size={14} color="muted" />}
    </AppPressable>
  );
}
