import {countInRegions, listSportCounts} from '@sillage/domain/discover/activityCounts';
import {REGIONS} from '@sillage/domain/geo/regions';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Skeleton} from '@/components/blocks/Skeleton/Skeleton';
import {SkeletonGroup} from '@/components/blocks/SkeletonGroup/SkeletonGroup';
import {Text} from '@/components/blocks/Text/Text';
import {useFormatter} from '@/hooks/useFormatter';
import type {ResultsProps} from './discoverProps';
import {SportBreakdown} from './SportBreakdown';

interface FranceSummaryProps extends Omit<ResultsProps, 'onOpenSheet'> {
  action: ReactNode;
  isFloating?: boolean;
}

export function FranceSummary({
  discover: {filters, setFilters},
  countsQuery: {data: counts, isFetching},
  action,
  isFloating,
}: FranceSummaryProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const hasUncountedFilter = filters.maxDistanceKm !== null || filters.maxDurationMin !== null;
  const count = counts && countInRegions(counts, REGIONS);
  const isLoading = !counts && isFetching;

  return (
    <Card isFloating={isFloating} className={count ? 'pb-1' : undefined}>
      <View className="flex-row items-center gap-3">
        {isLoading ? (
          <View className="flex-1">
            <SkeletonGroup className="gap-2">
              <Skeleton className="h-6 w-36" />
              <Skeleton className="h-3 w-32" />
            </SkeletonGroup>
          </View>
        ) : (
          <View className="flex-1">
            <Text role="heading" variant="heading">
              {count === undefined
                ? t('discover.allFrance')
                : t('discover.activityCount', {count, total: formatter.formatNumber(count)})}
            </Text>
            <Text variant="caption" color="muted">
              {count === undefined
                ? t('discover.france.unavailable')
                : t(hasUncountedFilter ? 'discover.france.anyEffort' : 'discover.france.upcoming')}
            </Text>
          </View>
        )}
        {action}
      </View>
      {isLoading && <Skeleton className="mb-8 mt-3 h-2 rounded-full" />}
      {counts && count !== 0 && (
        <SportBreakdown
          sportCounts={listSportCounts(counts)}
          selectedSport={filters.sport}
          onSelect={(sport) => setFilters({...filters, sport})}
        />
      )}
    </Card>
  );
}
