import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, type SharedValue} from 'react-native-reanimated';
import {SCRIM_COLOR} from '@/theme/shadows';

interface SheetBackdropProps {
  animatedIndex: SharedValue<number>;
  onPress: () => void;
}

/** Hidden from screen readers, which use the sheet's Close button. */
export function SheetBackdrop({animatedIndex, onPress}: SheetBackdropProps): ReactElement {
  const opacityStyle = useAnimatedStyle(() => ({opacity: Math.min(1, animatedIndex.get() + 1)}));
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, {backgroundColor: SCRIM_COLOR}, opacityStyle]}
    >
      <Pressable tabIndex={-1} onPress={() => onPress()} className="flex-1" />
    </Animated.View>
  );
}
