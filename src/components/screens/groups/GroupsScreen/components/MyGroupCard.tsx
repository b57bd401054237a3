import type {Group, GroupMember} from '@sillage/domain/groups/group';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {Landscape} from '@/components/blocks/Landscape/Landscape';
import {Text} from '@/components/blocks/Text/Text';
import {useGroup} from '@/hooks/useGroup';
import {useHasUnreadMessages} from '@/hooks/useHasUnreadMessages';
import {getCoverPalette} from '@/theme/identityColors';
import {useGroupRequests} from '../../hooks/useGroupRequests';

interface MyGroupCardProps {
  group: Group;
  membership: GroupMember;
  onOpen: (group: Group) => void;
}

export const MyGroupCard = memo(function MyGroupCard({
  group: listedGroup,
  membership,
  onOpen,
}: MyGroupCardProps): ReactElement {
  const {t} = useTranslation();
  const group = useGroup(listedGroup.id).data ?? listedGroup;
  const isAdmin = membership.role === 'admin';
  const isPending = membership.status === 'pending';
  const requests = useGroupRequests(group.id, isAdmin);
  const hasUnreadChat = useHasUnreadMessages(group.id, group.lastMessageAt) && !isPending;

  return (
    <Card onPress={() => onOpen(group)} className="mx-4 mb-3 flex-row items-center gap-3 p-3">
      <Landscape palette={getCoverPalette(group.id)} className="h-16 w-16 rounded-input" />
      <View className="flex-1">
        <Text variant="cardTitle" numberOfLines={2}>
          {group.name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {[
            ...(isAdmin ? [t('groups.members.admin')] : []),
            group.areaLabel,
            t('groups.memberCount', {count: group.memberCount}),
          ].join(' · ')}
        </Text>
        {(isPending || hasUnreadChat || requests.count > 0) && (
          <View className="mt-1.5 flex-row flex-wrap gap-1.5">
            {isPending && (
              <Badge tone="warning" icon="clock-outline" label={t('groups.list.pending')} />
            )}
            {requests.count > 0 && (
              <Badge
                tone="highlight"
                label={t(requests.hasMore ? 'groups.list.manyRequests' : 'groups.list.requests', {
                  count: requests.count,
                })}
              />
            )}
            {hasUnreadChat && <Badge icon="chat" label={t('groups.newMessages')} />}
          </View>
        )}
      </View>
    </Card>
  );
});
