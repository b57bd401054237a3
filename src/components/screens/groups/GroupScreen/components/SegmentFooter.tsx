import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityCardSkeleton} from '@/components/blocks/ActivityCardSkeleton/ActivityCardSkeleton';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {LockedState} from '@/components/blocks/LockedState/LockedState';
import {RowSkeleton} from '@/components/blocks/RowSkeleton/RowSkeleton';
import {PageFooter} from '@/components/screens/common/PageFooter/PageFooter';
import {QueryErrorBanner} from '@/components/screens/common/QueryErrorBanner/QueryErrorBanner';
import {QueryPlaceholder} from '@/components/screens/common/QueryPlaceholder/QueryPlaceholder';
import type {GroupSegment} from '../groupSegment';

interface SegmentFooterProps {
  segment: GroupSegment;
  /** Null for a locked segment. */
  list: UseInfiniteQueryResult<unknown[]> | null;
  isMember: boolean;
}

export function SegmentFooter({segment, list, isMember}: SegmentFooterProps): ReactElement {
  const {t} = useTranslation();

  if (!list) {
    const subject = segment === 'chat' ? 'lockedChat' : 'lockedMembers';
    return (
      <LockedState
        isInline
        title={t(`groups.page.${subject}.title`)}
        message={t(`groups.page.${subject}.message`)}
      />
    );
  }
  if (!list.data) {
    const ListSkeleton = segment === 'outings' ? ActivityCardSkeleton : RowSkeleton;
    return <QueryPlaceholder isInline query={list} skeleton={<ListSkeleton className="px-4" />} />;
  }
  if (segment === 'outings' && list.data.length === 0) {
    const subject = isMember ? 'noOutings' : 'noPublicOutings';
    return (
      <EmptyState
        isInline
        icon="calendar-blank-outline"
        title={t(`groups.page.${subject}.title`)}
        message={t(`groups.page.${subject}.message`)}
      />
    );
  }
  return (
    <>
      {list.isRefetchError && <QueryErrorBanner query={list} className="mx-4 mt-3" />}
      <PageFooter query={list} className="mx-4 mt-3" />
    </>
  );
}
