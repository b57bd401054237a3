import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Skeleton} from '@/components/blocks/Skeleton/Skeleton';
import {SkeletonGroup} from '@/components/blocks/SkeletonGroup/SkeletonGroup';

export function ChatSkeleton(): ReactElement {
  return (
    <View className="flex-1 justify-end overflow-hidden">
      <SkeletonGroup className="gap-2.5 p-4">
        <Skeleton className="ml-10 h-20 w-3/5 rounded-[18px]" />
        <Skeleton className="h-11 w-1/2 self-end rounded-[18px]" />
        <Skeleton className="ml-10 h-16 w-2/3 rounded-[18px]" />
        <Skeleton className="h-16 w-3/5 self-end rounded-[18px]" />
      </SkeletonGroup>
    </View>
  );
}
