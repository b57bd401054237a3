import {RADII_KM, type RadiusKm} from '@sillage/domain/geo/areaKeys';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {OptionRow} from '@/components/blocks/OptionRow/OptionRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {useFormatter} from '@/hooks/useFormatter';
import type {DiscoverSheetProps} from '../discoverProps';

export function RadiusSheet({
  discover,
  onCentreMissing,
  ...sheetProps
}: DiscoverSheetProps & {onCentreMissing: () => void}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {area} = discover;

  function handleRadiusPress(radiusKm: RadiusKm): void {
    discover.selectRadius(radiusKm);
    if (discover.centre) {
      sheetProps.onClose();
    } else {
      onCentreMissing();
    }
  }

  function handleFrancePress(): void {
    discover.selectFrance();
    sheetProps.onClose();
  }

  return (
    <Sheet title={t('discover.radius.title')} {...sheetProps}>
      <View role="radiogroup" aria-label={t('discover.radius.title')}>
        <RowGroup>
          {RADII_KM.map((radiusKm) => (
            <OptionRow
              key={radiusKm}
              title={t('discover.radius.within', {distance: formatter.formatDistance(radiusKm)})}
              isSelected={area.kind === 'circle' && area.radiusKm === radiusKm}
              onPress={() => handleRadiusPress(radiusKm)}
            />
          ))}
          <OptionRow
            title={t('discover.allFrance')}
            isSelected={area.kind === 'france'}
            onPress={handleFrancePress}
          />
        </RowGroup>
      </View>
    </Sheet>
  );
}
