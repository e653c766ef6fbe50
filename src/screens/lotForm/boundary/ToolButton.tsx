import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { useTheme } from '../../../theme/themes';

interface ToolButtonProps {
  label: string;
  icon: IconName;
  isDisabled?: boolean;
  onPress: () => unknown;
}

export function ToolButton({ label, icon, ...pressableProps }: ToolButtonProps): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <AppPressable
      aria-label={label}
      style={tw`min-h-14 min-w-18 flex-1 items-center justify-center gap-1 rounded-block border border-outline bg-card`}
      {...pressableProps}>
      {isPending => (
        <>
          {isPending ? (
            <ActivityIndicator aria-hidden color={colors.text} style={tw`h-4`} />
          ) : (
            <Icon name={icon} size={16} />
          )}
          <AppText variant="fieldLabel" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </AppText>
        </>
      )}
    </AppPressable>
  );
}
