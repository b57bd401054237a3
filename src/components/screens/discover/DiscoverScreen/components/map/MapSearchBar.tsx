import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {SHADOWS} from '@/theme/shadows';
import type {ControlProps} from '../discoverProps';

export function MapSearchBar({discover, onOpenSheet}: ControlProps): ReactElement {
  const {t} = useTranslation();
  const {area, centre, filterCount} = discover;
  const circleLabel = area.kind === 'circle' ? centre?.label : null;
  const areaLabel = area.kind === 'region' ? area.region.name : circleLabel;

  return (
    <View className="mx-4 flex-row rounded-full bg-card" style={SHADOWS.floating}>
      <Touchable
        aria-label={areaLabel ?? t('discover.map.search')}
        onPress={() => onOpenSheet('origin')}
        pressedScale={1}
        className="min-h-[50px] flex-1 flex-row items-center gap-2.5 pl-4"
      >
        <Icon name="magnify" />
        <Text variant="bodyStrong" numberOfLines={1} className="flex-1 text-[16px]">
          {areaLabel ?? t('discover.map.search')}
        </Text>
      </Touchable>
      <Touchable
        aria-label={
          filterCount > 0
            ? t('discover.filters.titleWithCount', {filterCount})
            : t('discover.filters.title')
        }
        onPress={() => onOpenSheet('filters')}
        className="flex-row items-center gap-1.5 pl-3 pr-4"
      >
        <Icon name="tune-variant" />
        {filterCount > 0 && (
          <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1">
            <Text variant="badge" color="onPrimary">
              {filterCount}
            </Text>
          </View>
        )}
      </Touchable>
    </View>
  );
}
