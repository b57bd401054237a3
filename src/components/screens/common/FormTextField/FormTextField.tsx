import type {ComponentProps, ReactElement} from 'react';
import {type Control, type FieldPath, type FieldValues, useController} from 'react-hook-form';
import {TextField} from '@/components/blocks/TextField/TextField';
import {useFormatter} from '@/hooks/useFormatter';
import {getBlurHandler} from './getBlurHandler';

interface FormTextFieldProps<Values extends FieldValues, Output> extends ComponentProps<
  typeof TextField
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Subscribes to its own value and error, so that typing renders no other field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {formatFieldError} = useFormatter();
  const {
    field: {ref, onChange, onBlur, value},
    fieldState,
  } = useController({control, name});
  const text = String(value ?? '');

  return (
    <TextField
      ref={ref}
      value={text}
      onChangeText={onChange}
      onBlur={getBlurHandler({value: text, onBlur})}
      error={formatFieldError(fieldState.error)}
      {...props}
    />
  );
}
