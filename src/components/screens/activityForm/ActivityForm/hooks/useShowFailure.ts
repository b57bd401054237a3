import {useTranslation} from 'react-i18next';
import {useToast} from '@/hooks/useToast';
import {getErrorReason, getFieldErrors} from '@/utils/errors/readError';
import type {ActivityFormApi} from '../../values/ActivityFormValues';
import {SECTIONS} from '../sections';

/** Shows a failed save beside the fields that the server names, and otherwise in a toast. */
export function useShowFailure(form: ActivityFormApi): (error: Error) => void {
  const {t} = useTranslation();
  const toast = useToast();

  return (error) => {
    const fieldErrors = getFieldErrors(error);
    const invalidNames = SECTIONS.flatMap(({fieldNames}) => fieldNames).filter(
      (name) => name in fieldErrors,
    );
    for (const name of invalidNames) {
      form.setError(name, {type: 'server', message: fieldErrors[name]});
    }
    if (invalidNames.length === 0) {
      toast.showError(t(`errors.${getErrorReason(error)}`));
    }
  };
}
