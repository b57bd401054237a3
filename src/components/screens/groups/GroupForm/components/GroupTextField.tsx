import type {ComponentProps, ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {TextField} from '@/components/blocks/TextField/TextField';
import {useFormatter} from '@/hooks/useFormatter';
import type {GroupFieldProps} from '../groupFormValues';

interface GroupTextFieldProps extends GroupFieldProps, ComponentProps<typeof TextField> {
  name: 'name' | 'description';
}

export function GroupTextField({control, name, ...props}: GroupTextFieldProps): ReactElement {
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
      {...props}
    />
  );
}
