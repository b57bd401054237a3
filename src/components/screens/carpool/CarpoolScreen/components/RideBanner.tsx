import type {Activity} from '@sillage/domain/activities/activity';
import type {RefusalReason} from '@sillage/domain/callables/refusal';
import {getRemainingSeatCount, leavesBeforeStart} from '@sillage/domain/carpool/carpoolRules';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/blocks/Banner/Banner';
import type {Tone} from '@/theme/tones';
import type {MemberCarpool} from '../hooks/useCarpool';

interface RideBannerProps {
  activity: Activity;
  carpool: MemberCarpool;
  /** Why the carpool is closed, if it is. */
  refusal: RefusalReason | null;
}

/** Where the member stands, in one sentence. */
export function RideBanner({
  activity,
  carpool: {offers, ownSeats, driverOffer, riderOffer},
  refusal,
}: RideBannerProps): ReactElement | null {
  const {t} = useTranslation();
  const requestedOffers = offers.filter(({id}) =>
    ownSeats.some(({offerId, status}) => offerId === id && status === 'requested'),
  );

  function getNotice(): {tone: Tone; message: string} | null {
    if (refusal) {
      return {tone: 'neutral', message: t(`errors.${refusal}`)};
    }
    if (driverOffer && !leavesBeforeStart(driverOffer.departAt, activity.startAt)) {
      return {tone: 'warning', message: t('carpool.status.checkDeparture')};
    }
    if (riderOffer) {
      const message = t('carpool.status.confirmed', {alias: riderOffer.driverAlias});
      return {tone: 'success', message};
    }
    const awaitedOffer = requestedOffers.find((offer) => getRemainingSeatCount(offer) > 0);
    if (awaitedOffer) {
      const message = t('carpool.status.requested', {alias: awaitedOffer.driverAlias});
      return {tone: 'neutral', message};
    }
    const [fullOffer] = requestedOffers;
    return fullOffer
      ? {tone: 'warning', message: t('carpool.status.full', {alias: fullOffer.driverAlias})}
      : null;
  }

  const notice = getNotice();
  return notice && <Banner {...notice} className="mx-4 mb-3" />;
}
