import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityCardSkeleton} from '@/components/blocks/ActivityCardSkeleton/ActivityCardSkeleton';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {QueryPlaceholder} from '@/components/screens/common/QueryPlaceholder/QueryPlaceholder';
import {useOnlineGuard} from '@/hooks/useOnlineGuard';
import type {ActivityList} from '../../hooks/useActivityList';
import type {DiscoverState} from '../../hooks/useDiscover';
import {useEmptyContent} from '../../hooks/useEmptyContent';

interface ListPlaceholderProps {
  discover: DiscoverState;
  query: ActivityList['query'];
}

export function ListPlaceholder({discover, query}: ListPlaceholderProps): ReactElement {
  const {t} = useTranslation();
  const content = useEmptyContent(discover);
  const checkOnline = useOnlineGuard();
  // Every cached result has started, which says nothing about the area until the refetch ends.
  const isOutdated = query.isRefetching && query.data?.pages.some(({items}) => items.length > 0);

  function handleLoadMore(): void {
    if (checkOnline()) {
      void query.fetchNextPage();
    }
  }

  if (!query.data || isOutdated) {
    const skeleton = <ActivityCardSkeleton className="pt-2" />;
    return <QueryPlaceholder query={query} skeleton={skeleton} isInline />;
  }
  if (query.hasNextPage) {
    return (
      <EmptyState
        isInline
        icon="calendar-search"
        title={t('discover.noMatchYet.title')}
        message={t('discover.noMatchYet.message')}
        action={{
          label: t('common.loadMore'),
          onPress: handleLoadMore,
          isBusy: query.isFetchingNextPage,
        }}
        secondaryAction={content.action}
      />
    );
  }
  return (
    <EmptyState
      isInline
      icon={discover.filterCount > 0 ? 'tune-variant' : undefined}
      {...content}
    />
  );
}
