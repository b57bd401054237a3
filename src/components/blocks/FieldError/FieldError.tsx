import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, Platform, View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';

interface FieldErrorProps {
  message: string | undefined;
  className?: string;
}

export function FieldError({message, className}: FieldErrorProps): ReactElement | null {
  // iOS has no live regions.
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className={twMerge('flex-row items-start gap-1.5', className)}
    >
      <View className="pt-px">
        <Icon name="alert-circle" size={16} color="danger" />
      </View>
      <Text variant="label" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
