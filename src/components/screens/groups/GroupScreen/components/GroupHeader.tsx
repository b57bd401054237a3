import {useNavigation} from '@react-navigation/native';
import type {Group, GroupMember} from '@sillage/domain/groups/group';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Banner} from '@/components/blocks/Banner/Banner';
import {Landscape} from '@/components/blocks/Landscape/Landscape';
import {SegmentedControl} from '@/components/blocks/SegmentedControl/SegmentedControl';
import {Text} from '@/components/blocks/Text/Text';
import {OfflineBanner} from '@/components/screens/common/OfflineBanner/OfflineBanner';
import {useHasUnreadMessages} from '@/hooks/useHasUnreadMessages';
import {getCoverPalette} from '@/theme/identityColors';
import {useGroupRequests} from '../../hooks/useGroupRequests';
import {GROUP_SEGMENTS, type GroupSegment} from '../groupSegment';
import {GroupDescription} from './GroupDescription';

/** The visible part, below the status bar. */
export const COVER_HEIGHT = 150;
const SHEET_OVERLAP = 24;

interface GroupHeaderProps {
  group: Group;
  /** The `dataUpdatedAt` of the group's query. */
  updatedAt: number;
  /** Undefined while it loads. */
  membership: GroupMember | null | undefined;
  segment: GroupSegment;
  onSegmentChange: (segment: GroupSegment) => void;
}

export function GroupHeader({
  group,
  updatedAt,
  membership,
  segment,
  onSegmentChange,
}: GroupHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const requests = useGroupRequests(group.id, membership?.role === 'admin');
  const hasUnreadChat =
    useHasUnreadMessages(group.id, group.lastMessageAt) && membership?.status === 'active';
  const facts = [
    t(`groups.kinds.${group.kind}`),
    group.areaLabel,
    t('groups.memberCount', {count: group.memberCount}),
  ];

  return (
    <View>
      <View style={{height: insets.top + COVER_HEIGHT + SHEET_OVERLAP}}>
        <Landscape palette={getCoverPalette(group.id)} isPanorama className="flex-1" />
      </View>
      <View
        className="gap-3 rounded-t-3xl bg-canvas px-4 pb-3 pt-4"
        style={{marginTop: -SHEET_OVERLAP}}
      >
        <View className="gap-0.5">
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
            {group.name}
          </Text>
          <Text color="muted">{facts.join(' · ')}</Text>
        </View>
        {group.description !== null && <GroupDescription text={group.description} />}
        <OfflineBanner updatedAt={updatedAt} />
        {membership?.status === 'pending' && (
          <Banner tone="warning" icon="clock-outline" message={t('groups.page.pending')} />
        )}
        {requests.count > 0 && (
          <Banner
            tone="highlight"
            icon="account-clock-outline"
            message={t(requests.hasMore ? 'groups.page.manyRequests' : 'groups.page.requests', {
              count: requests.count,
            })}
            onPress={() => navigation.navigate('GroupRequests', {groupId: group.id})}
          />
        )}
        <SegmentedControl
          label={t('groups.page.sections')}
          options={GROUP_SEGMENTS.map((value) => ({
            value,
            label: t(`groups.page.segments.${value}`),
            dotLabel: value === 'chat' && hasUnreadChat ? t('groups.newMessages') : undefined,
          }))}
          value={segment}
          onChange={onSegmentChange}
        />
      </View>
    </View>
  );
}
