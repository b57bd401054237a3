import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Divider} from '@/components/blocks/Divider/Divider';

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  className?: string;
  children: ReactNode;
}

/** Consecutive items of a virtualised list form one card, like the rows of a RowGroup. */
export function RowGroupItem({
  isFirst,
  isLast,
  className,
  children,
}: RowGroupItemProps): ReactElement {
  return (
    <View
      className={twMerge(
        'bg-card px-4',
        isFirst && 'rounded-t-[18px]',
        isLast && 'rounded-b-[18px]',
        className,
      )}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
