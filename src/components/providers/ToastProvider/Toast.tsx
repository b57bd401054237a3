import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {SHADOWS} from '@/theme/shadows';

const TRANSITION = {duration: 200};
const MIN_DURATION_MS = 3500;
const DURATION_PER_CHARACTER_MS = 65;

const ICONS = {
  success: 'check-circle',
  error: 'alert-circle',
  info: 'information',
} satisfies Record<string, IconName>;

export type ToastTone = keyof typeof ICONS;

interface ToastProps {
  tone: ToastTone;
  message: string;
  onDismiss: () => void;
}

export function Toast({tone, message, onDismiss}: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (progress.get() - 1) * 24}],
  }));

  useEffect(() => {
    const durationMs = Math.max(MIN_DURATION_MS, message.length * DURATION_PER_CHARACTER_MS);
    progress.set(withTiming(1, TRANSITION));
    const timeouts = [
      setTimeout(() => progress.set(withTiming(0, TRANSITION)), durationMs),
      setTimeout(onDismiss, durationMs + TRANSITION.duration),
    ];
    return () => timeouts.forEach(clearTimeout);
  }, [message, onDismiss, progress]);

  return (
    <Animated.View style={[styles.container, {top: insets.top + 8}, transitionStyle]}>
      <View
        accessible
        role="alert"
        className={`max-w-full flex-row items-center gap-2.5 rounded-button px-4 py-3.5 ${tone === 'error' ? 'bg-danger' : 'bg-foreground'}`}
        style={SHADOWS.floating}
      >
        <Icon name={ICONS[tone]} size={20} color="canvas" />
        <Text variant="control" color="canvas" className="shrink">
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 16,
    right: 16,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
