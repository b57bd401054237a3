import type {GroupMember} from '@sillage/domain/groups/group';
import {useQueryClient} from '@tanstack/react-query';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getGroupMembersKey} from '@/cache/queryKeys';
import type {SheetAction} from '@/components/blocks/ActionSheet/ActionSheet';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Row} from '@/components/blocks/Row/Row';
import {RowGroupItem} from '@/components/blocks/RowGroupItem/RowGroupItem';
import {useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';
import {useFormatter} from '@/hooks/useFormatter';
import {useUserId} from '@/hooks/useUserId';
import {MemberMenu} from '../../components/MemberMenu';

interface MemberRowProps {
  member: GroupMember;
  adminId: string;
  isFirst: boolean;
  isLast: boolean;
}

export const MemberRow = memo(function MemberRow({
  member,
  adminId,
  isFirst,
  isLast,
}: MemberRowProps): ReactElement {
  const {groupId, userId, alias} = member;
  const {t} = useTranslation();
  const {formatDatePattern} = useFormatter();
  const {groupService} = useDependencies();
  const queryClient = useQueryClient();
  const ownUserId = useUserId();

  const transfer = useAction({
    getConfirmation: () => ({
      title: t('groups.transfer.title', {alias}),
      message: t('groups.transfer.message', {alias}),
      confirmLabel: t('groups.transfer.confirm'),
    }),
    perform: () => groupService.transferAdmin({groupId, userId}),
    successMessage: t('groups.transfer.done', {alias}),
  });
  const removal = useAction({
    getConfirmation: () => ({
      title: t('groups.removal.title', {alias}),
      message: t('groups.removal.message', {alias}),
      confirmLabel: t('groups.removal.confirm'),
      isDestructive: true,
    }),
    perform: () => groupService.removeMember({groupId, userId}),
    successMessage: t('groups.removal.done', {alias}),
    onSuccess: () => void queryClient.invalidateQueries({queryKey: getGroupMembersKey(groupId)}),
  });

  const adminActions: SheetAction[] = [
    {label: t('groups.transfer.action'), icon: 'shield-account-outline', onPress: transfer.run},
    {
      label: t('groups.removal.action'),
      icon: 'account-remove-outline',
      isDestructive: true,
      onPress: removal.run,
    },
  ];

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast} className="mx-4">
      <Row
        leading={<Avatar name={alias} />}
        title={userId === ownUserId ? t('groups.members.self', {alias}) : alias}
        subtitle={t('groups.members.since', {
          date: formatDatePattern(member.joinedAt, 'd MMM yyyy'),
        })}
        trailing={
          <View className="flex-row items-center">
            {userId === adminId && <Badge tone="success" label={t('groups.members.admin')} />}
            {userId !== ownUserId && (
              <MemberMenu
                member={member}
                actions={ownUserId === adminId ? adminActions : []}
                isBusy={transfer.isPending || removal.isPending}
              />
            )}
          </View>
        }
        className="py-2.5"
      />
    </RowGroupItem>
  );
});
