import {isOrganiser} from '@sillage/domain/participations/viewerActions';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowSkeleton} from '@/components/blocks/RowSkeleton/RowSkeleton';
import {Screen} from '@/components/blocks/Screen/Screen';
import {ParticipantGate} from '@/components/screens/common/ParticipantGate/ParticipantGate';
import {useActivityAccess} from '@/hooks/useActivityAccess';
import {useHeader} from '@/hooks/useHeader';
import type {ScreenProps} from '@/routes/routeParams';
import {RequestList} from './components/RequestList';

export function RequestsScreen({route}: ScreenProps<'Requests'>): ReactElement {
  const {t} = useTranslation();
  const access = useActivityAccess(route.params.activityId);
  useHeader({title: t('requests.title'), subtitle: access.activityQuery.data?.title});

  return (
    <ParticipantGate
      access={access}
      isAllowed={isOrganiser}
      lockedTitle={t('requests.locked.title')}
      lockedMessage={t('requests.locked.message')}
      skeleton={<RowSkeleton count={4} className="px-4 pt-2" />}
    >
      {(activity) => (
        <Screen>
          <RequestList activity={activity} />
        </Screen>
      )}
    </ParticipantGate>
  );
}
