import {useQueryClient} from '@tanstack/react-query';
import {invalidateActivityLists} from '@/cache/activityCache';
import {type Action, type ActionOptions, useAction} from '@/hooks/useAction';

/** A write that changes what the lists of activities show. */
export function useActivityAction<Input = void, Result = void>({
  onSuccess,
  ...options
}: ActionOptions<Input, Result>): Action<Input> {
  const queryClient = useQueryClient();
  return useAction<Input, Result>({
    ...options,
    onSuccess(result, input) {
      invalidateActivityLists(queryClient);
      onSuccess?.(result, input);
    },
  });
}
