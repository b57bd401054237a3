import {useNavigation} from '@react-navigation/native';
import type {CarpoolOffer} from '@sillage/domain/carpool/carpool';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomBar} from '@/components/blocks/BottomBar/BottomBar';
import {Button} from '@/components/blocks/Button/Button';
import {useAction} from '@/hooks/useAction';
import {useConfirmation} from '@/hooks/useConfirmation';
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
  const requestConfirmation = useConfirmation();
  const checkOnline = useOnlineGuard();
  const offerCancellation = useAction({
    perform: (offerId: string) => carpoolService.cancelOffer({activityId, offerId}),
    successMessage: t('carpool.cancelOffer.done'),
  });
  const seatCancellation = useAction({
    perform: (offerId: string) => carpoolService.cancelSeat({activityId, offerId}),
    successMessage: t('carpool.cancelSeat.done'),
  });

  function openOfferForm(): void {
    if (checkOnline()) {
      navigation.navigate('CarpoolOffer', {activityId, offerId: driverOffer?.id});
    }
  }

  async function confirmCancellation(
    kind: 'cancelOffer' | 'cancelSeat',
    offer: CarpoolOffer,
  ): Promise<void> {
    const isConfirmed =
      checkOnline() &&
      (await requestConfirmation({
        title: t(`carpool.${kind}.title`),
        message: t(`carpool.${kind}.message`, {alias: offer.driverAlias}),
        confirmLabel: t(`carpool.${kind}.confirm`),
        cancelLabel: t(`carpool.${kind}.keep`),
        isDestructive: true,
      }));
    if (isConfirmed) {
      (kind === 'cancelOffer' ? offerCancellation : seatCancellation).run(offer.id);
    }
  }

  if (driverOffer) {
    return (
      <BottomBar className="flex-row">
        <Button
          variant="danger"
          label={t('carpool.cancelOffer.action')}
          isBusy={offerCancellation.isPending}
          onPress={() => void confirmCancellation('cancelOffer', driverOffer)}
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
          onPress={() => void confirmCancellation('cancelSeat', riderOffer)}
        />
      ) : (
        <Button icon="steering" label={t('carpool.offerRide')} onPress={openOfferForm} />
      )}
    </BottomBar>
  );
}
