import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ActivityCardSkeleton} from '@/components/blocks/ActivityCardSkeleton/ActivityCardSkeleton';
import {Skeleton} from '@/components/blocks/Skeleton/Skeleton';

export function GroupSkeleton(): ReactElement {
  return (
    <View className="flex-1 gap-3 overflow-hidden px-4 pt-24">
      <Skeleton className="h-8 w-3/4" />
      <Skeleton className="h-4 w-3/5" />
      <Skeleton className="mt-2 h-11 rounded-[14px]" />
      <ActivityCardSkeleton count={2} />
    </View>
  );
}
