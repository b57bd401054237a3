import {useTranslation} from 'react-i18next';
import {useActivityAction} from '@/components/screens/activity/hooks/useActivityAction';
import type {Action} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';

/** Withdraws from, leaves or cancels an activity, after a confirmation. */
export function useExitAction(kind: 'withdraw' | 'leave' | 'cancel', activityId: string): Action {
  const {t} = useTranslation();
  const {activityService, participationService} = useDependencies();
  const operations = {
    withdraw: () => participationService.withdrawParticipation(activityId),
    leave: () => participationService.leaveActivity(activityId),
    cancel: () => activityService.cancelActivity(activityId),
  };

  return useActivityAction({
    perform: operations[kind],
    getConfirmation: () => ({
      title: t(`activity.${kind}.title`),
      message: t(`activity.${kind}.message`),
      confirmLabel: t(`activity.${kind}.confirm`),
      cancelLabel: t(`activity.${kind}.keep`),
      isDestructive: true,
    }),
    successMessage: t(`activity.${kind}.done`),
  });
}
