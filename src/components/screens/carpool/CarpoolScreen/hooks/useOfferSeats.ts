import type {CarpoolOffer, CarpoolSeat} from '@sillage/domain/carpool/carpool';
import {useDependencies} from '@/hooks/useDependencies';
import {useLiveQuery} from '@/hooks/useLiveQuery';

/** Empty while it loads. */
export function useOfferSeats(
  {activityId, id: offerId}: CarpoolOffer,
  status: CarpoolSeat['status'],
): CarpoolSeat[] {
  const {carpoolService} = useDependencies();
  const {data} = useLiveQuery<CarpoolSeat[]>({
    queryKey: ['carpoolSeats', activityId, offerId, status],
    subscribe: (observer) =>
      carpoolService.watchOfferSeats({activityId, offerId}, status, observer),
  });
  return data ?? [];
}
