import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorReason} from '@/utils/errors/readError';
import {useConfirmation} from './useConfirmation';
import {useDependencies} from './useDependencies';
import {useIsOnline} from './useIsOnline';
import {useToast} from './useToast';
import {useUserId} from './useUserId';

/** Confirms, blocks the member, and shows the outcome in a toast. It never rejects. */
export function useBlockUser(): (member: {userId: string; alias: string}) => Promise<void> {
  const {t} = useTranslation();
  const {safetyService} = useDependencies();
  const ownUserId = useUserId();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();
  const toast = useToast();

  return useCallback(
    async ({userId, alias}) => {
      if (!isOnline) {
        toast.showInfo(t('errors.offline'));
        return;
      }
      const isConfirmed = await requestConfirmation({
        title: t('safety.block.title', {alias}),
        message: t('safety.block.message'),
        confirmLabel: t('safety.block.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      try {
        await safetyService.blockUser(ownUserId, {blockedUserId: userId, alias});
        toast.showSuccess(t('safety.block.done', {alias}));
      } catch (error) {
        toast.showError(t(`errors.${getErrorReason(error)}`));
      }
    },
    [isOnline, ownUserId, requestConfirmation, safetyService, t, toast],
  );
}
