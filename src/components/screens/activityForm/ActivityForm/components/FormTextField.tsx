import type {ComponentProps, ReactElement} from 'react';
import {type FieldPathByValue, useController} from 'react-hook-form';
import {TextField} from '@/components/blocks/TextField/TextField';
import {useFormatter} from '@/hooks/useFormatter';
import type {ActivityFormApi, ActivityFormValues} from '../../values/ActivityFormValues';
import {getBlurHandler} from '../getBlurHandler';

interface FormTextFieldProps extends ComponentProps<typeof TextField> {
  form: ActivityFormApi;
  name: FieldPathByValue<ActivityFormValues, string>;
}

export function FormTextField({form, name, ...props}: FormTextFieldProps): ReactElement {
  const {formatFieldError} = useFormatter();
  const {field, fieldState} = useController({control: form.control, name});

  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={getBlurHandler(field)}
      error={formatFieldError(fieldState.error)}
      {...props}
    />
  );
}
