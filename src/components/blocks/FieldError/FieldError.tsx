import type {ReactElement} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Icon} from '@/components/blocks/Icon/Icon';
import {LiveRegion} from '@/components/blocks/LiveRegion/LiveRegion';
import {Text} from '@/components/blocks/Text/Text';

interface FieldErrorProps {
  message: string | undefined;
  className?: string;
}

export function FieldError({message, className}: FieldErrorProps): ReactElement | null {
  if (!message) {
    return null;
  }
  return (
    <LiveRegion
      accessible
      role="alert"
      announcement={message}
      className={twMerge('flex-row items-start gap-1.5', className)}
    >
      <View className="pt-px">
        <Icon name="alert-circle" size={16} color="danger" />
      </View>
      <Text variant="label" color="danger" className="flex-1">
        {message}
      </Text>
    </LiveRegion>
  );
}
