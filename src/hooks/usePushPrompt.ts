import {attemptAsync} from 'es-toolkit';
import {useAtom} from 'jotai';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {createStoredAtom} from '@/state/storedValues';
import {useConfirmation} from './useConfirmation';
import {useDependencies} from './useDependencies';

const hasPromptedAtom = createStoredAtom('member.hasPromptedForPush', z.boolean(), false);

/** Returns a function that explains pushes, then asks for the permission. It asks only once. */
export function usePushPrompt(): () => void {
  const {t} = useTranslation();
  const {notificationService, push} = useDependencies();
  const requestConfirmation = useConfirmation();
  const [hasPrompted, setHasPrompted] = useAtom(hasPromptedAtom);

  async function promptForPermission(): Promise<void> {
    if (hasPrompted || (await push.getPermission()) !== 'undetermined') {
      return;
    }
    setHasPrompted(true);
    const isConfirmed = await requestConfirmation({
      title: t('notifications.prompt.title'),
      message: t('notifications.prompt.message'),
      confirmLabel: t('notifications.prompt.confirm'),
      cancelLabel: t('notifications.prompt.cancel'),
    });
    if (isConfirmed) {
      await push.requestPermission();
      await notificationService.registerDevice(null);
    }
  }

  return () => void attemptAsync(promptForPermission);
}
