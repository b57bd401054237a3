import {compact, uniq} from 'es-toolkit';
import type {ReactElement} from 'react';
import {type FieldPath, useFormState} from 'react-hook-form';
import {FieldError} from '@/components/blocks/FieldError/FieldError';
import {useFormatter} from '@/hooks/useFormatter';
import type {ActivityFormApi, ActivityFormValues} from '../../values/ActivityFormValues';

interface RowErrorsProps {
  form: ActivityFormApi;
  names: FieldPath<ActivityFormValues>[];
}

/** The messages of side-by-side fields, at full width below them. */
export function RowErrors({form, names}: RowErrorsProps): ReactElement {
  const {formatFieldError} = useFormatter();
  const formState = useFormState({control: form.control, name: names});
  const messages = names.map((name) => formatFieldError(form.getFieldState(name, formState).error));

  return (
    <>
      {uniq(compact(messages)).map((message) => (
        <FieldError key={message} message={message} />
      ))}
    </>
  );
}
