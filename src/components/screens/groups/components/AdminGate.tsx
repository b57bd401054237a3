import {useNavigation} from '@react-navigation/native';
import type {Group} from '@sillage/domain/groups/group';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LockedState} from '@/components/blocks/LockedState/LockedState';
import {RowSkeleton} from '@/components/blocks/RowSkeleton/RowSkeleton';
import {Screen} from '@/components/blocks/Screen/Screen';
import {QueryPlaceholder} from '@/components/screens/common/QueryPlaceholder/QueryPlaceholder';
import type {LiveQuery} from '@/hooks/useLiveQuery';
import {useUserId} from '@/hooks/useUserId';
import {GroupNotFound} from './GroupNotFound';

interface AdminGateProps {
  groupQuery: LiveQuery<Group | null>;
  children: (group: Group) => ReactElement;
}

/** Renders an admin's screen, or the reason why this member cannot see it. */
export function AdminGate({groupQuery, children}: AdminGateProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const userId = useUserId();
  const group = groupQuery.data;

  if (group?.adminId === userId) {
    return children(group);
  }
  return (
    <Screen edges={['bottom']}>
      {group === undefined && (
        <QueryPlaceholder query={groupQuery} skeleton={<RowSkeleton className="p-4" />} />
      )}
      {group === null && <GroupNotFound />}
      {group && (
        <LockedState
          title={t('groups.adminOnly.title')}
          message={t('groups.adminOnly.message')}
          secondaryAction={{label: t('common.back'), onPress: () => navigation.goBack()}}
        />
      )}
    </Screen>
  );
}
