import type {CarpoolOffer} from '@sillage/domain/carpool/carpool';
import {useDependencies} from '@/hooks/useDependencies';
import {type LiveQuery, useLiveQuery} from '@/hooks/useLiveQuery';

/** Has no data while `offerId` is undefined. */
export function useOffer(
  activityId: string,
  offerId: string | undefined,
): LiveQuery<CarpoolOffer | null> {
  const {carpoolService} = useDependencies();
  const offerKey = {activityId, offerId: offerId ?? ''};
  return useLiveQuery<CarpoolOffer | null>({
    queryKey: ['carpoolOffer', offerKey],
    subscribe: (observer) => carpoolService.watchOffer(offerKey, observer),
    isEnabled: offerId !== undefined,
  });
}
