import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useAction } from '../hooks/useAction';
import { useAppServices } from '../hooks/useAppServices';
import { useTheme } from '../theme/themes';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.96;
const PRESS_SPRING = { duration: 120, dampingRatio: 0.8 };
const DOUBLE_TAP_INTERVAL_MS = 500;

export interface AppPressableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPress' | 'disabled'
> {
  /** While a returned promise is pending, presses are ignored. A failure is shown as a toast. */
  onPress: () => unknown;
  isDisabled?: boolean;
  /** Ignores the second tap of a double tap, for a control whose meaning changes when pressed. */
  isDebounced?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((isPending: boolean) => ReactNode);
}

export function AppPressable({
  onPress,
  isDisabled = false,
  isDebounced = false,
  style,
  children,
  ...pressableProps
}: AppPressableProps): ReactElement {
  const { tw } = useTheme();
  const { clock, device } = useAppServices();
  const { runAction, isPending } = useAction(onPress);
  const [isPressed, setIsPressed] = useState(false);
  const lastPressMsRef = useRef(-Infinity);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function updatePressed(value: boolean): void {
    setIsPressed(value);
    scale.set(withSpring(value ? PRESSED_SCALE : 1, PRESS_SPRING));
  }

  function handlePress(): void {
    const nowMs = clock.getMonotonicMs();
    if (isDebounced && nowMs - lastPressMsRef.current < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    lastPressMsRef.current = nowMs;
    device.triggerHaptic('selection');
    runAction();
  }

  return (
    <AnimatedPressable
      role="button"
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => updatePressed(true)}
      onPressOut={() => updatePressed(false)}
      style={[style, tw.style(isPressed && 'opacity-80', isDisabled && 'opacity-40'), scaleStyle]}
      {...pressableProps}>
      {typeof children === 'function' ? children(isPending) : children}
    </AnimatedPressable>
  );
}
