import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import type {Group} from '@sillage/domain/groups/group';
import {parseGroupSearch} from '@sillage/domain/groups/groupSearch';
import {useQueryClient} from '@tanstack/react-query';
import {type ReactElement, useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {ListTransition} from '@/components/blocks/ListTransition/ListTransition';
import {RowSkeleton} from '@/components/blocks/RowSkeleton/RowSkeleton';
import {Screen} from '@/components/blocks/Screen/Screen';
import {SectionTitle} from '@/components/blocks/SectionTitle/SectionTitle';
import {TabHeader} from '@/components/blocks/TabHeader/TabHeader';
import {OfflineBanner} from '@/components/screens/common/OfflineBanner/OfflineBanner';
import {QueryPlaceholder} from '@/components/screens/common/QueryPlaceholder/QueryPlaceholder';
import {useMyGroups} from '@/hooks/useMyGroups';
import {useOnlineGuard} from '@/hooks/useOnlineGuard';
import {usePullToRefresh} from '@/hooks/usePullToRefresh';
import {loadNextPage} from '@/utils/paging';
import {cacheCardGroup} from '../groupCache';
import {GroupCard} from './components/GroupCard';
import {GroupSearchField} from './components/GroupSearchField';
import {MyGroupCard} from './components/MyGroupCard';
import {NearbyTitle} from './components/NearbyTitle';
import {ResultsFooter} from './components/ResultsFooter';
import {buildGroupRows, getEmptyCause, type GroupRow} from './groupRows';
import {useGroupOrigin} from './hooks/useGroupOrigin';
import {useGroupResults} from './hooks/useGroupResults';

export function GroupsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const checkOnline = useOnlineGuard();
  const [searchText, setSearchText] = useState('');
  const search = parseGroupSearch(searchText);
  const origin = useGroupOrigin();
  const myGroupsQuery = useMyGroups();
  const results = useGroupResults(search, origin.point);
  const pullToRefresh = usePullToRefresh(results.query.refetch);
  const listRef = useRef<FlashListRef<GroupRow>>(null);
  useScrollToTop(listRef);

  const isSearching = search !== null;
  const rows = buildGroupRows(myGroupsQuery.data ?? [], results.groups, isSearching);

  const openGroup = useCallback(
    (group: Group) => {
      // The page's first frame then has content.
      cacheCardGroup(queryClient, group);
      navigation.navigate('Group', {groupId: group.id});
    },
    [navigation, queryClient],
  );

  function handleCreate(): void {
    if (checkOnline()) {
      navigation.navigate('CreateGroup');
    }
  }

  function renderRow({item: row}: {item: GroupRow}): ReactElement {
    switch (row.type) {
      case 'myGroupsTitle':
        return (
          <SectionTitle size="large" title={t('groups.list.mine')} className="min-h-12 px-4" />
        );
      case 'nearbyTitle':
        return <NearbyTitle origin={origin} />;
      case 'myGroup':
        return <MyGroupCard group={row.group} membership={row.membership} onOpen={openGroup} />;
      case 'group':
        return <GroupCard group={row.group} origin={origin.point} onOpen={openGroup} />;
    }
  }

  return (
    <Screen edges={['top']}>
      <TabHeader
        title={t('groups.list.title')}
        trailing={
          <Button
            size="medium"
            icon="plus"
            label={t('groups.list.create')}
            aria-label={t('groups.createGroup')}
            onPress={handleCreate}
          />
        }
      />
      <GroupSearchField onSearch={setSearchText} />
      <OfflineBanner updatedAt={myGroupsQuery.dataUpdatedAt} className="mx-4 mb-2" />
      {myGroupsQuery.data ? (
        <ListTransition key={search?.queryKey}>
          <FlashList
            ref={listRef}
            data={rows}
            renderItem={renderRow}
            keyExtractor={(row) => ('group' in row ? row.group.id : row.type)}
            getItemType={(row) => row.type}
            maintainVisibleContentPosition={{disabled: true}}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{paddingTop: isSearching ? 8 : 0, paddingBottom: 16}}
            {...pullToRefresh}
            onEndReached={results.isPagingAutomatic ? () => loadNextPage(results.query) : undefined}
            ListFooterComponent={
              <ResultsFooter
                query={results.query}
                emptyCause={getEmptyCause(rows, isSearching)}
                onCreate={handleCreate}
              />
            }
          />
        </ListTransition>
      ) : (
        <QueryPlaceholder query={myGroupsQuery} skeleton={<RowSkeleton className="p-4" />} />
      )}
    </Screen>
  );
}
