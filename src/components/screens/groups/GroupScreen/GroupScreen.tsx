import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {invalidateActivityLists} from '@/cache/activityCache';
import {Screen} from '@/components/blocks/Screen/Screen';
import {QueryPlaceholder} from '@/components/screens/common/QueryPlaceholder/QueryPlaceholder';
import {useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';
import {useGroupAccess} from '@/hooks/useGroupAccess';
import {BackButton} from '@/routes/BackButton';
import type {ScreenProps} from '@/routes/routeParams';
import {GroupNotFound} from '../components/GroupNotFound';
import {invalidateGroupLists} from '../groupCache';
import {GroupPage} from './components/GroupPage';
import {GroupSkeleton} from './components/GroupSkeleton';

export function GroupScreen({navigation, route}: ScreenProps<'Group'>): ReactElement {
  const {groupId} = route.params;
  const {t} = useTranslation();
  const {groupService} = useDependencies();
  const queryClient = useQueryClient();
  const {groupQuery, membershipQuery} = useGroupAccess(groupId);
  const group = groupQuery.data;

  const deletion = useAction({
    getConfirmation: () => ({
      title: t('groups.deletion.title', {name: group?.name}),
      message: t('groups.deletion.message'),
      confirmLabel: t('groups.deletion.confirm'),
      isDestructive: true,
    }),
    perform: () => groupService.deleteGroup(groupId),
    successMessage: t('groups.deletion.done'),
    onSuccess() {
      invalidateGroupLists(queryClient);
      invalidateActivityLists(queryClient);
      if (navigation.isFocused()) {
        navigation.popTo('Tabs', {screen: 'Groups'});
      }
    },
  });

  // A deletion takes several steps, which the page would otherwise show one by one.
  if (group && !deletion.isPending) {
    return (
      <GroupPage
        key={groupId}
        group={group}
        updatedAt={groupQuery.dataUpdatedAt}
        membership={membershipQuery.data}
        onDelete={deletion.run}
      />
    );
  }
  return (
    <Screen edges={['top', 'bottom']}>
      <View className="px-4 pt-2">
        <BackButton isFloating />
      </View>
      {group === null && !deletion.isPending ? (
        <GroupNotFound />
      ) : (
        <QueryPlaceholder query={groupQuery} skeleton={<GroupSkeleton />} />
      )}
    </Screen>
  );
}
