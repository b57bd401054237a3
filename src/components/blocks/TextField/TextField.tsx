import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Field, type FieldProps} from '@/components/blocks/Field/Field';
import {getFrameClassName} from '@/components/blocks/Field/getFrameClassName';
import {Input, type InputProps} from '@/components/blocks/Input/Input';
import {Text} from '@/components/blocks/Text/Text';

interface TextFieldProps extends FieldProps, InputProps {
  unit?: string;
  /** Marks the frame when the message is shown elsewhere. */
  isInvalid?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  unit,
  isInvalid = Boolean(error),
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <View className={getFrameClassName(isInvalid, isFocused)}>
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={twMerge(
            'flex-1 px-3.5 py-3',
            inputProps.multiline && 'max-h-48 min-h-[104px]',
            unit && 'pr-1 font-bold',
          )}
          {...inputProps}
        />
        {unit !== undefined && (
          <Text color="muted" className="pr-3.5">
            {unit}
          </Text>
        )}
      </View>
    </Field>
  );
}
