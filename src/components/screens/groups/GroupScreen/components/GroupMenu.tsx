import {useNavigation} from '@react-navigation/native';
import type {Group} from '@sillage/domain/groups/group';
import {getGroupPath, LINK_PREFIX} from '@sillage/domain/links/paths';
import type {ReportTarget} from '@sillage/domain/safety/report';
import {useQueryClient} from '@tanstack/react-query';
import {compact} from 'es-toolkit';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {invalidateActivityLists} from '@/cache/activityCache';
import {ActionSheet, type SheetAction} from '@/components/blocks/ActionSheet/ActionSheet';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {ReportSheet} from '@/components/screens/safety/ReportSheet/ReportSheet';
import {useDependencies} from '@/hooks/useDependencies';
import {useToast} from '@/hooks/useToast';
import {useUserId} from '@/hooks/useUserId';
import {invalidateGroupLists} from '../../groupCache';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';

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
  const {groupService, shareSheet} = useDependencies();
  const queryClient = useQueryClient();
  const toast = useToast();
  const isAdmin = useUserId() === group.adminId;
  const [isOpen, setIsOpen] = useState(false);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  const departure = useConfirmedAction({
    confirmation: {
      title: t('groups.departure.title', {name}),
      message: t('groups.departure.message'),
      confirmLabel: t('groups.departure.confirm'),
      isDestructive: true,
    },
    perform: () => groupService.leaveGroup(groupId),
    successMessage: t('groups.departure.done'),
    onSuccess() {
      invalidateGroupLists(queryClient);
      invalidateActivityLists(queryClient);
    },
  });

  function handleShare(): void {
    shareSheet
      .shareText(t('groups.share.text', {name, link: LINK_PREFIX + getGroupPath(groupId)}))
      .catch(() => toast.showError(t('groups.share.failed')));
  }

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
    !isAdmin && {
      label: t('safety.report.titles.group'),
      icon: 'flag-outline',
      onPress: () => setReportTarget({type: 'group', groupId}),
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
      <IconButton
        variant="floating"
        icon={Platform.OS === 'android' ? 'share-variant-outline' : 'export-variant'}
        label={t('common.share')}
        onPress={handleShare}
      />
      <IconButton
        variant="floating"
        icon="dots-horizontal"
        label={t('common.moreOptions')}
        isBusy={departure.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={name}
        actions={actions}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
