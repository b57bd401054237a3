import type {Participation} from '@sillage/domain/participations/participation';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RowSkeleton} from '@/components/blocks/RowSkeleton/RowSkeleton';
import {QueryPlaceholder} from '@/components/screens/common/QueryPlaceholder/QueryPlaceholder';
import type {PagedLiveQuery} from '@/hooks/usePagedLiveQuery';

/** The state of the page that is loading, and the space that clears the home indicator. */
export function ParticipationsFooter({
  query,
}: {
  query: PagedLiveQuery<Participation>;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="pt-3" style={{paddingBottom: insets.bottom + 16}}>
      {(query.data === undefined || query.isLoadingMore) && (
        <QueryPlaceholder isInline query={query} skeleton={<RowSkeleton />} />
      )}
    </View>
  );
}
