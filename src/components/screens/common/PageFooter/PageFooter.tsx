import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Button} from '@/components/blocks/Button/Button';
import {FieldError} from '@/components/blocks/FieldError/FieldError';
import {RowSkeleton} from '@/components/blocks/RowSkeleton/RowSkeleton';
import {useIsOnline} from '@/hooks/useIsOnline';
import {getErrorReason} from '@/utils/errors/readError';

interface PageFooterProps {
  query: UseInfiniteQueryResult<unknown>;
  skeleton?: ReactNode;
  className?: string;
}

/** The end of a list that has a further page: its skeleton, or a button with the last error. */
export function PageFooter({
  query,
  skeleton = <RowSkeleton count={1} />,
  className,
}: PageFooterProps): ReactElement | null {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  if (!query.hasNextPage || !isOnline) {
    return null;
  }
  if (query.isFetchingNextPage) {
    return <View className={className}>{skeleton}</View>;
  }
  return (
    <View className={twMerge('gap-2', className)}>
      {query.isFetchNextPageError && (
        <FieldError message={t(`errors.${getErrorReason(query.error)}`)} />
      )}
      <Button
        variant="secondary"
        label={t('common.loadMore')}
        onPress={() => void query.fetchNextPage()}
      />
    </View>
  );
}
