import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {FieldError} from '@/components/blocks/FieldError/FieldError';
import {Text} from '@/components/blocks/Text/Text';

export interface FieldProps {
  label: string;
  /** A translated message. It replaces `hint`. */
  error?: string;
  hint?: string;
  className?: string;
}

/** Puts a label above any control, and a hint or an error below it. */
export function Field({
  label,
  error,
  hint,
  className,
  children,
}: FieldProps & {children: ReactNode}): ReactElement {
  return (
    <View className={twMerge('gap-1.5', className)}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
