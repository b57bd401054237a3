import {isOrganiser} from '@sillage/domain/participations/viewerActions';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowSkeleton} from '@/components/blocks/RowSkeleton/RowSkeleton';
import {Screen} from '@/components/blocks/Screen/Screen';
import {ParticipantGate} from '@/components/screens/common/ParticipantGate/ParticipantGate';
import {useActivityAccess} from '@/hooks/useActivityAccess';
import {useHeader} from '@/hooks/useHeader';
import type {ScreenProps} from '@/routes/routeParams';
import {ParticipantList} from './components/ParticipantList';

export function ParticipantsScreen({route}: ScreenProps<'Participants'>): ReactElement {
  const {t} = useTranslation();
  const access = useActivityAccess(route.params.activityId);
  useHeader({title: t('requests.participants.title'), subtitle: access.activityQuery.data?.title});

  return (
    <ParticipantGate
      access={access}
      lockedTitle={t('requests.participants.lockedTitle')}
      lockedMessage={t('requests.participants.lockedMessage')}
      skeleton={<RowSkeleton count={4} className="px-4 pt-2" />}
    >
      {(activity, participation) => (
        <Screen>
          <ParticipantList activity={activity} isViewerOrganiser={isOrganiser(participation)} />
        </Screen>
      )}
    </ParticipantGate>
  );
}
