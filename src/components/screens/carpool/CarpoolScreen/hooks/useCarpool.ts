import type {CarpoolOffer, CarpoolSeat} from '@sillage/domain/carpool/carpool';
import {compact, uniqBy} from 'es-toolkit';
import {useDependencies} from '@/hooks/useDependencies';
import {type LiveQuery, useLiveQuery} from '@/hooks/useLiveQuery';
import {usePagedLiveQuery} from '@/hooks/usePagedLiveQuery';
import {useUserId} from '@/hooks/useUserId';
import {useOffer} from '../../hooks/useOffer';

export interface MemberCarpool {
  /** The member's own ride first, whichever page it belongs to. */
  offers: CarpoolOffer[];
  ownSeats: CarpoolSeat[];
  driverOffer: CarpoolOffer | null;
  /** The offer on which the member has a confirmed seat. */
  riderOffer: CarpoolOffer | null;
}

interface CarpoolQuery extends LiveQuery<MemberCarpool> {
  loadMore: () => void;
}

export function useCarpool(activityId: string): CarpoolQuery {
  const {carpoolService} = useDependencies();
  const userId = useUserId();
  const offersQuery = usePagedLiveQuery<CarpoolOffer>({
    getQueryKey: (maxCount) => ['carpoolOffers', activityId, maxCount],
    subscribe: (maxCount, observer) => carpoolService.watchOffers(activityId, maxCount, observer),
  });
  const driverOfferQuery = useLiveQuery<CarpoolOffer | null>({
    queryKey: ['carpoolDriverOffer', activityId],
    subscribe: (observer) => carpoolService.watchDriverOffer(activityId, userId, observer),
  });
  const ownSeatsQuery = useLiveQuery<CarpoolSeat[]>({
    queryKey: ['carpoolOwnSeats', activityId],
    subscribe: (observer) => carpoolService.watchOwnSeats(activityId, userId, observer),
  });
  const offers = offersQuery.data;
  const driverOffer = driverOfferQuery.data;
  const ownSeats = ownSeatsQuery.data;

  const riderOfferId = ownSeats?.find(({status}) => status === 'confirmed')?.offerId;
  const listedRiderOffer = offers?.find(({id}) => id === riderOfferId);
  const isRiderOfferUnlisted = offers !== undefined && !listedRiderOffer;
  const unlistedOfferQuery = useOffer(activityId, isRiderOfferUnlisted ? riderOfferId : undefined);
  const riderOffer = listedRiderOffer ?? unlistedOfferQuery.data ?? null;

  const queries = [offersQuery, driverOfferQuery, ownSeatsQuery];
  const isLoaded = offers !== undefined && driverOffer !== undefined && ownSeats !== undefined;

  return {
    data: isLoaded
      ? {
          offers: uniqBy(compact([driverOffer, riderOffer, ...offers]), ({id}) => id),
          ownSeats,
          driverOffer,
          riderOffer,
        }
      : undefined,
    dataUpdatedAt: offersQuery.dataUpdatedAt,
    error: queries.find(({error}) => error)?.error ?? null,
    refetch: () => queries.forEach((query) => query.refetch()),
    loadMore: offersQuery.loadMore,
  };
}
