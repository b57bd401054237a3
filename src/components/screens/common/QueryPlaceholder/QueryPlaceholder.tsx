import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState} from '@/components/blocks/ErrorState/ErrorState';
import {useIsOnline} from '@/hooks/useIsOnline';
import {getErrorReason} from '@/utils/errors/readError';

interface QueryPlaceholderProps {
  query: {error: Error | null; refetch: () => unknown};
  skeleton: ReactNode;
  isInline?: boolean;
}

/** What a query without data shows: offline, its error with Retry, or the skeleton. */
export function QueryPlaceholder({query, skeleton, isInline}: QueryPlaceholderProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline && !query.error) {
    return <>{skeleton}</>;
  }
  return (
    <ErrorState
      isOffline={!isOnline}
      isInline={isInline}
      message={isOnline ? t(`errors.${getErrorReason(query.error)}`) : t('shell.offline.noCopy')}
      onRetry={() => void query.refetch()}
    />
  );
}
