import {useTranslation} from 'react-i18next';
import {type Action, useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';
import {useToast} from '@/hooks/useToast';
import {useUserId} from '@/hooks/useUserId';

export interface BlockTarget {
  userId: string;
  alias: string;
}

export function useBlockAction(): Action<BlockTarget> {
  const {t} = useTranslation();
  const {safetyService} = useDependencies();
  const ownUserId = useUserId();
  const toast = useToast();

  return useAction<BlockTarget>({
    getConfirmation: ({alias}) => ({
      title: t('safety.block.title', {alias}),
      message: t('safety.block.message'),
      confirmLabel: t('safety.block.confirm'),
      isDestructive: true,
    }),
    perform: ({userId, alias}) =>
      safetyService.blockUser(ownUserId, {blockedUserId: userId, alias}),
    onSuccess: (_result, {alias}) => toast.showSuccess(t('safety.block.done', {alias})),
  });
}
