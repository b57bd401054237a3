import {useEffect, type ReactElement, type ReactNode} from 'react';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';

const TIMING = {duration: 220};
const RISE_DISTANCE = 10;

interface ListTransitionProps {
  children: ReactNode;
}

/** Fills its parent, and fades a list in when it mounts. Rows are recycled, so none animates alone. */
export function ListTransition({children}: ListTransitionProps): ReactElement {
  const progress = useSharedValue(0);
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * RISE_DISTANCE}],
  }));

  useEffect(() => progress.set(withTiming(1, TIMING)), [progress]);

  return <Animated.View style={[{flex: 1}, transitionStyle]}>{children}</Animated.View>;
}
