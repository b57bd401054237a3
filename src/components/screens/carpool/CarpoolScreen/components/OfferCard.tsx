import type {CarpoolOffer, CarpoolSeat} from '@sillage/domain/carpool/carpool';
import {getRemainingSeatCount} from '@sillage/domain/carpool/carpoolRules';
import {isEqual} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {Divider} from '@/components/blocks/Divider/Divider';
import {Text} from '@/components/blocks/Text/Text';
import {RideTimeline} from './RideTimeline';
import {RiderList} from './RiderList';
import {SeatButton} from './SeatButton';
import {SeatRequests} from './SeatRequests';

interface OfferCardProps {
  offer: CarpoolOffer;
  startAt: Date;
  timeZone: string;
  /** False once the activity has started or been cancelled. */
  isOpen: boolean;
  isDriver: boolean;
  /** The member drives, or has a confirmed seat, in any offer. */
  hasRide: boolean;
  /** The status of the member's seat in this offer. */
  seatStatus: CarpoolSeat['status'] | undefined;
}

function OfferCardContent({
  offer,
  startAt,
  timeZone,
  isOpen,
  isDriver,
  hasRide,
  seatStatus,
}: OfferCardProps): ReactElement {
  const {t} = useTranslation();
  const remainingSeatCount = getRemainingSeatCount(offer);
  const isRequested = seatStatus === 'requested';
  const hasSeatButton = isOpen && !hasRide && (isRequested || remainingSeatCount > 0);

  return (
    <Card className="mx-4 mb-3">
      <RideTimeline offer={offer} startAt={startAt} timeZone={timeZone} />
      <Divider className="my-3" />
      <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2">
        <View className="min-w-[136px] flex-1 flex-row items-center gap-3">
          <Avatar name={offer.driverAlias} />
          <View className="flex-1">
            <Text variant="bodyStrong" numberOfLines={1}>
              {offer.driverAlias}
            </Text>
            <Text variant="caption" color="muted">
              {remainingSeatCount > 0
                ? t('carpool.seatsLeft', {count: remainingSeatCount})
                : t('carpool.noSeatsLeft')}
            </Text>
          </View>
        </View>
        {isDriver && <Badge tone="highlight" icon="steering" label={t('carpool.youDrive')} />}
        {seatStatus === 'confirmed' && (
          <Badge tone="highlight" icon="check" label={t('carpool.yourRide')} />
        )}
        {hasSeatButton && <SeatButton offer={offer} isRequested={isRequested} />}
      </View>
      {seatStatus === 'declined' && !hasRide && (
        <Text variant="label" color="warning" className="mt-3">
          {t('carpool.status.declined', {alias: offer.driverAlias})}
        </Text>
      )}
      {offer.confirmedCount > 0 && <RiderList offer={offer} />}
      {isDriver && isOpen && <SeatRequests offer={offer} />}
    </Card>
  );
}

// A snapshot brings new objects for the offers that moved in the list.
export const OfferCard = memo(OfferCardContent, isEqual);
