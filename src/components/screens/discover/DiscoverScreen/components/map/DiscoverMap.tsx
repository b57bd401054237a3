import {countInRegions} from '@sillage/domain/discover/activityCounts';
import {getAreaCentre} from '@sillage/domain/discover/activitySearch';
import {REGIONS} from '@sillage/domain/geo/regions';
import {findTerritory} from '@sillage/domain/geo/territories';
import {hashKey} from '@tanstack/react-query';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {MapViewport} from '@/adapters/map/MapView';
import {Button} from '@/components/blocks/Button/Button';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {useColorScheme} from '@/hooks/useColorScheme';
import {useDependencies} from '@/hooks/useDependencies';
import {useMapActivities} from '../../hooks/useMapActivities';
import {usePinSelection} from '../../hooks/usePinSelection';
import {getAreaBounds, getViewportRadius} from '../../utils/mapCamera';
import type {ResultsProps} from '../discoverProps';
import {FranceSummary} from '../FranceSummary';
import {QuickChips} from '../QuickChips';
import {MapEmptyCard} from './MapEmptyCard';
import {MapSearchBar} from './MapSearchBar';
import {MapStatus} from './MapStatus';
import {OverseasChip} from './OverseasChip';
import {PinCard} from './PinCard';

// The camera frames an area before the overlays are measured, so it uses their usual heights.
const TOP_CONTROLS_HEIGHT = 116;
const FRANCE_CARD_HEIGHT = 150;
const PIN_CARD_HEIGHT = 230;
const SIDE_PADDING = 12;

/** In a shorter window, a pin's card and the buttons above it would hide the whole map. */
const MIN_REGULAR_HEIGHT = 700;

const styles = StyleSheet.create({overlay: {pointerEvents: 'box-none'}});

export function DiscoverMap({
  discover,
  countsQuery,
  onOpenSheet,
  onShowList,
}: ResultsProps & {onShowList: () => void}): ReactElement {
  const {t} = useTranslation();
  const {MapView} = useDependencies();
  const colorScheme = useColorScheme();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const {area, search, now, device} = discover;
  const results = useMapActivities(search, now);
  const selection = usePinSelection(results.activities);
  const [revision, setRevision] = useState(0);
  const [cardHeight, setCardHeight] = useState(0);
  const [pan, setPan] = useState<{viewport: MapViewport; cameraHash: string} | null>(null);

  const isFrance = area.kind === 'france';
  const counts = isFrance ? countsQuery.data : undefined;
  const isEmpty = results.query.isSuccess && results.activities.length === 0 && !results.hasMore;
  const camera = {bounds: getAreaBounds(area), revision};
  const cameraHash = hashKey([camera]);
  if (pan && pan.cameraHash !== cameraHash) {
    setPan(null);
  }
  const pannedViewport = pan?.viewport;
  const pins = useMemo(
    () =>
      results.activities.map((activity) => ({
        id: activity.id,
        point: getAreaCentre(activity),
        sport: activity.sport,
      })),
    [results.activities],
  );
  const bubbles = useMemo(
    () =>
      REGIONS.map((region) => ({
        id: region.code,
        point: region.centre,
        count: counts ? countInRegions(counts, [region]) : 0,
      })).filter(({count}) => count > 0),
    [counts],
  );

  function handleSearchViewport(viewport: MapViewport): void {
    discover.selectOrigin({label: null, point: viewport.centre});
    discover.selectRadius(getViewportRadius(viewport, width));
    selection.clearSelection();
    setPan(null);
  }

  async function handleLocate(): Promise<void> {
    await discover.selectDevice();
    setRevision((current) => current + 1);
  }

  function renderListButton(variant: 'floating' | 'secondary'): ReactElement {
    return (
      <Button
        variant={variant}
        size="medium"
        icon="format-list-bulleted"
        label={t('discover.showList')}
        onPress={onShowList}
      />
    );
  }

  function renderCard(): ReactElement | null {
    if (isFrance) {
      const action = renderListButton('secondary');
      return <FranceSummary {...{discover, countsQuery, action}} isFloating />;
    }
    if (isEmpty) {
      return <MapEmptyCard discover={discover} />;
    }
    return <PinCard selection={selection} referencePoint={discover.referencePoint} />;
  }

  const hasButtons = !isFrance && (selection.activity === null || height >= MIN_REGULAR_HEIGHT);
  const hasCard = isEmpty || selection.activity !== null;
  const coveredHeight = isFrance ? FRANCE_CARD_HEIGHT : hasCard ? cardHeight + SIDE_PADDING : 0;
  const edges = {top: insets.top + TOP_CONTROLS_HEIGHT, left: SIDE_PADDING, right: SIDE_PADDING};
  return (
    <View className="flex-1 bg-canvas">
      <MapView
        accessibilityLabel={t('discover.map.label')}
        colorScheme={colorScheme}
        camera={camera}
        padding={{...edges, bottom: coveredHeight}}
        selectionPadding={{...edges, bottom: PIN_CARD_HEIGHT}}
        pins={pins}
        selectedPinId={selection.activity?.id}
        bubbles={bubbles}
        circle={area.kind === 'circle' ? {...area, kind: 'searchRadius'} : null}
        memberPosition={device.position}
        onPinsPress={selection.selectPins}
        onBubblePress={discover.selectRegion}
        onBackgroundPress={selection.clearSelection}
        onPanEnd={(viewport) => setPan({viewport, cameraHash})}
      />
      <View className="absolute inset-x-0 gap-1.5" style={[styles.overlay, {top: insets.top + 8}]}>
        <MapSearchBar discover={discover} onOpenSheet={onOpenSheet} />
        <QuickChips discover={discover} onOpenSheet={onOpenSheet} />
        <View className="gap-2 px-4" style={styles.overlay}>
          <MapStatus results={results} countsQuery={isFrance ? countsQuery : null} />
          {pannedViewport && findTerritory(pannedViewport.centre) && (
            <Button
              variant="floating"
              size="medium"
              icon="magnify"
              label={t('discover.map.searchHere')}
              onPress={() => handleSearchViewport(pannedViewport)}
              className="self-center"
            />
          )}
          {isFrance && !pannedViewport && (
            <OverseasChip counts={counts} onPress={() => onOpenSheet('overseas')} />
          )}
        </View>
      </View>
      <View className="absolute inset-x-4 bottom-3" style={styles.overlay}>
        {hasButtons && (
          <View className="items-center pb-4" style={styles.overlay}>
            {renderListButton('floating')}
            <IconButton
              variant="floating"
              icon="near-me"
              label={t('discover.map.locate')}
              isBusy={device.isLocating}
              onPress={() => void handleLocate()}
              className="absolute right-0"
            />
          </View>
        )}
        <View
          style={styles.overlay}
          onLayout={({nativeEvent}) => setCardHeight(nativeEvent.layout.height)}
        >
          {renderCard()}
        </View>
      </View>
    </View>
  );
}
