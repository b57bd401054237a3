import {FlashList} from '@shopify/flash-list';
import type {Activity} from '@sillage/domain/activities/activity';
import {getCarpoolRefusal, getRideConflict} from '@sillage/domain/carpool/carpoolRules';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {ListTransition} from '@/components/blocks/ListTransition/ListTransition';
import {Screen} from '@/components/blocks/Screen/Screen';
import {OfflineBanner} from '@/components/screens/common/OfflineBanner/OfflineBanner';
import {QueryPlaceholder} from '@/components/screens/common/QueryPlaceholder/QueryPlaceholder';
import {useNow} from '@/hooks/useNow';
import {useUserId} from '@/hooks/useUserId';
import {type MemberCarpool, useCarpool} from '../hooks/useCarpool';
import {CarpoolActionBar} from './CarpoolActionBar';
import {CarpoolSkeleton} from './CarpoolSkeleton';
import {OfferCard} from './OfferCard';
import {RideBanner} from './RideBanner';

const CONTENT_STYLE = {paddingTop: 4, paddingBottom: 12};

export function OfferList({activity}: {activity: Activity}): ReactElement {
  const {t} = useTranslation();
  const userId = useUserId();
  const now = useNow();
  const carpoolQuery = useCarpool(activity.id);
  const carpool = carpoolQuery.data;
  const refusal = getCarpoolRefusal(activity, now);
  const isOpen = refusal === null;

  function renderOffers(memberCarpool: MemberCarpool): ReactElement {
    const {offers, ownSeats} = memberCarpool;
    if (offers.length === 0) {
      return (
        <EmptyState
          icon={isOpen ? 'car-side' : 'car-off'}
          title={t(isOpen ? 'carpool.empty.title' : 'carpool.empty.closedTitle')}
          message={refusal ? t(`errors.${refusal}`) : t('carpool.empty.message')}
        />
      );
    }
    const hasRide = getRideConflict({offers, seats: ownSeats}, userId) !== null;
    return (
      <ListTransition>
        <FlashList
          data={offers}
          keyExtractor={({id}) => id}
          renderItem={({item: offer}) => (
            <OfferCard
              // A recycled card must not inherit another offer's pending action.
              key={offer.id}
              offer={offer}
              startAt={activity.startAt}
              timeZone={activity.timeZone}
              isOpen={isOpen}
              isDriver={offer.driverId === userId}
              hasRide={hasRide}
              seatStatus={ownSeats.find(({offerId}) => offerId === offer.id)?.status}
            />
          )}
          // The member's ride moves to the top, where it must be visible.
          maintainVisibleContentPosition={{disabled: true}}
          onEndReached={carpoolQuery.loadMore}
          contentContainerStyle={CONTENT_STYLE}
          ListHeaderComponent={
            <RideBanner activity={activity} carpool={memberCarpool} refusal={refusal} />
          }
        />
      </ListTransition>
    );
  }

  const hasActionBar = carpool !== undefined && isOpen;
  return (
    <Screen edges={hasActionBar ? [] : ['bottom']}>
      <OfflineBanner updatedAt={carpoolQuery.dataUpdatedAt} className="mx-4 mb-2" />
      {carpool ? (
        renderOffers(carpool)
      ) : (
        <QueryPlaceholder query={carpoolQuery} skeleton={<CarpoolSkeleton />} />
      )}
      {hasActionBar && <CarpoolActionBar activityId={activity.id} carpool={carpool} />}
    </Screen>
  );
}
