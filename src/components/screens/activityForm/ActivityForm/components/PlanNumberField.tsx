import type {ReactElement} from 'react';
import {type FieldPathByValue, useController} from 'react-hook-form';
import {TextField} from '@/components/blocks/TextField/TextField';
import type {ActivityFormApi, ActivityFormValues} from '../../values/ActivityFormValues';

const MAX_DIGIT_COUNT = 6;

interface PlanNumberFieldProps {
  form: ActivityFormApi;
  name: FieldPathByValue<ActivityFormValues, number | null>;
  label: string;
  unit: string;
  'aria-label'?: string;
}

export function PlanNumberField({form, name, ...props}: PlanNumberFieldProps): ReactElement {
  const {field, fieldState} = useController({control: form.control, name});

  function handleChangeText(text: string): void {
    const digits = text.replace(/\s/g, '');
    if (/^\d*$/.test(digits)) {
      field.onChange(digits === '' ? null : Number(digits));
    }
  }

  return (
    <TextField
      value={String(field.value ?? '')}
      onChangeText={handleChangeText}
      onBlur={field.onBlur}
      isInvalid={fieldState.invalid}
      inputMode="numeric"
      enterKeyHint="done"
      maxLength={MAX_DIGIT_COUNT}
      selectTextOnFocus
      className="flex-1"
      {...props}
    />
  );
}
