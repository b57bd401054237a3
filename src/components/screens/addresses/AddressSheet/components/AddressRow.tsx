import {type AddressResult, isApproximate, type Precision} from '@sillage/domain/addresses/address';
import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '@/components/blocks/Badge/Badge';
import type {IconName} from '@/components/blocks/Icon/Icon';
import {Row} from '@/components/blocks/Row/Row';
import {Text} from '@/components/blocks/Text/Text';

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
      subtitle={
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {contextLine !== '' && (
            <Text variant="caption" color="muted" className="shrink">
              {contextLine}
            </Text>
          )}
          {approximateLabel !== null && <Badge label={approximateLabel} />}
        </View>
      }
      aria-label={compact([label, contextLine, approximateLabel]).join(', ')}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
