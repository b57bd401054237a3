import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {twMerge} from 'tailwind-merge';
import {useColorScheme} from '@/hooks/useColorScheme';
import {SHADOWS} from '@/theme/shadows';

const TIMING = {duration: 200};

export function SegmentThumb({x, width}: {x: number; width: number}): ReactElement {
  const background = useColorScheme() === 'dark' ? 'bg-foreground/15' : 'bg-card';
  const positionStyle = useAnimatedStyle(() => ({
    width: withTiming(width, TIMING),
    transform: [{translateX: withTiming(x, TIMING)}],
  }));

  return (
    <Animated.View style={[{position: 'absolute', top: 0, bottom: 0, left: 0}, positionStyle]}>
      <View
        className={twMerge('m-[3px] flex-1 rounded-[11px]', background)}
        style={SHADOWS.control}
      />
    </Animated.View>
  );
}
