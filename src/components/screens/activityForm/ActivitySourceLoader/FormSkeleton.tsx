import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Skeleton} from '@/components/blocks/Skeleton/Skeleton';
import {SkeletonGroup} from '@/components/blocks/SkeletonGroup/SkeletonGroup';

export function FormSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-4 px-4 pt-2">
      <View className="flex-row gap-2">
        <Skeleton className="h-9 w-20 rounded-full" />
        <Skeleton className="h-9 w-24 rounded-full" />
        <Skeleton className="h-9 w-24 rounded-full" />
      </View>
      <Skeleton className="h-11 rounded-[14px]" />
      <Skeleton className="mt-6 h-[50px] rounded-[14px]" />
      <Skeleton className="h-32 rounded-[18px]" />
      <View className="mt-6 flex-row gap-2">
        <Skeleton className="h-[50px] flex-1 rounded-[14px]" />
        <Skeleton className="h-[50px] flex-1 rounded-[14px]" />
        <Skeleton className="h-[50px] w-[72px] rounded-[14px]" />
      </View>
    </SkeletonGroup>
  );
}
