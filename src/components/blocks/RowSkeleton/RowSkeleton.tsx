import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Skeleton} from '@/components/blocks/Skeleton/Skeleton';
import {SkeletonGroup} from '@/components/blocks/SkeletonGroup/SkeletonGroup';

interface RowSkeletonProps {
  count?: number;
  className?: string;
}

export function RowSkeleton({count = 3, className}: RowSkeletonProps): ReactElement {
  return (
    <SkeletonGroup className={className}>
      <RowGroup>
        {range(count).map((index) => (
          <View key={index} className="flex-row items-center gap-3 py-3">
            <Skeleton className="h-10 w-10 rounded-full" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-3/5" />
              <Skeleton className="h-3 w-2/5" />
            </View>
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}
