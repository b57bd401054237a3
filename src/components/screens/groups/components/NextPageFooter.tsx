import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/blocks/Banner/Banner';
import {Button} from '@/components/blocks/Button/Button';
import {getErrorReason} from '@/utils/errors/readError';
import type {PagedQuery} from '../hooks/usePagedQuery';

/** What follows the rows of a paged list: the last read's error, or a way to the next page. */
export function NextPageFooter({query}: {query: PagedQuery<unknown>}): ReactElement | null {
  const {t} = useTranslation();

  if (query.error && !query.isFetching) {
    return (
      <Banner
        tone="danger"
        message={t(`errors.${getErrorReason(query.error)}`)}
        action={{label: t('common.retry'), onPress: () => void query.refetch()}}
        className="mx-4 mt-3"
      />
    );
  }
  return query.hasMore ? (
    <Button
      variant="secondary"
      size="medium"
      label={t('groups.loadMore')}
      isBusy={query.isFetching}
      onPress={query.loadMore}
      className="mx-4 mt-3"
    />
  ) : null;
}
