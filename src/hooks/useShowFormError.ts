import type {FieldPath, FieldValues, UseFormSetError} from 'react-hook-form';
import {getFieldErrors} from '@/utils/errors/readError';
import {useShowError} from './useShowError';

/** Shows a failed save beside those of `fieldNames` that the server names, or else in a toast. */
export function useShowFormError<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  fieldNames: readonly FieldPath<Values>[],
): (error: Error) => void {
  const showError = useShowError();

  return (error) => {
    const fieldErrors = getFieldErrors(error);
    const invalidNames = fieldNames.filter((name) => name in fieldErrors);
    for (const name of invalidNames) {
      setError(name, {type: 'server', message: fieldErrors[name]});
    }
    if (invalidNames.length === 0) {
      showError(error);
    }
  };
}
