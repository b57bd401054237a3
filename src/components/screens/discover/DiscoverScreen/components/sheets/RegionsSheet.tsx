import {type ActivityCounts, countInRegions} from '@sillage/domain/discover/activityCounts';
import {MAINLAND_REGIONS, OVERSEAS_REGIONS, type Region} from '@sillage/domain/geo/regions';
import {orderBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '@/components/blocks/Row/Row';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {SectionTitle} from '@/components/blocks/SectionTitle/SectionTitle';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {useFormatter} from '@/hooks/useFormatter';
import type {DiscoverSheetProps} from '../discoverProps';

interface RegionsSheetProps extends DiscoverSheetProps {
  counts: ActivityCounts | undefined;
  isOverseasOnly: boolean;
}

export function RegionsSheet({
  discover,
  counts,
  isOverseasOnly,
  ...sheetProps
}: RegionsSheetProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();

  function handleRegionPress({code}: Region): void {
    discover.selectRegion(code);
    sheetProps.onClose();
  }

  function renderRegions(regions: Region[]): ReactElement {
    const rows = regions.map((region) => ({region, count: countInRegions(counts ?? {}, [region])}));
    return (
      <RowGroup>
        {orderBy(rows, ['count'], ['desc']).map(({region, count}) => (
          <Row
            key={region.code}
            title={region.name}
            value={counts && formatter.formatNumber(count)}
            onPress={() => handleRegionPress(region)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Sheet
      title={t(isOverseasOnly ? 'discover.regions.overseas' : 'discover.regions.title')}
      {...sheetProps}
    >
      {!isOverseasOnly && (
        <>
          {renderRegions(MAINLAND_REGIONS)}
          <SectionTitle title={t('discover.regions.overseas')} className="-mb-2 px-1" />
        </>
      )}
      {renderRegions(OVERSEAS_REGIONS)}
    </Sheet>
  );
}
