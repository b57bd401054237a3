import type {Group, GroupMember} from '@sillage/domain/groups/group';
import {isGroupFull} from '@sillage/domain/groups/membershipRules';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomBar} from '@/components/blocks/BottomBar/BottomBar';
import {Button} from '@/components/blocks/Button/Button';
import {useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';
import {useOpenActivityForm} from '@/hooks/useOpenActivityForm';
import {usePushPrompt} from '@/hooks/usePushPrompt';

interface GroupActionBarProps {
  group: Group;
  membership: GroupMember | null;
}

export function GroupActionBar({group, membership}: GroupActionBarProps): ReactElement {
  const {t} = useTranslation();
  const {groupService} = useDependencies();
  const openActivityForm = useOpenActivityForm();
  const promptForPush = usePushPrompt();

  const request = useAction({
    perform: () => groupService.requestMembership(group.id),
    successMessage: t('groups.request.done'),
    onSuccess: () => promptForPush(),
  });
  const withdrawal = useAction({
    getConfirmation: () => ({
      title: t('groups.withdrawal.title'),
      message: t('groups.withdrawal.message'),
      confirmLabel: t('groups.withdrawal.confirm'),
      isDestructive: true,
    }),
    perform: () => groupService.withdrawRequest(group.id),
    successMessage: t('groups.withdrawal.done'),
  });

  return (
    <BottomBar>
      {membership === null && (
        <Button
          label={t(isGroupFull(group) ? 'groups.request.full' : 'groups.request.action')}
          isDisabled={isGroupFull(group)}
          isBusy={request.isPending}
          onPress={request.run}
        />
      )}
      {membership?.status === 'pending' && (
        <Button
          variant="secondary"
          label={t('groups.withdrawal.action')}
          isBusy={withdrawal.isPending}
          onPress={withdrawal.run}
        />
      )}
      {membership?.status === 'active' && (
        <Button
          icon="plus"
          label={t('groups.page.postOuting')}
          onPress={() => openActivityForm({groupId: group.id})}
        />
      )}
    </BottomBar>
  );
}
