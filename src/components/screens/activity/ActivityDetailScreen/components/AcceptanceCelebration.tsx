import type {ParticipationStatus} from '@sillage/domain/participations/participation';
import {range} from 'es-toolkit';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {Icon} from '@/components/blocks/Icon/Icon';
import {useColors} from '@/hooks/useColors';
import {useToast} from '@/hooks/useToast';
import type {ColorToken} from '@/theme/colors';
import {SHADOWS} from '@/theme/shadows';

const DURATION_MS = 1800;
const PARTICLE_COUNT = 28;
const PARTICLE_COLORS: ColorToken[] = ['highlight', 'run', 'walk', 'bike', 'skate'];
// The golden angle spreads any number of particles evenly.
const ANGLE_STEP = Math.PI * (3 - Math.sqrt(5));
const FALL_DISTANCE = 140;

function Particle({index, progress}: {index: number; progress: SharedValue<number>}): ReactElement {
  const backgroundColor = useColors()[PARTICLE_COLORS[index % PARTICLE_COLORS.length] ?? 'primary'];
  const angle = index * ANGLE_STEP;
  const radius = 80 + (110 * index) / PARTICLE_COUNT;
  const style = useAnimatedStyle(() => {
    const time = progress.get();
    const distance = radius * (1 - (1 - time) ** 4);
    return {
      opacity: interpolate(time, [0, 0.05, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        {translateX: Math.cos(angle) * distance},
        {translateY: Math.sin(angle) * distance + FALL_DISTANCE * time ** 2},
        {rotate: `${angle + time * 8}rad`},
      ],
    };
  });

  return (
    <Animated.View
      style={[
        {position: 'absolute', width: 8, height: 14, borderRadius: 3, backgroundColor},
        style,
      ]}
    />
  );
}

function Celebration(): ReactElement | null {
  const {t} = useTranslation();
  const toast = useToast();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const checkStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.08, 0.75, 1], [0, 1, 1, 0]),
    transform: [{scale: interpolate(progress.get(), [0, 0.12, 0.2, 1], [0.3, 1.15, 1, 1])}],
  }));
  const showToast = useEffectEvent(() => toast.showSuccess(t('activity.request.accepted')));

  useEffect(() => {
    showToast();
    progress.set(withTiming(1, {duration: DURATION_MS, easing: Easing.linear}));
  }, [progress]);

  if (isMotionReduced) {
    return null;
  }
  return (
    <View
      aria-hidden
      className="absolute inset-0 items-center justify-center overflow-hidden"
      style={{pointerEvents: 'none'}}
    >
      {range(PARTICLE_COUNT).map((index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
      <Animated.View style={checkStyle}>
        <View
          className="h-24 w-24 items-center justify-center rounded-full bg-highlight"
          style={SHADOWS.floating}
        >
          <Icon name="check-bold" size={52} color="onHighlight" />
        </View>
      </Animated.View>
    </View>
  );
}

/** Plays when a request that was pending, on screen or in the cache, turns out accepted. */
export function AcceptanceCelebration({
  status,
}: {
  status: ParticipationStatus | undefined;
}): ReactElement | null {
  const [wasPending, setWasPending] = useState(false);
  if (status === 'pending' && !wasPending) {
    setWasPending(true);
  }
  return wasPending && status === 'accepted' ? <Celebration /> : null;
}
