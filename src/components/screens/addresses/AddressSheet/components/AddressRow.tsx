import {type AddressResult, isApproximate, type Precision} from '@sillage/domain/addresses/address';
import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconName} from '@/components/blocks/Icon/Icon';
import {Row} from '@/components/blocks/Row/Row';

const PRECISION_ICONS: Record<Precision, IconName> = {
  exact: 'map-marker-outline',
  street: 'road-variant',
  area: 'map-marker-radius-outline',
  commune: 'home-city-outline',
  estimated: 'home-city-outline',
};

interface AddressRowProps {
  result: AddressResult;
  onPress: () => void;
}

export function AddressRow({result, onPress}: AddressRowProps): ReactElement {
  const {t} = useTranslation();
  const {label, commune, context: contextLine = commune, precision} = result;
  const approximateLabel = isApproximate(precision) ? t('addresses.approximate') : null;

  return (
    <Row
      icon={PRECISION_ICONS[precision]}
      title={label}
      subtitle={compact([contextLine, approximateLabel]).join(' · ')}
      aria-label={compact([label, contextLine, approximateLabel]).join(', ')}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
