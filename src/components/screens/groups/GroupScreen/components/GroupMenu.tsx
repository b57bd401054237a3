import {useNavigation} from '@react-navigation/native';
import type {Group} from '@sillage/domain/groups/group';
import {getGroupLink} from '@sillage/domain/links/paths';
import {useQueryClient} from '@tanstack/react-query';
import {compact} from 'es-toolkit';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {invalidateActivityLists} from '@/cache/activityCache';
import type {SheetAction} from '@/components/blocks/ActionSheet/ActionSheet';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {ShareButton} from '@/components/screens/common/ShareButton/ShareButton';
import {SafetyMenu} from '@/components/screens/safety/SafetyMenu/SafetyMenu';
import {useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';
import {useShareText} from '@/hooks/useShareText';
import {useToast} from '@/hooks/useToast';
import {useUserId} from '@/hooks/useUserId';
import {invalidateGroupLists} from '../../groupCache';

interface GroupMenuProps {
  group: Group;
  isMember: boolean;
  onDelete: () => void;
  onChooseAdmin: () => void;
}

export function GroupMenu({
  group,
  isMember,
  onDelete,
  onChooseAdmin,
}: GroupMenuProps): ReactElement {
  const {id: groupId, name} = group;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {groupService} = useDependencies();
  const queryClient = useQueryClient();
  const toast = useToast();
  const shareText = useShareText();
  const isAdmin = useUserId() === group.adminId;
  const [isOpen, setIsOpen] = useState(false);

  const departure = useAction({
    getConfirmation: () => ({
      title: t('groups.departure.title', {name}),
      message: t('groups.departure.message'),
      confirmLabel: t('groups.departure.confirm'),
      isDestructive: true,
    }),
    perform: () => groupService.leaveGroup(groupId),
    successMessage: t('groups.departure.done'),
    onSuccess() {
      invalidateGroupLists(queryClient);
      invalidateActivityLists(queryClient);
    },
  });

  function handleAdminDeparture(): void {
    toast.showInfo(t('errors.admin_cannot_leave'));
    onChooseAdmin();
  }

  const actions = compact<SheetAction | false>([
    isAdmin && {
      label: t('groups.form.editTitle'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('EditGroup', {groupId}),
    },
    isAdmin && {
      label: t('groups.requests.title'),
      icon: 'account-clock-outline',
      onPress: () => navigation.navigate('GroupRequests', {groupId}),
    },
    isMember &&
      group.memberCount > 1 && {
        label: t('groups.departure.action'),
        icon: 'logout',
        isDestructive: !isAdmin,
        onPress: isAdmin ? handleAdminDeparture : departure.run,
      },
    isAdmin && {
      label: t('groups.deletion.action'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: onDelete,
    },
  ]);

  return (
    <>
      <ShareButton
        onPress={() => shareText(t('groups.share.text', {name, link: getGroupLink(groupId)}))}
      />
      <IconButton
        variant="floating"
        icon="dots-horizontal"
        label={t('common.moreOptions')}
        isBusy={departure.isPending}
        onPress={() => setIsOpen(true)}
      />
      <SafetyMenu
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={name}
        actions={actions}
        reportTarget={isAdmin ? null : {type: 'group', groupId}}
      />
    </>
  );
}
