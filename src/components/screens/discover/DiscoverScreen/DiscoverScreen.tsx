import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useBackHandler} from '@/components/blocks/Sheet/useBackHandler';
import type {DiscoverSheetProps} from './components/discoverProps';
import {DiscoverList} from './components/list/DiscoverList';
import {DiscoverMap} from './components/map/DiscoverMap';
import {FiltersSheet} from './components/sheets/FiltersSheet';
import {OriginSheet} from './components/sheets/OriginSheet';
import {RadiusSheet} from './components/sheets/RadiusSheet';
import {RegionsSheet} from './components/sheets/RegionsSheet';
import {useActivityCounts} from './hooks/useActivityCounts';
import {type SheetName, useDiscover} from './hooks/useDiscover';

export function DiscoverScreen(): ReactElement {
  const discover = useDiscover();
  const countsQuery = useActivityCounts(discover.search);
  const isFocused = useIsFocused();
  const [isMapShown, setIsMapShown] = useState(false);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);

  useBackHandler(isFocused && isMapShown, () => {
    if (discover.area.kind === 'region') {
      discover.selectFrance();
    } else {
      setIsMapShown(false);
    }
  });

  function getSheetProps(...names: SheetName[]): DiscoverSheetProps {
    return {
      discover,
      isOpen: openSheet !== null && names.includes(openSheet),
      onClose: () => setOpenSheet(null),
    };
  }

  const viewProps = {discover, countsQuery, onOpenSheet: setOpenSheet};
  return (
    <>
      {isMapShown ? (
        <DiscoverMap {...viewProps} onShowList={() => setIsMapShown(false)} />
      ) : (
        <DiscoverList {...viewProps} onShowMap={() => setIsMapShown(true)} />
      )}
      <OriginSheet {...getSheetProps('origin')} />
      <RadiusSheet {...getSheetProps('radius')} onCentreMissing={() => setOpenSheet('origin')} />
      <FiltersSheet {...getSheetProps('filters')} />
      <RegionsSheet
        {...getSheetProps('regions', 'overseas')}
        counts={countsQuery.data}
        isOverseasOnly={openSheet === 'overseas'}
      />
    </>
  );
}
