import {useTranslation} from 'react-i18next';
import {getErrorReason} from '@/utils/errors/readError';
import {useToast} from './useToast';

/** Returns a function that shows an error's cause in a toast. */
export function useShowError(): (error: Error) => void {
  const {t} = useTranslation();
  const toast = useToast();
  return (error) => toast.showError(t(`errors.${getErrorReason(error)}`));
}
