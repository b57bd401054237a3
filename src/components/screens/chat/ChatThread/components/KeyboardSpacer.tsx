import type {ReactElement} from 'react';
import {useReanimatedKeyboardAnimation} from 'react-native-keyboard-controller';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BOTTOM_BAR_PADDING} from '@/components/blocks/BottomBar/BottomBar';

/** Grows with the keyboard under a BottomBar, whose safe-area padding the keyboard may cover. */
export function KeyboardSpacer(): ReactElement {
  const insets = useSafeAreaInsets();
  // The library reports the height as a negative offset.
  const {height: keyboardOffset} = useReanimatedKeyboardAnimation();
  const coveredPadding = Math.max(insets.bottom - BOTTOM_BAR_PADDING, 0);
  const style = useAnimatedStyle(() => ({
    height: Math.max(-keyboardOffset.get() - coveredPadding, 0),
  }));

  return <Animated.View style={style} />;
}
