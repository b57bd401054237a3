import {cssInterop} from 'nativewind';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A touch that starts a scroll is cancelled within this delay, so it dims nothing. */
const PRESS_IN_DELAY_MS = 50;

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A pressable that dims and shrinks on the UI thread. It owns `opacity` and `transform`. */
export function Touchable({pressedScale = 0.97, style, ...props}: TouchableProps): ReactElement {
  const progress = useSharedValue(0);
  const scaleDelta = useReducedMotion() ? 0 : 1 - pressedScale;
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() * 0.25,
    transform: [{scale: 1 - progress.get() * scaleDelta}],
  }));

  return (
    <AnimatedPressable
      role="button"
      unstable_pressDelay={PRESS_IN_DELAY_MS}
      onPressIn={() => progress.set(withTiming(1, {duration: 80}))}
      onPressOut={() => progress.set(withTiming(0, {duration: 160}))}
      style={[style, feedbackStyle]}
      {...props}
    />
  );
}

// Reanimated components ignore className, so it is resolved to a style before it reaches them.
cssInterop(Touchable, {className: 'style'});
