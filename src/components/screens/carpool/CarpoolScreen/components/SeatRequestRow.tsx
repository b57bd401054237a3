import type {CarpoolSeat} from '@sillage/domain/carpool/carpool';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Button} from '@/components/blocks/Button/Button';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Text} from '@/components/blocks/Text/Text';
import {useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';

interface SeatRequestRowProps {
  seat: CarpoolSeat;
  isFull: boolean;
}

export function SeatRequestRow({
  seat: {activityId, offerId, userId, alias},
  isFull,
}: SeatRequestRowProps): ReactElement {
  const {t} = useTranslation();
  const {carpoolService} = useDependencies();
  const confirming = useAction({
    perform: () => carpoolService.confirmSeat({activityId, offerId, userId}),
    successMessage: t('carpool.requests.confirmed', {alias}),
  });
  const declining = useAction({
    perform: () => carpoolService.declineSeat({activityId, offerId, userId}),
    successMessage: t('carpool.requests.declined'),
  });

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <View className="min-w-[130px] flex-1 flex-row items-center gap-3">
        <Avatar name={alias} />
        <Text variant="bodyStrong" numberOfLines={2} className="flex-1">
          {alias}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <IconButton
          variant="round"
          icon="close"
          label={t('carpool.requests.declineLabel', {alias})}
          isBusy={declining.isPending}
          isDisabled={confirming.isPending}
          onPress={declining.run}
        />
        <Button
          size="medium"
          label={t('carpool.requests.confirm')}
          aria-label={t('carpool.requests.confirmLabel', {alias})}
          isBusy={confirming.isPending}
          isDisabled={isFull || declining.isPending}
          onPress={confirming.run}
        />
      </View>
    </View>
  );
}
