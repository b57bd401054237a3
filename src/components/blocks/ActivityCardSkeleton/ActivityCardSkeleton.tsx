import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Card} from '@/components/blocks/Card/Card';
import {Divider} from '@/components/blocks/Divider/Divider';
import {Skeleton} from '@/components/blocks/Skeleton/Skeleton';
import {SkeletonGroup} from '@/components/blocks/SkeletonGroup/SkeletonGroup';

interface ActivityCardSkeletonProps {
  count?: number;
  className?: string;
}

export function ActivityCardSkeleton({
  count = 3,
  className,
}: ActivityCardSkeletonProps): ReactElement {
  return (
    <SkeletonGroup className={twMerge('gap-3', className)}>
      {range(count).map((index) => (
        <Card key={index}>
          <View className="h-[58px] flex-row items-center gap-3">
            <Skeleton className="h-[46px] w-[46px] rounded-[14px]" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3 w-1/2" />
              <Skeleton className="h-4 w-4/5" />
              <Skeleton className="h-3 w-2/5" />
            </View>
          </View>
          <View className="mt-3.5 flex-row gap-5">
            <Skeleton className="h-5 w-12" />
            <Skeleton className="h-5 w-14" />
            <Skeleton className="h-5 w-20" />
          </View>
          <Divider className="my-3" />
          <View className="flex-row items-center justify-between">
            <Skeleton className="h-3.5 w-28" />
            <Skeleton className="h-6 w-24 rounded-full" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
