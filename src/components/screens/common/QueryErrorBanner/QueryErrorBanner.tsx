import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/blocks/Banner/Banner';
import {useIsOnline} from '@/hooks/useIsOnline';
import {getErrorReason} from '@/utils/errors/readError';

interface QueryErrorBannerProps {
  query: {error: Error | null; isFetching: boolean; refetch: () => unknown};
  className?: string;
}

/** A failed read beside content that stays on screen. Offline has a banner of its own. */
export function QueryErrorBanner({query, className}: QueryErrorBannerProps): ReactElement | null {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline || !query.error || query.isFetching) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      message={t(`errors.${getErrorReason(query.error)}`)}
      action={{label: t('common.retry'), onPress: () => void query.refetch()}}
      className={className}
    />
  );
}
