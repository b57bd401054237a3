import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {interpolate, type SharedValue, useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BackButton} from '@/routes/BackButton';

const FADE_START_OFFSET = 80;
const FADE_END_OFFSET = 140;

interface FloatingHeaderProps {
  /** The header turns opaque as the map scrolls away, so that no text passes under the status bar. */
  scrollOffset?: SharedValue<number>;
  children?: ReactNode;
}

export function FloatingHeader({scrollOffset, children}: FloatingHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset?.get() ?? 0,
      [FADE_START_OFFSET, FADE_END_OFFSET],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <View className="absolute inset-x-0 top-0 z-10" style={{paddingTop: insets.top}}>
      <Animated.View style={[StyleSheet.absoluteFill, backgroundStyle]}>
        <View className="flex-1 border-b border-border bg-canvas" />
      </Animated.View>
      <View className="flex-row justify-between px-4 py-2.5">
        <BackButton isFloating />
        <View className="flex-row gap-2">{children}</View>
      </View>
    </View>
  );
}
