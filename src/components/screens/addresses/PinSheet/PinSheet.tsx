import type {Point} from '@sillage/domain/geo/point';
import {MAINLAND} from '@sillage/domain/geo/territories';
import {useQuery} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {useColorScheme} from '@/hooks/useColorScheme';
import {useDependencies} from '@/hooks/useDependencies';
import {useIsOnline} from '@/hooks/useIsOnline';
import {CentrePin} from './CentrePin';
import {PinStatus} from './PinStatus';

const INITIAL_ZOOM = 12;
const MAP_HEIGHT_RATIO = 0.48;

interface PinSheetProps {
  isOpen: boolean;
  title: string;
  /** Without it, the map opens on mainland France. */
  initialPoint: Point | null;
  /** Followed by `onClose`. */
  onSelect: (point: Point, commune: string) => void;
  onClose: () => void;
}

/** Chooses a point by moving the map under a fixed pin. */
export function PinSheet({
  isOpen,
  title,
  initialPoint,
  onSelect,
  onClose,
}: PinSheetProps): ReactElement {
  const {t} = useTranslation();
  const {MapView, addressService} = useDependencies();
  const colorScheme = useColorScheme();
  const isOnline = useIsOnline();
  const {height} = useWindowDimensions();
  const [pannedPoint, setPannedPoint] = useState<Point | null>(null);
  const point = pannedPoint ?? initialPoint;
  const {
    data: commune,
    error,
    refetch,
  } = useQuery({
    queryKey: ['pinCommune', point],
    queryFn: () => point && addressService.findCommune(point),
    enabled: isOpen && point !== null,
    staleTime: Infinity,
  });

  if (!isOpen && pannedPoint) {
    setPannedPoint(null);
  }

  function handleConfirm(): void {
    if (point && commune) {
      onSelect(point, commune);
      onClose();
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      isScrollable={false}
      footer={
        <Button label={t('addresses.pin.confirm')} isDisabled={!commune} onPress={handleConfirm} />
      }
    >
      <View
        className="overflow-hidden rounded-card border border-border bg-field"
        style={{height: height * MAP_HEIGHT_RATIO}}
      >
        <MapView
          accessibilityLabel={t('addresses.pin.map')}
          colorScheme={colorScheme}
          camera={
            initialPoint ? {centre: initialPoint, zoom: INITIAL_ZOOM} : {bounds: MAINLAND.bounds}
          }
          onPanEnd={({centre}) => setPannedPoint(centre)}
        />
        <CentrePin />
      </View>
      <View className="min-h-16 justify-center">
        <PinStatus
          hasPoint={point !== null}
          commune={commune}
          error={error}
          isOnline={isOnline}
          onRetry={() => void refetch()}
        />
      </View>
    </Sheet>
  );
}
