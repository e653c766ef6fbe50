import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/themes';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { ChoiceProps } from './Tabs';

/** A single choice among pills that wrap onto further rows. */
export function PillGroup<T extends string | number>({
  choices,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement {
  const { tw } = useTheme();
  return (
    <View role="radiogroup" style={tw`flex-row flex-wrap gap-x-2`}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <AppPressable
            key={choice.value}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={tw`max-w-full py-1.5`}>
            <View
              style={tw.style(
                'min-h-9 min-w-12 flex-row items-center justify-center gap-1.5 rounded-full border px-4',
                isSelected ? 'border-primary bg-primary' : 'border-outline bg-card',
              )}>
              {choice.icon && <Icon name={choice.icon} size={13} color={color} />}
              <AppText variant="label" color={color} numberOfLines={1} style={tw`shrink`}>
                {choice.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}
