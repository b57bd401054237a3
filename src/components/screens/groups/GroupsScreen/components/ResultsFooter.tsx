import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {Skeleton} from '@/components/blocks/Skeleton/Skeleton';
import {SkeletonGroup} from '@/components/blocks/SkeletonGroup/SkeletonGroup';
import {PageFooter} from '@/components/screens/common/PageFooter/PageFooter';
import {QueryErrorBanner} from '@/components/screens/common/QueryErrorBanner/QueryErrorBanner';
import {QueryPlaceholder} from '@/components/screens/common/QueryPlaceholder/QueryPlaceholder';
import type {EmptyCause} from '../groupRows';
import type {GroupResults} from '../hooks/useGroupResults';

interface ResultsFooterProps {
  query: GroupResults['query'];
  /** Null while the list has results to show. */
  emptyCause: EmptyCause | null;
  onCreate: () => void;
}

function GroupCardSkeleton(): ReactElement {
  return (
    <Card className="p-0">
      <Skeleton className="aspect-[3/1] w-full rounded-none rounded-t-[18px]" />
      <View className="gap-2 p-4">
        <Skeleton className="h-4 w-3/5" />
        <Skeleton className="h-3 w-2/5" />
      </View>
    </Card>
  );
}

export function ResultsFooter({query, emptyCause, onCreate}: ResultsFooterProps): ReactElement {
  const {t} = useTranslation();

  if (!query.data) {
    return (
      <QueryPlaceholder
        isInline
        query={query}
        skeleton={
          <SkeletonGroup className="gap-3 px-4">
            <GroupCardSkeleton />
            <GroupCardSkeleton />
          </SkeletonGroup>
        }
      />
    );
  }
  if (emptyCause === null || query.hasNextPage) {
    return (
      <>
        {query.isRefetchError && <QueryErrorBanner query={query} className="mx-4 mt-3" />}
        <PageFooter query={query} className="mx-4 mt-3" />
      </>
    );
  }
  return (
    <EmptyState
      isInline
      icon={emptyCause === 'noMatch' ? 'magnify' : undefined}
      title={t(`groups.list.${emptyCause}.title`)}
      message={t(`groups.list.${emptyCause}.message`)}
      action={{label: t('groups.createGroup'), onPress: onCreate}}
    />
  );
}
