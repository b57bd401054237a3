import type {ComponentProps, ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {TextField} from '@/components/blocks/TextField/TextField';
import {useFormatter} from '@/hooks/useFormatter';
import type {ProfileFieldProps} from '../profileFormValues';

interface ProfileTextFieldProps extends ProfileFieldProps, ComponentProps<typeof TextField> {
  name: 'alias' | 'phone' | 'contactEmail';
}

export function ProfileTextField({control, name, ...props}: ProfileTextFieldProps): ReactElement {
  const {formatFieldError} = useFormatter();
  const {
    field: {ref, value, onChange},
    fieldState,
  } = useController({control, name});

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      error={formatFieldError(fieldState.error)}
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
