import type {CarpoolOffer} from '@sillage/domain/carpool/carpool';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';

interface SeatButtonProps {
  offer: CarpoolOffer;
  isRequested: boolean;
}

/** Asks for a seat, or withdraws the request. */
export function SeatButton({offer, isRequested}: SeatButtonProps): ReactElement {
  const {t} = useTranslation();
  const {carpoolService} = useDependencies();
  const offerKey = {activityId: offer.activityId, offerId: offer.id};
  const request = useAction({
    perform: () => carpoolService.requestSeat(offerKey),
    successMessage: t('carpool.request.sent'),
  });
  const withdrawal = useAction({
    perform: () => carpoolService.cancelSeat(offerKey),
    successMessage: t('carpool.request.withdrawn'),
  });

  return (
    <Button
      variant={isRequested ? 'danger' : 'secondary'}
      size="medium"
      label={t(isRequested ? 'carpool.request.withdraw' : 'carpool.request.ask')}
      isBusy={request.isPending || withdrawal.isPending}
      onPress={isRequested ? withdrawal.run : request.run}
    />
  );
}
