import type {Activity} from '@sillage/domain/activities/activity';
import type {Participation} from '@sillage/domain/participations/participation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {RowSkeleton} from '@/components/blocks/RowSkeleton/RowSkeleton';
import {useActivitySharing} from '@/components/screens/activity/hooks/useActivitySharing';
import {QueryPlaceholder} from '@/components/screens/common/QueryPlaceholder/QueryPlaceholder';
import type {PagedLiveQuery} from '@/hooks/usePagedLiveQuery';

interface RequestsStatusProps {
  activity: Activity;
  query: PagedLiveQuery<Participation>;
  canAccept: boolean;
}

/** What follows the request cards: loading, a further page, or the empty state. */
export function RequestsStatus({
  activity,
  query,
  canAccept,
}: RequestsStatusProps): ReactElement | null {
  const {t} = useTranslation();
  const {shareLink} = useActivitySharing(activity);

  if (query.data === undefined) {
    return (
      <QueryPlaceholder
        isInline
        query={query}
        skeleton={<RowSkeleton count={2} className="pb-3" />}
      />
    );
  }
  if (query.hasMore) {
    return (
      <Button
        variant="secondary"
        size="medium"
        label={t('requests.showMore')}
        isBusy={query.isLoadingMore}
        onPress={query.loadMore}
        className="mb-3"
      />
    );
  }
  if (query.data.length > 0) {
    return null;
  }
  return (
    <EmptyState
      isInline
      icon="account-clock-outline"
      title={t('requests.empty.title')}
      message={canAccept ? t('requests.empty.message') : undefined}
      secondaryAction={
        canAccept ? {label: t('requests.empty.share'), onPress: shareLink} : undefined
      }
    />
  );
}
