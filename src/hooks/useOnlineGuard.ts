import {useTranslation} from 'react-i18next';
import {useIsOnline} from './useIsOnline';
import {useToast} from './useToast';

/** Returns a check to call before a write. Offline, it shows a toast and returns false. */
export function useOnlineGuard(): () => boolean {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const toast = useToast();

  return () => {
    if (!isOnline) {
      toast.showInfo(t('errors.offline'));
    }
    return isOnline;
  };
}
