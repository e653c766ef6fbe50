import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/themes';
import { AppText } from '../AppText';

interface FieldFrameProps {
  ref?: Ref<View>;
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function FieldFrame({ ref, label, hint, error, children }: FieldFrameProps): ReactElement {
  const { tw } = useTheme();
  const note = error ?? hint;
  return (
    <View ref={ref} style={tw`gap-1.5`}>
      <AppText variant="fieldLabel" color="muted" style={tw`px-2`}>
        {label}
      </AppText>
      {children}
      {note ? (
        <AppText
          aria-live="polite"
          variant="caption"
          color={error ? 'error' : 'muted'}
          style={tw`px-2`}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

/** Two short fields side by side. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row gap-3`}>
      <View style={tw`flex-1`}>{children[0]}</View>
      <View style={tw`flex-1`}>{children[1]}</View>
    </View>
  );
}
