import type {ReactElement} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';

/** One bar of a loading layout. Put bars inside a SkeletonGroup. */
export function Skeleton({className}: {className: string}): ReactElement {
  return <View className={twMerge('rounded-lg bg-muted/15', className)} />;
}
