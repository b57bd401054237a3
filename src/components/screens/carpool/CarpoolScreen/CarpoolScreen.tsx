import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ParticipantGate} from '@/components/screens/common/ParticipantGate/ParticipantGate';
import {useActivityAccess} from '@/hooks/useActivityAccess';
import {useFormatter} from '@/hooks/useFormatter';
import {useHeader} from '@/hooks/useHeader';
import type {ScreenProps} from '@/routes/routeParams';
import {CarpoolSkeleton} from './components/CarpoolSkeleton';
import {OfferList} from './components/OfferList';

export function CarpoolScreen({route}: ScreenProps<'Carpool'>): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const access = useActivityAccess(route.params.activityId);
  const summary = access.activityQuery.data ?? undefined;

  useHeader({
    title: t('carpool.title'),
    subtitle:
      summary &&
      `${summary.title} · ${formatter.formatDateTime(summary.startAt, summary.timeZone)}`,
  });

  return (
    <ParticipantGate
      access={access}
      lockedTitle={t('carpool.locked.title')}
      lockedMessage={t('carpool.locked.message')}
      skeleton={<CarpoolSkeleton />}
    >
      {(activity) => <OfferList key={activity.id} activity={activity} />}
    </ParticipantGate>
  );
}
