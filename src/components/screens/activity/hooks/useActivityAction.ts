import {useQueryClient} from '@tanstack/react-query';
import {invalidateActivityLists} from '@/cache/activityCache';
import type {ConfirmationOptions} from '@/components/providers/ConfirmationProvider/ConfirmationContext';
import {type Action, useAction} from '@/hooks/useAction';
import {useConfirmation} from '@/hooks/useConfirmation';
import {useOnlineGuard} from '@/hooks/useOnlineGuard';

interface ActivityActionOptions<Input, Result> {
  perform: (input: Input) => Promise<Result>;
  /** Makes the action destructive: it asks first. */
  getConfirmation?: (input: Input) => ConfirmationOptions;
  successMessage?: string;
  onSuccess?: (result: Result) => void;
}

/** A write that changes what the lists of activities show. */
export function useActivityAction<Input = void, Result = void>({
  getConfirmation,
  onSuccess,
  ...options
}: ActivityActionOptions<Input, Result>): Action<Input> {
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const checkOnline = useOnlineGuard();
  const action = useAction<Input, Result>({
    ...options,
    onSuccess(result) {
      invalidateActivityLists(queryClient);
      onSuccess?.(result);
    },
  });

  if (!getConfirmation) {
    return action;
  }
  return {
    ...action,
    async run(input) {
      const confirmation = {...getConfirmation(input), isDestructive: true};
      if (checkOnline() && (await requestConfirmation(confirmation))) {
        action.run(input);
      }
    },
  };
}
