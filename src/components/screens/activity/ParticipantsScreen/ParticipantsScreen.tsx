import {isAccepted} from '@sillage/domain/participations/participationRules';
import {isOrganiser} from '@sillage/domain/participations/viewerActions';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/routes/routeParams';
import {RestrictedScreen} from '../components/RestrictedScreen';
import {ParticipantList} from './components/ParticipantList';

export function ParticipantsScreen({route}: ScreenProps<'Participants'>): ReactElement {
  const {t} = useTranslation();
  return (
    <RestrictedScreen
      activityId={route.params.activityId}
      title={t('requests.participants.title')}
      isAllowed={isAccepted}
      lockedText={{
        title: t('requests.participants.lockedTitle'),
        message: t('requests.participants.lockedMessage'),
      }}
    >
      {(activity, participation) => (
        <ParticipantList activity={activity} isViewerOrganiser={isOrganiser(participation)} />
      )}
    </RestrictedScreen>
  );
}
