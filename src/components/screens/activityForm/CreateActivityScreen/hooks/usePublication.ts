import type {ActivityInput} from '@sillage/domain/activities/activityInput';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {invalidateActivityLists} from '@/cache/activityCache';
import {type Action, useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';
import {usePremiumGate} from '@/hooks/usePremiumGate';
import {useShowFormError} from '@/hooks/useShowFormError';
import {useToast} from '@/hooks/useToast';
import {getErrorReason} from '@/utils/errors/readError';
import {ERROR_FIELD_NAMES} from '../../ActivityForm/sections';
import type {ActivityFormApi} from '../../values/ActivityFormValues';
import {publishActivity} from '../publishActivity';

interface Publication {
  publish: Action<ActivityInput>;
  /** An earlier attempt got no answer, so it may have been saved. */
  isRetry: boolean;
  isLimitReached: boolean;
  openPremium: () => void;
}

export function usePublication(
  form: ActivityFormApi,
  onPublished: (activityId: string) => void,
): Publication {
  const {t} = useTranslation();
  const {activityService} = useDependencies();
  const queryClient = useQueryClient();
  const toast = useToast();
  const showFormError = useShowFormError(form.setError, ERROR_FIELD_NAMES);
  const [isRetry, setIsRetry] = useState(false);

  const publish = useAction({
    perform: (input: ActivityInput) => publishActivity(activityService, input, isRetry),
    onSuccess(_result, {activityId, repeatActivityIds}) {
      const count = 1 + (repeatActivityIds?.length ?? 0);
      toast.showSuccess(t('activityForm.create.success', {count}));
      invalidateActivityLists(queryClient);
      onPublished(activityId);
    },
    onError(error) {
      const reason = getErrorReason(error);
      if (reason === 'unreachable' || reason === 'unknown') {
        setIsRetry(true);
      }
      // The server makes these two checks only when the activity does not exist yet.
      if (reason === 'free_limit_reached' || reason === 'group_members_only') {
        setIsRetry(false);
      }
      if (reason !== 'free_limit_reached') {
        showFormError(error);
      }
    },
  });
  const openPremiumGate = usePremiumGate(
    () => void form.handleSubmit((input) => publish.run(input))(),
  );
  const limitError = getErrorReason(publish.error) === 'free_limit_reached' ? publish.error : null;

  function openPremium(): void {
    openPremiumGate('activityLimit');
  }

  const handleLimitError = useEffectEvent(openPremium);
  useEffect(() => {
    if (limitError) {
      handleLimitError();
    }
  }, [limitError]);

  return {publish, isRetry, isLimitReached: limitError !== null, openPremium};
}
