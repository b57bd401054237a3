import {useTranslation} from 'react-i18next';
import {useDependencies} from './useDependencies';
import {useToast} from './useToast';

/** Returns a function that opens the phone's share sheet, or shows a toast if it cannot. */
export function useShareText(): (text: string) => void {
  const {t} = useTranslation();
  const {shareSheet} = useDependencies();
  const toast = useToast();

  return (text) => {
    shareSheet.shareText(text).catch(() => toast.showError(t('common.shareFailed')));
  };
}
