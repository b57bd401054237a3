import {pick} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDependencies} from '@/hooks/useDependencies';
import {useGroup} from '@/hooks/useGroup';
import {useHeader} from '@/hooks/useHeader';
import type {ScreenProps} from '@/routes/routeParams';
import {AdminGate} from '../components/AdminGate';
import {GroupForm} from '../GroupForm/GroupForm';

export function EditGroupScreen({navigation, route}: ScreenProps<'EditGroup'>): ReactElement {
  const {groupId} = route.params;
  const {t} = useTranslation();
  const {groupService} = useDependencies();
  const groupQuery = useGroup(groupId);
  useHeader({title: t('groups.form.editTitle')});

  return (
    <AdminGate groupQuery={groupQuery}>
      {(group) => (
        <GroupForm
          defaultValues={{
            ...pick(group, ['name', 'kind', 'areaLabel', 'lat', 'lon']),
            groupId,
            description: group.description ?? '',
          }}
          submitLabel={t('common.save')}
          successMessage={t('groups.form.saved')}
          save={(input) => groupService.updateGroup(input)}
          onSaved={() => navigation.goBack()}
        />
      )}
    </AdminGate>
  );
}
