import {useNavigation} from '@react-navigation/native';
import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import type {Group, GroupMember} from '@sillage/domain/groups/group';
import {type ReactElement, useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Screen} from '@/components/blocks/Screen/Screen';
import {usePullToRefresh} from '@/hooks/usePullToRefresh';
import {loadNextPage} from '@/utils/paging';
import type {GroupSegment} from '../groupSegment';
import {type GroupListItem, useSegmentList} from '../hooks/useSegmentList';
import {GroupActionBar} from './GroupActionBar';
import {COVER_HEIGHT, GroupHeader} from './GroupHeader';
import {GroupMenu} from './GroupMenu';
import {GroupTopBar, TOP_BAR_HEIGHT} from './GroupTopBar';
import {MemberRow} from './MemberRow';
import {OutingRow} from './OutingRow';
import {SegmentFooter} from './SegmentFooter';

interface GroupPageProps {
  group: Group;
  /** The `dataUpdatedAt` of the group's query. */
  updatedAt: number;
  /** Undefined while it loads. */
  membership: GroupMember | null | undefined;
  onDelete: () => void;
}

export function GroupPage({group, updatedAt, membership, onDelete}: GroupPageProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isMember = membership?.status === 'active';
  const [chosenSegment, setChosenSegment] = useState<GroupSegment>('outings');
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const segment = isMember && chosenSegment === 'chat' ? 'outings' : chosenSegment;
  const list = useSegmentList(group, membership, segment);
  const pullToRefresh = usePullToRefresh(async () => list?.refetch());
  const items = list?.data ?? [];

  function handleSegmentChange(nextSegment: GroupSegment): void {
    // Under the cover, the keyboard would leave no room for the messages.
    if (nextSegment === 'chat' && isMember) {
      navigation.navigate('GroupChat', {groupId: group.id});
    } else {
      setChosenSegment(nextSegment);
    }
  }

  function renderItem({item, index}: ListRenderItemInfo<GroupListItem>): ReactElement {
    return 'userId' in item ? (
      <MemberRow
        key={item.userId}
        member={item}
        adminId={group.adminId}
        isFirst={index === 0}
        isLast={index === items.length - 1}
      />
    ) : (
      <OutingRow outing={item} />
    );
  }

  return (
    <Screen>
      <GroupTopBar title={group.name} isCoverHidden={isCoverHidden}>
        <GroupMenu
          group={group}
          isMember={isMember}
          onDelete={onDelete}
          onChooseAdmin={() => setChosenSegment('members')}
        />
      </GroupTopBar>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => ('userId' in item ? item.userId : item.id)}
        getItemType={(item) => ('userId' in item ? 'member' : 'outing')}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{paddingBottom: 16}}
        {...pullToRefresh}
        progressViewOffset={insets.top}
        onEndReached={() => list && loadNextPage(list)}
        onScroll={({nativeEvent}) =>
          setIsCoverHidden(nativeEvent.contentOffset.y > COVER_HEIGHT - TOP_BAR_HEIGHT)
        }
        ListHeaderComponent={
          <GroupHeader
            group={group}
            updatedAt={updatedAt}
            membership={membership}
            segment={segment}
            onSegmentChange={handleSegmentChange}
          />
        }
        ListFooterComponent={<SegmentFooter segment={segment} list={list} isMember={isMember} />}
      />
      {membership !== undefined && <GroupActionBar group={group} membership={membership} />}
    </Screen>
  );
}
