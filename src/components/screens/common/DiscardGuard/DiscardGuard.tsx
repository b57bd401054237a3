import {type Ref, useImperativeHandle} from 'react';
import {type Control, type FieldValues, useFormState} from 'react-hook-form';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';

export interface DiscardGuardRef {
  /** The function that `useDiscardGuard` returns. */
  leaveSavedForm: (navigate: () => void) => void;
}

interface DiscardGuardProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  ref: Ref<DiscardGuardRef>;
}

/** Subscribes to `isDirty` in a component of its own, so that typing does not render the form. */
export function DiscardGuard<Values extends FieldValues, Output>({
  control,
  ref,
}: DiscardGuardProps<Values, Output>): null {
  const {isDirty} = useFormState({control});
  const leaveSavedForm = useDiscardGuard(isDirty);
  useImperativeHandle(ref, () => ({leaveSavedForm}));
  return null;
}
