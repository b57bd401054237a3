import type {Point} from '@sillage/domain/geo/point';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {LiveRegion} from '@/components/blocks/LiveRegion/LiveRegion';
import {Text} from '@/components/blocks/Text/Text';
import {SHADOWS} from '@/theme/shadows';
import type {PinSelection} from '../../hooks/usePinSelection';
import {ResultCard} from '../ResultCard';

const ENTERING = FadeInDown.duration(180);

interface PinCardProps {
  selection: PinSelection;
  referencePoint: Point | null;
}

export function PinCard({selection, referencePoint}: PinCardProps): ReactElement | null {
  const {t} = useTranslation();
  const {activity, index, stackSize, moveSelection} = selection;

  if (!activity) {
    return null;
  }
  const positionLabel = t('discover.map.stackPosition', {position: index + 1, stackSize});
  return (
    <Animated.View entering={ENTERING}>
      <ResultCard activity={activity} referencePoint={referencePoint} isFloating />
      {/* Below the card, so that it stays under the thumb when the card's height changes. */}
      {stackSize > 1 && (
        <View className="mt-2 flex-row items-center rounded-full bg-card" style={SHADOWS.floating}>
          <IconButton
            icon="chevron-left"
            label={t('discover.map.previous')}
            onPress={() => moveSelection(-1)}
          />
          <LiveRegion announcement={positionLabel} className="flex-1">
            <Text variant="label" className="text-center">
              {positionLabel}
            </Text>
          </LiveRegion>
          <IconButton
            icon="chevron-right"
            label={t('discover.map.next')}
            onPress={() => moveSelection(1)}
          />
        </View>
      )}
    </Animated.View>
  );
}
