import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/themes';
import type { ColorName } from '../theme/tokens';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'danger' | 'plain' | 'link';

const VARIANTS: Record<ButtonVariant, { classNames: string; color: ColorName }> = {
  primary: { classNames: 'bg-primary', color: 'onPrimary' },
  secondary: { classNames: 'bg-card border border-outline', color: 'text' },
  tinted: { classNames: 'bg-successTint', color: 'success' },
  danger: { classNames: 'bg-errorTint', color: 'error' },
  plain: { classNames: '', color: 'text' },
  link: { classNames: '', color: 'success' },
};

const SIZES = {
  small: { classNames: 'min-h-12 px-4', textVariant: 'label', iconSize: 14 },
  medium: { classNames: 'min-h-14 px-5', textVariant: 'strong', iconSize: 16 },
  large: { classNames: 'min-h-18 px-4', textVariant: 'subheading', iconSize: 20 },
} as const;

interface ButtonProps extends Omit<AppPressableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  /** `large` is for the main actions in the cab. */
  size?: keyof typeof SIZES;
  /** Only needed when `onPress` does not return the promise of the work. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  isBusy = false,
  style,
  onPress,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { tw, colors } = useTheme();
  const { classNames: variantClassNames, color } = VARIANTS[variant];
  const { classNames: sizeClassNames, textVariant, iconSize } = SIZES[size];
  return (
    <AppPressable
      aria-label={label}
      onPress={() => (isBusy ? undefined : onPress())}
      style={[
        tw.style(
          'flex-row items-center justify-center gap-2 rounded-full py-1',
          variantClassNames,
          sizeClassNames,
        ),
        style,
      ]}
      {...pressableProps}>
      {isPending => (
        <>
          {isPending || isBusy ? (
            <ActivityIndicator aria-hidden color={colors[color]} />
          ) : (
            icon && <Icon name={icon} size={iconSize} color={color} />
          )}
          <AppText variant={textVariant} color={color} style={tw`shrink text-center`}>
            {label}
          </AppText>
        </>
      )}
    </AppPressable>
  );
}

interface IconButtonProps extends Omit<AppPressableProps, 'children'> {
  /** Read by screen readers. */
  label: string;
  icon: IconName;
  variant?: ButtonVariant;
  size?: number;
}

export function IconButton({
  label,
  icon,
  variant = 'plain',
  size = 48,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { tw } = useTheme();
  const { classNames, color } = VARIANTS[variant];
  return (
    <AppPressable
      aria-label={label}
      style={[
        tw.style('items-center justify-center rounded-full', classNames),
        { width: size, height: size },
        style,
      ]}
      {...pressableProps}>
      <Icon name={icon} color={color} />
    </AppPressable>
  );
}
