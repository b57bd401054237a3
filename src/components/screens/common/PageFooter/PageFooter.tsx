import type {ReactElement} from 'react';
import {RowSkeleton} from '@/components/blocks/RowSkeleton/RowSkeleton';
import {QueryPlaceholder} from '../QueryPlaceholder/QueryPlaceholder';

interface PageFooterProps {
  query: {hasNextPage: boolean; error: Error | null; fetchNextPage: () => unknown};
}

/** The end of a list that has a further page: its skeleton, or why it did not load. */
export function PageFooter({query}: PageFooterProps): ReactElement | null {
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <QueryPlaceholder
      query={{error: query.error, refetch: query.fetchNextPage}}
      skeleton={<RowSkeleton count={1} />}
      isInline
    />
  );
}
