import type {CarpoolOffer} from '@sillage/domain/carpool/carpool';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Text} from '@/components/blocks/Text/Text';
import {useUserId} from '@/hooks/useUserId';
import {useOfferSeats} from '../hooks/useOfferSeats';

export function RiderList({offer}: {offer: CarpoolOffer}): ReactElement {
  const {t} = useTranslation();
  const ownUserId = useUserId();
  const {data: seats = []} = useOfferSeats(offer, 'confirmed');

  return (
    <View className="mt-3 min-h-7 flex-row flex-wrap items-center gap-1.5">
      <Text variant="label" color="muted" className="mr-1">
        {t('carpool.onBoard')}
      </Text>
      {seats.map(({userId, alias}) => (
        <View
          key={userId}
          className="max-w-full flex-row items-center gap-1.5 rounded-full bg-canvas p-0.5 pr-2.5"
        >
          <Avatar name={alias} size={24} />
          <Text variant="label" numberOfLines={1} className="shrink">
            {userId === ownUserId ? t('chat.you') : alias}
          </Text>
        </View>
      ))}
    </View>
  );
}
