import {tz} from '@date-fns/tz';
import type {CarpoolOffer} from '@sillage/domain/carpool/carpool';
import {isSameDay} from 'date-fns';
import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {useFormatter} from '@/hooks/useFormatter';

const TIME_COLUMN_WIDTH = 50;

interface RideTimelineProps {
  offer: CarpoolOffer;
  startAt: Date;
  timeZone: string;
}

/** From the departure to the meeting point, with one icon for each seat. */
export function RideTimeline({offer, startAt, timeZone}: RideTimelineProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const timeStyle = {width: TIME_COLUMN_WIDTH * useWindowDimensions().fontScale};

  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1">
        <View className="flex-row gap-2.5">
          <Text variant="bodyStrong" className="font-extrabold" style={timeStyle}>
            {formatter.formatTime(offer.departAt, timeZone)}
          </Text>
          <View className="items-center pt-1.5">
            <View className="h-2.5 w-2.5 rounded-full border-2 border-primary" />
            <View className="w-0.5 flex-1 bg-primary" />
          </View>
          <View className="flex-1 pb-4">
            <Text variant="bodyStrong">{offer.fromLabel}</Text>
            {!isSameDay(offer.departAt, startAt, {in: tz(timeZone)}) && (
              <Text variant="label" color="warning">
                {formatter.formatDayHeading(offer.departAt, timeZone)}
              </Text>
            )}
          </View>
        </View>
        <View className="flex-row gap-2.5">
          <Text variant="bodyStrong" color="muted" style={timeStyle}>
            {formatter.formatTime(startAt, timeZone)}
          </Text>
          <View className="items-center">
            <View className="h-1.5 w-0.5 bg-primary" />
            <View className="h-2.5 w-2.5 rounded-full bg-primary" />
          </View>
          <Text color="muted" className="flex-1">
            {t('carpool.meetingPoint')}
          </Text>
        </View>
      </View>
      <View className="max-w-[80px] flex-row flex-wrap justify-end gap-y-1">
        {range(offer.seats).map((index) => (
          <View key={index} className={index < offer.confirmedCount ? 'opacity-25' : 'opacity-100'}>
            <Icon
              name="seat-passenger"
              size={20}
              color={index < offer.confirmedCount ? 'muted' : 'primary'}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
