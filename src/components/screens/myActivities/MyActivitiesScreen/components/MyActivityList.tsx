import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {partition, sortBy, uniqBy} from 'es-toolkit';
import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ListTransition} from '@/components/blocks/ListTransition/ListTransition';
import {RowSkeleton} from '@/components/blocks/RowSkeleton/RowSkeleton';
import {SectionTitle} from '@/components/blocks/SectionTitle/SectionTitle';
import {OfflineBanner} from '@/components/screens/common/OfflineBanner/OfflineBanner';
import {PageFooter} from '@/components/screens/common/PageFooter/PageFooter';
import {QueryErrorBanner} from '@/components/screens/common/QueryErrorBanner/QueryErrorBanner';
import {QueryPlaceholder} from '@/components/screens/common/QueryPlaceholder/QueryPlaceholder';
import {useMyActivities} from '@/hooks/useMyActivities';
import {useNow} from '@/hooks/useNow';
import {usePullToRefresh} from '@/hooks/usePullToRefresh';
import type {
  MyActivitiesSection,
  MyActivity,
  Period,
} from '@/services/MyActivitiesService/MyActivitiesService';
import {loadNextPage} from '@/utils/paging';
import {MyActivityCard} from './MyActivityCard';
import {SectionEmptyState} from './SectionEmptyState';

/** A Period is a heading. */
type ListItem = MyActivity | Period;

/** Splits by `now`, since a cached upcoming activity may have ended. */
function buildListItems(myActivities: MyActivity[], now: Date): ListItem[] {
  const uniqueItems = uniqBy(myActivities, ({activity}) => activity.id);
  const [past, upcoming] = partition(uniqueItems, ({activity}) => activity.endAt <= now);
  const periods: [Period, MyActivity[]][] = [
    ['upcoming', sortBy(upcoming, [({activity}) => activity.startAt.getTime()])],
    ['past', sortBy(past, [({activity}) => -activity.endAt.getTime()])],
  ];
  return periods.flatMap(([period, items]) => (items.length > 0 ? [period, ...items] : []));
}

export function MyActivityList({section}: {section: MyActivitiesSection}): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const upcoming = useMyActivities(section, 'upcoming');
  const isUpcomingComplete = upcoming.data !== undefined && !upcoming.hasNextPage;
  const past = useMyActivities(section, 'past', isUpcomingComplete);
  const pullToRefresh = usePullToRefresh(() => Promise.all([upcoming.refetch(), past.refetch()]));
  useScrollToTop(listRef);

  const lastQuery = isUpcomingComplete ? past : upcoming;
  const items = buildListItems(
    [...(upcoming.data ?? []), ...((isUpcomingComplete && past.data) || [])],
    now,
  );
  // The footer shows the failure of a further page.
  const failedQuery = [upcoming, past].find(
    ({isLoadingError, isRefetchError}) => isLoadingError || isRefetchError,
  );
  const banners = (
    <>
      <OfflineBanner updatedAt={upcoming.dataUpdatedAt} className="mx-4 mt-2" />
      {failedQuery && <QueryErrorBanner query={failedQuery} className="mx-4 mt-2" />}
    </>
  );

  if (items.length === 0 && !lastQuery.data) {
    return (
      <QueryPlaceholder
        query={lastQuery}
        skeleton={<RowSkeleton count={4} className="px-4 pt-3" />}
      />
    );
  }
  if (items.length === 0) {
    return (
      <>
        {banners}
        <SectionEmptyState section={section} />
      </>
    );
  }
  return (
    <>
      {banners}
      <ListTransition>
        <FlashList
          {...pullToRefresh}
          ref={listRef}
          data={items}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.activity.id)}
          getItemType={(item) => typeof item}
          renderItem={({item}) =>
            typeof item === 'string' ? (
              <SectionTitle title={t(`myActivities.periods.${item}`)} className="py-2" />
            ) : (
              <MyActivityCard {...item} now={now} />
            )
          }
          maintainVisibleContentPosition={{disabled: true}}
          onEndReached={() => loadNextPage(lastQuery)}
          ListFooterComponent={<PageFooter query={lastQuery} />}
          contentContainerStyle={{paddingHorizontal: 16, paddingVertical: 4}}
        />
      </ListTransition>
    </>
  );
}
