import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {ListTransition} from '@/components/blocks/ListTransition/ListTransition';
import {RowSkeleton} from '@/components/blocks/RowSkeleton/RowSkeleton';
import {Screen} from '@/components/blocks/Screen/Screen';
import {OfflineBanner} from '@/components/screens/common/OfflineBanner/OfflineBanner';
import {PageFooter} from '@/components/screens/common/PageFooter/PageFooter';
import {QueryErrorBanner} from '@/components/screens/common/QueryErrorBanner/QueryErrorBanner';
import {QueryPlaceholder} from '@/components/screens/common/QueryPlaceholder/QueryPlaceholder';
import {useHeader} from '@/hooks/useHeader';
import {usePullToRefresh} from '@/hooks/usePullToRefresh';
import {loadNextPage} from '@/utils/paging';
import {InboxRow} from './components/InboxRow';
import {useInbox} from './hooks/useInbox';

export function InboxScreen(): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const inbox = useInbox();
  const pullToRefresh = usePullToRefresh(inbox.refetch);
  useHeader({title: t('notifications.title')});

  if (!inbox.data) {
    return (
      <Screen edges={['bottom']}>
        <QueryPlaceholder
          query={inbox}
          skeleton={<RowSkeleton count={6} className="px-4 pt-2" />}
        />
      </Screen>
    );
  }
  if (inbox.data.length === 0) {
    return (
      <Screen edges={['bottom']}>
        <EmptyState
          title={t('notifications.empty.title')}
          message={t('notifications.empty.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <OfflineBanner updatedAt={inbox.dataUpdatedAt} className="mx-4 my-2" />
      {inbox.isRefetchError && <QueryErrorBanner query={inbox} className="mx-4 my-2" />}
      <ListTransition>
        <FlashList
          {...pullToRefresh}
          data={inbox.data}
          keyExtractor={({id}) => id}
          renderItem={({item}) => <InboxRow entry={item} />}
          maintainVisibleContentPosition={{disabled: true}}
          onEndReached={() => loadNextPage(inbox)}
          ListFooterComponent={<PageFooter query={inbox} />}
          contentContainerStyle={{
            paddingHorizontal: 16,
            paddingTop: 8,
            paddingBottom: insets.bottom + 8,
          }}
        />
      </ListTransition>
    </Screen>
  );
}
