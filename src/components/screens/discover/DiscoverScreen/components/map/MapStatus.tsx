import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Banner} from '@/components/blocks/Banner/Banner';
import {Text} from '@/components/blocks/Text/Text';
import {OfflineBanner} from '@/components/screens/common/OfflineBanner/OfflineBanner';
import {QueryErrorBanner} from '@/components/screens/common/QueryErrorBanner/QueryErrorBanner';
import {useColors} from '@/hooks/useColors';
import {useIsOnline} from '@/hooks/useIsOnline';
import {SHADOWS} from '@/theme/shadows';
import type {MapActivities} from '../../hooks/useMapActivities';
import type {ResultsProps} from '../discoverProps';

interface MapStatusProps {
  results: MapActivities;
  /** Set when the map shows counts instead of pins. */
  countsQuery: ResultsProps['countsQuery'] | null;
}

/** Offline, failed, loading, or showing only the soonest activities. */
export function MapStatus({results, countsQuery}: MapStatusProps): ReactElement | null {
  const {t} = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const query = countsQuery ?? results.query;
  const updatedAt = countsQuery?.dataUpdatedAt ?? results.updatedAt;
  const {isLoading} = results.query;
  const count = results.activities.length;

  if (!isOnline) {
    return updatedAt > 0 ? (
      <OfflineBanner updatedAt={updatedAt} />
    ) : (
      <Banner tone="warning" icon="cloud-off-outline" message={t('shell.offline.noCopy')} />
    );
  }
  if (query.error) {
    return <QueryErrorBanner query={query} />;
  }
  if (!isLoading && !results.hasMore) {
    return null;
  }
  const cappedMessage =
    count > 0 ? t('discover.map.soonest', {count}) : t('discover.noMatchYet.title');
  return (
    <View
      role="status"
      className="min-h-8 flex-row items-center gap-2 self-center rounded-full bg-card px-3.5 py-1"
      style={SHADOWS.control}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors.muted} />}
      <Text variant="label" color="muted" className="shrink text-center">
        {isLoading ? t('common.loading') : cappedMessage}
      </Text>
    </View>
  );
}
