import type {ReactElement} from 'react';
import {useReanimatedKeyboardAnimation} from 'react-native-keyboard-controller';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useKeyboardOverlap} from '@/components/blocks/BottomBar/BottomBar';

/** Placed under a BottomBar, it grows with the keyboard and so lifts the bar. */
export function KeyboardSpacer(): ReactElement {
  const keyboardOverlap = useKeyboardOverlap();
  // The library reports the height as a negative offset.
  const {height: keyboardOffset} = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({
    height: Math.max(-keyboardOffset.get() - keyboardOverlap, 0),
  }));

  return <Animated.View style={style} />;
}
