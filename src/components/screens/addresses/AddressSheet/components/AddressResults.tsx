import type {AddressResult} from '@sillage/domain/addresses/address';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {ErrorState} from '@/components/blocks/ErrorState/ErrorState';
import {FieldError} from '@/components/blocks/FieldError/FieldError';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {RowSkeleton} from '@/components/blocks/RowSkeleton/RowSkeleton';
import {useFormatter} from '@/hooks/useFormatter';
import {getErrorReason} from '@/utils/errors/readError';
import type {AddressSearch} from '../hooks/useAddressSearch';
import {AddressRow} from './AddressRow';

interface AddressResultsProps {
  search: AddressSearch;
  isOnline: boolean;
  onSelect: (result: AddressResult) => void;
}

export function AddressResults({search, isOnline, onSelect}: AddressResultsProps): ReactElement {
  const {t} = useTranslation();
  const {formatFieldError} = useFormatter();
  const {results, isSearching, isTooLong, isCoordinates, error, refetch} = search;

  if (isTooLong) {
    return <FieldError message={formatFieldError('query_too_long')} />;
  }
  if (!isOnline || error) {
    return (
      <ErrorState
        isInline
        isOffline={!isOnline}
        message={isOnline ? t(`errors.${getErrorReason(error)}`) : t('addresses.offline')}
        onRetry={() => void refetch()}
      />
    );
  }
  if (!results || (isSearching && results.length === 0)) {
    return <RowSkeleton />;
  }
  if (results.length === 0) {
    return (
      <EmptyState
        isInline
        icon="map-search-outline"
        title={t(isCoordinates ? 'addresses.outsideCoverage' : 'addresses.empty.title')}
        message={t(isCoordinates ? 'validation.outside_coverage' : 'addresses.empty.message')}
      />
    );
  }
  return (
    <RowGroup>
      {results.map((result) => (
        <AddressRow
          key={`${result.label}/${result.context}/${result.lat}/${result.lon}`}
          result={result}
          onPress={() => onSelect(result)}
        />
      ))}
    </RowGroup>
  );
}
