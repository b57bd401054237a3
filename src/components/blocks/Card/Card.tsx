import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {SHADOWS} from '@/theme/shadows';

interface CardProps {
  onPress?: () => void;
  /** For a card above the map. */
  isFloating?: boolean;
  'aria-label'?: string;
  className?: string;
  children: ReactNode;
}

export function Card({onPress, isFloating = false, className, ...props}: CardProps): ReactElement {
  const surface = {
    className: twMerge('rounded-[18px] bg-card p-4', className),
    style: isFloating ? SHADOWS.floating : SHADOWS.card,
    ...props,
  };
  return onPress ? (
    <Touchable onPress={() => onPress()} pressedScale={0.985} {...surface} />
  ) : (
    <View {...surface} />
  );
}
