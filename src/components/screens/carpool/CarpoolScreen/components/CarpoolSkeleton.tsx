import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Divider} from '@/components/blocks/Divider/Divider';
import {Skeleton} from '@/components/blocks/Skeleton/Skeleton';
import {SkeletonGroup} from '@/components/blocks/SkeletonGroup/SkeletonGroup';

export function CarpoolSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3 px-4 pt-1">
      {range(2).map((index) => (
        <Card key={index} className="gap-4">
          <Skeleton className="h-5 w-3/4" />
          <Skeleton className="h-5 w-3/5" />
          <Divider />
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-10 w-10 rounded-full" />
            <Skeleton className="h-5 w-1/3" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
