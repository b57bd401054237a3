import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Text} from '@/components/blocks/Text/Text';

interface SectionTitleProps {
  title: string;
  size?: 'small' | 'large';
  trailing?: ReactNode;
  className?: string;
}

export function SectionTitle({
  title,
  size = 'small',
  trailing,
  className,
}: SectionTitleProps): ReactElement {
  return (
    <View className={twMerge('flex-row items-center gap-3', className)}>
      <Text
        role="heading"
        variant={size === 'large' ? 'cardTitle' : 'label'}
        color={size === 'large' ? 'foreground' : 'muted'}
        className="flex-1"
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}
