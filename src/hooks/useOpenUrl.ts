import {useTranslation} from 'react-i18next';
import {useDependencies} from './useDependencies';
import {useToast} from './useToast';

/** Returns a function that opens `url` in another app, or shows `failureMessage` if none can. */
export function useOpenUrl(): (url: string, failureMessage?: string) => void {
  const {t} = useTranslation();
  const {externalApps} = useDependencies();
  const toast = useToast();

  return (url, failureMessage = t('common.linkFailed')) => {
    externalApps.openUrl(url).catch(() => toast.showError(failureMessage));
  };
}
