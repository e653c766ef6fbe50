import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../theme/themes';
import { MOTION_DURATION_MS } from '../theme/tokens';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface Choice<T> {
  value: T;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<T> {
  choices: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

interface TabsProps<T> extends ChoiceProps<T> {
  /** Icons above smaller labels, for many tabs in a narrow row. */
  isStacked?: boolean;
  /** `radio` when the control sets a value instead of switching content. */
  itemRole?: 'tab' | 'radio';
  isDisabled?: boolean;
}

export function Tabs<T extends string | number>({
  choices,
  value,
  onChange,
  isStacked = false,
  itemRole = 'tab',
  isDisabled = false,
}: TabsProps<T>): ReactElement {
  const { tw } = useTheme();
  const tabWidthPct = 100 / choices.length;
  const offsetPct = choices.findIndex(choice => choice.value === value) * tabWidthPct;
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withTiming(`${offsetPct}%` as const, { duration: MOTION_DURATION_MS }),
  }));

  return (
    <View style={tw.style('bg-neutralTint p-1', isStacked ? 'rounded-card' : 'rounded-full')}>
      <View role={itemRole === 'tab' ? 'tablist' : 'radiogroup'} style={tw`flex-row`}>
        <Animated.View
          style={[
            tw.style('absolute inset-y-0 bg-primary', isStacked ? 'rounded-block' : 'rounded-full'),
            { width: `${tabWidthPct}%` },
            indicatorStyle,
          ]}
        />
        {choices.map(choice => {
          const isSelected = choice.value === value;
          const color = isSelected ? 'onPrimary' : 'text';
          return (
            <AppPressable
              key={choice.value}
              role={itemRole}
              aria-label={choice.label}
              {...(itemRole === 'tab'
                ? { 'aria-selected': isSelected }
                : { 'aria-checked': isSelected })}
              isDisabled={isDisabled && !isSelected}
              onPress={() => onChange(choice.value)}
              style={[
                tw.style(
                  'items-center justify-center',
                  isStacked ? 'min-h-14 gap-1' : 'min-h-12 flex-row gap-1.5 px-1',
                ),
                { width: `${tabWidthPct}%` },
              ]}>
              {choice.icon && <Icon name={choice.icon} size={15} color={color} />}
              <AppText
                variant={isStacked ? 'fieldLabel' : 'label'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={tw`shrink`}>
                {choice.label}
              </AppText>
            </AppPressable>
          );
        })}
      </View>
    </View>
  );
}
