import { useId, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/themes';
import { AppText } from './AppText';

/** Fills its parent, which must clip it. */
export function HeroGradient(): ReactElement {
  const { tw, colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={tw`absolute inset-0`}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.heroStart} />
            <Stop offset="0.5" stopColor={colors.heroMiddle} />
            <Stop offset="1" stopColor={colors.heroEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface HeroCardProps {
  label: string;
  value: string;
  unit?: string;
  /** `title` suits a value in words. */
  valueVariant?: 'display' | 'title';
  badge?: ReactNode;
  secondaryValues?: { label: string; value: string }[];
  /** Shown below the value. Text needs the colour `onHero` or `onHeroMuted`. */
  children?: ReactNode;
}

export function HeroCard({
  label,
  value,
  unit,
  valueVariant = 'display',
  badge,
  secondaryValues = [],
  children,
}: HeroCardProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1 overflow-hidden rounded-hero bg-heroMiddle p-5`}>
      <HeroGradient />
      <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
        <AppText variant="overline" color="onHeroMuted" style={tw`shrink`}>
          {label}
        </AppText>
        {badge}
      </View>
      <View accessible style={tw`flex-row flex-wrap items-baseline gap-x-2`}>
        <AppText variant={valueVariant} color="onHero" style={tw`shrink`}>
          {value}
        </AppText>
        {unit ? (
          <AppText variant="label" color="onHeroMuted">
            {unit}
          </AppText>
        ) : null}
      </View>
      {children}
      {secondaryValues.length > 0 && (
        <View style={tw`mt-2 flex-row flex-wrap gap-3 border-t border-heroOutline pt-3`}>
          {secondaryValues.map(item => (
            <View accessible key={item.label} style={tw`grow`}>
              <AppText variant="overline" color="onHeroMuted">
                {item.label}
              </AppText>
              <AppText variant="heading" color="onHero">
                {item.value}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
