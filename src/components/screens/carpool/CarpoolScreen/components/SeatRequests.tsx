import type {CarpoolOffer} from '@sillage/domain/carpool/carpool';
import {getRemainingSeatCount} from '@sillage/domain/carpool/carpoolRules';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider} from '@/components/blocks/Divider/Divider';
import {Text} from '@/components/blocks/Text/Text';
import {useUnblockedRequests} from '@/hooks/useUnblockedRequests';
import {useOfferSeats} from '../hooks/useOfferSeats';
import {SeatRequestRow} from './SeatRequestRow';

/** The requests that wait for the driver's answer. */
export function SeatRequests({offer}: {offer: CarpoolOffer}): ReactElement | null {
  const {t} = useTranslation();
  const {data: seats = []} = useUnblockedRequests(useOfferSeats(offer, 'requested'));
  const isFull = getRemainingSeatCount(offer) <= 0;

  if (seats.length === 0) {
    return null;
  }
  return (
    <View className="mt-3 gap-3">
      <Divider />
      <Text role="heading" variant="label" color="muted">
        {t('carpool.requests.title', {count: seats.length})}
      </Text>
      {isFull && (
        <Text variant="label" color="warning">
          {t('carpool.requests.full')}
        </Text>
      )}
      {seats.map((seat) => (
        <SeatRequestRow key={seat.userId} seat={seat} isFull={isFull} />
      ))}
    </View>
  );
}
