import {useNavigation} from '@react-navigation/native';
import type {CarpoolOffer} from '@sillage/domain/carpool/carpool';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomBar} from '@/components/blocks/BottomBar/BottomBar';
import {Button} from '@/components/blocks/Button/Button';
import type {ConfirmationOptions} from '@/components/providers/ConfirmationProvider/ConfirmationContext';
import {useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';
import {useOnlineGuard} from '@/hooks/useOnlineGuard';
import type {MemberCarpool} from '../hooks/useCarpool';

interface CarpoolActionBarProps {
  activityId: string;
  carpool: MemberCarpool;
}

export function CarpoolActionBar({
  activityId,
  carpool: {driverOffer, riderOffer},
}: CarpoolActionBarProps): ReactElement {
  const {t} = useTranslation();
  const {carpoolService} = useDependencies();
  const navigation = useNavigation();
  const checkOnline = useOnlineGuard();

  function buildConfirmation(
    kind: 'cancelOffer' | 'cancelSeat',
    {driverAlias}: CarpoolOffer,
  ): ConfirmationOptions {
    return {
      title: t(`carpool.${kind}.title`),
      message: t(`carpool.${kind}.message`, {alias: driverAlias}),
      confirmLabel: t(`carpool.${kind}.confirm`),
      cancelLabel: t(`carpool.${kind}.keep`),
      isDestructive: true,
    };
  }

  const offerCancellation = useAction<CarpoolOffer>({
    getConfirmation: (offer) => buildConfirmation('cancelOffer', offer),
    perform: ({id}) => carpoolService.cancelOffer({activityId, offerId: id}),
    successMessage: t('carpool.cancelOffer.done'),
  });
  const seatCancellation = useAction<CarpoolOffer>({
    getConfirmation: (offer) => buildConfirmation('cancelSeat', offer),
    perform: ({id}) => carpoolService.cancelSeat({activityId, offerId: id}),
    successMessage: t('carpool.cancelSeat.done'),
  });

  function openOfferForm(): void {
    if (checkOnline()) {
      navigation.navigate('CarpoolOffer', {activityId, offerId: driverOffer?.id});
    }
  }

  if (driverOffer) {
    return (
      <BottomBar className="flex-row">
        <Button
          variant="danger"
          label={t('carpool.cancelOffer.action')}
          isBusy={offerCancellation.isPending}
          onPress={() => offerCancellation.run(driverOffer)}
          className="flex-1"
        />
        <Button
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={openOfferForm}
          className="flex-1"
        />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      {riderOffer ? (
        <Button
          variant="secondary"
          label={t('carpool.cancelSeat.action')}
          isBusy={seatCancellation.isPending}
          onPress={() => seatCancellation.run(riderOffer)}
        />
      ) : (
        <Button icon="steering" label={t('carpool.offerRide')} onPress={openOfferForm} />
      )}
    </BottomBar>
  );
}
