import type {CarpoolOffer, CarpoolSeat} from '@sillage/domain/carpool/carpool';
import {useDependencies} from '@/hooks/useDependencies';
import {type PagedLiveQuery, usePagedLiveQuery} from '@/hooks/usePagedLiveQuery';

/** The first page covers a full car. Later requests appear as the driver answers the oldest ones. */
export function useOfferSeats(
  {activityId, id: offerId}: CarpoolOffer,
  status: CarpoolSeat['status'],
): PagedLiveQuery<CarpoolSeat> {
  const {carpoolService} = useDependencies();
  return usePagedLiveQuery<CarpoolSeat>({
    getQueryKey: (maxCount) => ['carpoolSeats', activityId, offerId, status, maxCount],
    subscribe: (maxCount, observer) =>
      carpoolService.watchOfferSeats({activityId, offerId}, status, maxCount, observer),
  });
}
