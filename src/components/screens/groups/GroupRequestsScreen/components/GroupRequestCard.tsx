import type {GroupMember} from '@sillage/domain/groups/group';
import {useQueryClient} from '@tanstack/react-query';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getGroupMembersKey} from '@/cache/queryKeys';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Card} from '@/components/blocks/Card/Card';
import {Text} from '@/components/blocks/Text/Text';
import {AnswerButtons} from '@/components/screens/common/AnswerButtons/AnswerButtons';
import {useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';
import {useFormatter} from '@/hooks/useFormatter';
import {MemberMenu} from '../../components/MemberMenu';

interface GroupRequestCardProps {
  request: GroupMember;
  isGroupFull: boolean;
}

export const GroupRequestCard = memo(function GroupRequestCard({
  request,
  isGroupFull,
}: GroupRequestCardProps): ReactElement {
  const {groupId, userId, alias} = request;
  const {t} = useTranslation();
  const {formatRelativeTime} = useFormatter();
  const {groupService} = useDependencies();
  const queryClient = useQueryClient();

  const acceptance = useAction({
    perform: () => groupService.acceptMember({groupId, userId}),
    successMessage: t('groups.requests.accepted', {alias}),
    onSuccess: () => void queryClient.invalidateQueries({queryKey: getGroupMembersKey(groupId)}),
  });
  const refusal = useAction({
    getConfirmation: () => ({
      title: t('groups.refusal.title', {alias}),
      message: t('groups.refusal.message', {alias}),
      confirmLabel: t('common.refuse'),
      isDestructive: true,
    }),
    perform: () => groupService.refuseMember({groupId, userId}),
    successMessage: t('groups.refusal.done'),
  });

  return (
    <Card className="mx-4 mb-3 gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={alias} size={46} />
        <View className="flex-1">
          <Text variant="cardTitle">{alias}</Text>
          <Text variant="caption" color="muted">
            {formatRelativeTime(request.joinedAt)}
          </Text>
        </View>
        <MemberMenu member={request} />
      </View>
      <AnswerButtons
        alias={alias}
        acceptance={acceptance}
        refusal={refusal}
        canAccept={!isGroupFull}
      />
    </Card>
  );
});
