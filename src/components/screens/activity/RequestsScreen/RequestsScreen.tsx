import {isOrganiser} from '@sillage/domain/participations/viewerActions';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/routes/routeParams';
import {RestrictedScreen} from '../components/RestrictedScreen';
import {RequestList} from './components/RequestList';

export function RequestsScreen({route}: ScreenProps<'Requests'>): ReactElement {
  const {t} = useTranslation();
  return (
    <RestrictedScreen
      activityId={route.params.activityId}
      title={t('requests.title')}
      isAllowed={isOrganiser}
      lockedText={{title: t('requests.locked.title'), message: t('requests.locked.message')}}
    >
      {(activity) => <RequestList activity={activity} />}
    </RestrictedScreen>
  );
}
