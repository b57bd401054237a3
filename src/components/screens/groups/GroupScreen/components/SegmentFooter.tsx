import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityCardSkeleton} from '@/components/blocks/ActivityCardSkeleton/ActivityCardSkeleton';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {LockedState} from '@/components/blocks/LockedState/LockedState';
import {RowSkeleton} from '@/components/blocks/RowSkeleton/RowSkeleton';
import {QueryPlaceholder} from '@/components/screens/common/QueryPlaceholder/QueryPlaceholder';
import {NextPageFooter} from '../../components/NextPageFooter';
import type {PagedQuery} from '../../hooks/usePagedQuery';
import type {GroupSegment} from '../groupSegment';

interface SegmentFooterProps {
  segment: GroupSegment;
  /** Null for a locked segment. */
  list: PagedQuery<unknown> | null;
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
  if (!list.items) {
    const ListSkeleton = segment === 'outings' ? ActivityCardSkeleton : RowSkeleton;
    return <QueryPlaceholder isInline query={list} skeleton={<ListSkeleton className="px-4" />} />;
  }
  if (segment === 'outings' && list.items.length === 0) {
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
  return <NextPageFooter query={list} />;
}
