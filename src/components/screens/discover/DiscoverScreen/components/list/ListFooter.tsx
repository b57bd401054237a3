import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActivityCardSkeleton} from '@/components/blocks/ActivityCardSkeleton/ActivityCardSkeleton';
import {Button} from '@/components/blocks/Button/Button';
import {FieldError} from '@/components/blocks/FieldError/FieldError';
import {useIsOnline} from '@/hooks/useIsOnline';
import {getErrorReason} from '@/utils/errors/readError';
import type {ActivityList} from '../../hooks/useActivityList';

export function ListFooter({list: {query}}: {list: ActivityList}): ReactElement | null {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  if (!query.hasNextPage || !isOnline) {
    return null;
  }
  if (query.isFetchingNextPage) {
    return <ActivityCardSkeleton count={1} />;
  }
  return (
    <View className="gap-2">
      {query.isFetchNextPageError && (
        <FieldError message={t(`errors.${getErrorReason(query.error)}`)} />
      )}
      <Button
        variant="secondary"
        label={t('discover.loadMore')}
        onPress={() => void query.fetchNextPage()}
      />
    </View>
  );
}
