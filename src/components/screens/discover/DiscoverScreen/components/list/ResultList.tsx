import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {getDayStart} from '@sillage/domain/discover/dateFilter';
import {type ReactElement, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, View} from 'react-native';
import {ActivityCardSkeleton} from '@/components/blocks/ActivityCardSkeleton/ActivityCardSkeleton';
import {Button} from '@/components/blocks/Button/Button';
import {ListTransition} from '@/components/blocks/ListTransition/ListTransition';
import {SectionTitle} from '@/components/blocks/SectionTitle/SectionTitle';
import {PageFooter} from '@/components/screens/common/PageFooter/PageFooter';
import {QueryErrorBanner} from '@/components/screens/common/QueryErrorBanner/QueryErrorBanner';
import {useColors} from '@/hooks/useColors';
import {useFormatter} from '@/hooks/useFormatter';
import {usePullToRefresh} from '@/hooks/usePullToRefresh';
import {loadNextPage} from '@/utils/paging';
import type {ActivityList} from '../../hooks/useActivityList';
import {groupByDay, type ListItem} from '../../utils/groupByDay';
import type {ResultsProps} from '../discoverProps';
import {FranceSummary} from '../FranceSummary';
import {ResultCard} from '../ResultCard';
import {ListPlaceholder} from './ListPlaceholder';
import {LocationNotice} from './LocationNotice';

/** The bottom padding clears the Map button. */
const CONTENT_STYLE = {paddingHorizontal: 16, paddingBottom: 72};

// Anchoring would hide a sooner activity that a refresh inserts above the first card.
const SCROLL_ANCHORING = {disabled: true};

export function ResultList({
  list,
  discover,
  countsQuery,
  onOpenSheet,
}: ResultsProps & {list: ActivityList}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const formatter = useFormatter();
  const pullToRefresh = usePullToRefresh(list.refreshList);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);
  const {query, activities} = list;
  const {timeZone, referencePoint} = discover;
  const items = useMemo(() => groupByDay(activities, timeZone), [activities, timeZone]);

  function renderItem({item}: {item: ListItem}): ReactElement {
    return item.type === 'day' ? (
      <SectionTitle
        size="large"
        title={formatter.formatDayHeading(getDayStart(item.key, timeZone), timeZone)}
        className="pb-3 pt-2"
      />
    ) : (
      <View className="pb-3">
        <ResultCard activity={item.activity} referencePoint={referencePoint} />
      </View>
    );
  }

  const header = (
    <View className="gap-2 pb-1 pt-2">
      {query.isRefetchError && <QueryErrorBanner query={query} />}
      <LocationNotice discover={discover} onOpenSheet={onOpenSheet} />
      {discover.area.kind === 'france' && (
        <FranceSummary
          discover={discover}
          countsQuery={countsQuery}
          action={
            <Button
              variant="secondary"
              size="medium"
              label={t('discover.regions.title')}
              onPress={() => onOpenSheet('regions')}
            />
          }
        />
      )}
    </View>
  );

  return (
    <ListTransition>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({key}) => key}
        getItemType={({type}) => type}
        renderItem={renderItem}
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListHeaderComponent={header}
        ListEmptyComponent={<ListPlaceholder discover={discover} query={query} />}
        ListFooterComponent={
          items.length > 0 ? (
            <PageFooter query={query} skeleton={<ActivityCardSkeleton count={1} />} />
          ) : null
        }
        onEndReached={list.isPagingAutomatic ? () => loadNextPage(query) : undefined}
        onEndReachedThreshold={1}
        refreshControl={
          <RefreshControl
            {...pullToRefresh}
            tintColor={colors.muted}
            colors={[colors.primary]}
            progressBackgroundColor={colors.card}
          />
        }
      />
    </ListTransition>
  );
}
