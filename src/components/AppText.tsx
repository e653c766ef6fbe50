import type { ReactElement } from 'react';
import { Platform, Text, type TextProps } from 'react-native';
import { useTheme } from '../theme/themes';
import { MAX_FONT_SCALE, TEXT_STYLES, type ColorName, type TextVariant } from '../theme/tokens';

/** iOS shrinks fitted text to 4 pt when a rounding error makes its frame lower than `lineHeight`. */
const FITTED_TEXT_STYLE = Platform.select({ ios: { lineHeight: undefined } });

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  'aria-live'?: 'polite';
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      // Unlike View, Text does not convert aria-live.
      accessibilityLiveRegion={textProps['aria-live']}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        style,
        textProps.adjustsFontSizeToFit && FITTED_TEXT_STYLE,
      ]}
      {...textProps}
    />
  );
}
