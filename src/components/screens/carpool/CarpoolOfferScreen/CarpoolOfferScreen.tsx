import type {Activity} from '@sillage/domain/activities/activity';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NotFoundState} from '@/components/blocks/NotFoundState/NotFoundState';
import {Screen} from '@/components/blocks/Screen/Screen';
import {Skeleton} from '@/components/blocks/Skeleton/Skeleton';
import {SkeletonGroup} from '@/components/blocks/SkeletonGroup/SkeletonGroup';
import {ParticipantGate} from '@/components/screens/common/ParticipantGate/ParticipantGate';
import {QueryPlaceholder} from '@/components/screens/common/QueryPlaceholder/QueryPlaceholder';
import {useActivityAccess} from '@/hooks/useActivityAccess';
import {useHeader} from '@/hooks/useHeader';
import type {ScreenProps} from '@/routes/routeParams';
import {useOffer} from '../hooks/useOffer';
import {OfferForm} from './components/OfferForm';

const FORM_SKELETON = (
  <SkeletonGroup className="gap-5 px-4 pt-2">
    <Skeleton className="h-20 rounded-[18px]" />
    <Skeleton className="h-14 rounded-[14px]" />
    <Skeleton className="h-14 rounded-[14px]" />
    <Skeleton className="h-14 rounded-[14px]" />
  </SkeletonGroup>
);

export function CarpoolOfferScreen({navigation, route}: ScreenProps<'CarpoolOffer'>): ReactElement {
  const {activityId, offerId} = route.params;
  const {t} = useTranslation();
  const access = useActivityAccess(activityId);
  const offerQuery = useOffer(activityId, offerId);
  const offer = offerQuery.data;

  useHeader({title: t(offerId === undefined ? 'carpool.offerRide' : 'carpool.form.editTitle')});

  function renderForm(activity: Activity): ReactElement {
    if (offerId === undefined || offer?.status === 'active') {
      return <OfferForm activity={activity} offer={offer ?? null} />;
    }
    return (
      <Screen edges={['bottom']}>
        {offer === undefined ? (
          <QueryPlaceholder query={offerQuery} skeleton={FORM_SKELETON} />
        ) : (
          <NotFoundState
            title={t('errors.not_found')}
            secondaryAction={{label: t('common.back'), onPress: () => navigation.goBack()}}
          />
        )}
      </Screen>
    );
  }

  return (
    <ParticipantGate
      access={access}
      lockedTitle={t('carpool.locked.title')}
      lockedMessage={t('carpool.locked.message')}
      skeleton={FORM_SKELETON}
    >
      {renderForm}
    </ParticipantGate>
  );
}
