import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGroup} from '@/hooks/useGroup';
import {useHeader} from '@/hooks/useHeader';
import type {ScreenProps} from '@/routes/routeParams';
import {AdminGate} from '../components/AdminGate';
import {GroupRequestList} from './components/GroupRequestList';

export function GroupRequestsScreen({route}: ScreenProps<'GroupRequests'>): ReactElement {
  const {t} = useTranslation();
  const groupQuery = useGroup(route.params.groupId);
  useHeader({title: t('groups.requests.title'), subtitle: groupQuery.data?.name});

  return (
    <AdminGate groupQuery={groupQuery}>{(group) => <GroupRequestList group={group} />}</AdminGate>
  );
}
