import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/themes';
import { AppPressable } from './AppPressable';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the touch target, because a native switch is too small for gloves. */
export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps): ReactElement {
  const { tw } = useTheme();
  const track = (
    <View
      style={tw.style(
        'h-8 w-13 justify-center rounded-full border px-1',
        isOn ? 'items-end border-primary bg-primary' : 'border-inputOutline bg-inset',
      )}>
      <View
        style={tw.style('h-5.5 w-5.5 rounded-full', isOn ? 'bg-onPrimary' : 'bg-inputOutline')}
      />
    </View>
  );
  return (
    <AppPressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={hint}
      onPress={() => onChange(!isOn)}>
      <ListRow title={label} subtitle={hint} trailing={track} />
    </AppPressable>
  );
}
