import type {AddressResult} from '@sillage/domain/addresses/address';
import {parseCoordinates} from '@sillage/domain/addresses/parseCoordinates';
import {uniqWith} from 'es-toolkit';
import {useAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {IconTile} from '@/components/blocks/IconTile/IconTile';
import {Row} from '@/components/blocks/Row/Row';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {SectionTitle} from '@/components/blocks/SectionTitle/SectionTitle';
import {AddressSheet} from '@/components/screens/addresses/AddressSheet/AddressSheet';
import {type NamedPoint, recentAreasAtom} from '../../hooks/discoverAtoms';
import type {DiscoverSheetProps} from '../discoverProps';

const MAX_RECENT_AREA_COUNT = 5;
const TILE_SIZE = 36;

export function OriginSheet({discover, isOpen, onClose}: DiscoverSheetProps): ReactElement {
  const {t} = useTranslation();
  const [recentAreas, setRecentAreas] = useAtom(recentAreasAtom);
  const {home} = discover;

  function selectArea(area: NamedPoint): void {
    const areas = uniqWith([area, ...recentAreas], (first, second) => first.label === second.label);
    setRecentAreas(areas.slice(0, MAX_RECENT_AREA_COUNT));
    discover.selectOrigin(area);
  }

  function handleAddressSelect({label, commune, precision, lat, lon}: AddressResult): void {
    // The label is the typed text for coordinates, and for an address that gave only a commune.
    const isTypedText =
      ['commune', 'estimated'].includes(precision) || parseCoordinates(label) !== null;
    selectArea({label: isTypedText ? commune : label, point: {lat, lon}});
  }

  function createRowHandler(select: () => unknown): () => void {
    return () => {
      onClose();
      select();
    };
  }

  return (
    <AddressSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('discover.origin.title')}
      referencePoint={discover.referencePoint}
      onSelect={handleAddressSelect}
    >
      <RowGroup>
        <Row
          leading={<IconTile icon="near-me" color="bike" size={TILE_SIZE} />}
          title={t('discover.origin.device')}
          onPress={createRowHandler(discover.selectDevice)}
        />
        {home && (
          <Row
            leading={<IconTile icon="home" color="walk" size={TILE_SIZE} />}
            title={t('discover.origin.home')}
            subtitle={home.label}
            onPress={createRowHandler(() => discover.selectOrigin('home'))}
          />
        )}
        <Row
          leading={<IconTile icon="hexagon-outline" color="trail" size={TILE_SIZE} />}
          title={t('discover.allFrance')}
          onPress={createRowHandler(discover.selectFrance)}
        />
      </RowGroup>
      {recentAreas.length > 0 && (
        <View>
          <SectionTitle
            title={t('discover.origin.recent')}
            className="pl-1"
            trailing={
              <Button
                variant="text"
                size="small"
                label={t('common.clear')}
                onPress={() => setRecentAreas([])}
              />
            }
          />
          <RowGroup>
            {recentAreas.map((area) => (
              <Row
                key={area.label}
                icon="history"
                title={area.label}
                onPress={createRowHandler(() => selectArea(area))}
              />
            ))}
          </RowGroup>
        </View>
      )}
    </AddressSheet>
  );
}
