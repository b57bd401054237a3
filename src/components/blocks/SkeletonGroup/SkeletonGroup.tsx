import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

interface SkeletonGroupProps {
  className?: string;
  children: ReactNode;
}

/** Pulses a loading layout, and presents it to screen readers as one progress indicator. */
export function SkeletonGroup({className, children}: SkeletonGroupProps): ReactElement {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, {duration: 800}), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}
    >
      <View className={className}>{children}</View>
    </Animated.View>
  );
}
