import {DATE_PRESETS} from '@sillage/domain/discover/dateFilter';
import type {Filters} from '@sillage/domain/discover/filters';
import {compact, uniq} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '@/components/blocks/Chip/Chip';
import {ChipRow} from '@/components/blocks/ChipRow/ChipRow';
import {useFormatter} from '@/hooks/useFormatter';
import {useProfile} from '@/hooks/useProfile';
import {getSportAppearance} from '@/theme/sportAppearance';
import type {ControlProps} from './discoverProps';

export function QuickChips({
  discover,
  onOpenSheet,
  hasFiltersChip = false,
}: ControlProps & {hasFiltersChip?: boolean}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const profile = useProfile();
  const {area, filters, filterCount} = discover;
  const scopeLabel =
    area.kind === 'circle' ? formatter.formatDistance(area.radiusKm) : t('discover.allFrance');

  function toggleFilter<Name extends keyof Filters>(name: Name, value: Filters[Name]): void {
    discover.setFilters({...filters, [name]: filters[name] === value ? null : value});
  }

  return (
    <ChipRow>
      {area.kind === 'region' ? (
        <Chip icon="arrow-left" label={scopeLabel} onPress={discover.selectFrance} />
      ) : (
        <Chip
          role="button"
          isSelected
          icon="crosshairs-gps"
          label={scopeLabel}
          aria-label={t('discover.radius.change', {radius: scopeLabel})}
          onPress={() => onOpenSheet('radius')}
        />
      )}
      {hasFiltersChip && (
        <Chip
          role="button"
          isSelected={filterCount > 0}
          icon="tune-variant"
          label={
            filterCount > 0
              ? t('discover.filters.titleWithCount', {filterCount})
              : t('discover.filters.title')
          }
          onPress={() => onOpenSheet('filters')}
        />
      )}
      {DATE_PRESETS.map((preset) => (
        <Chip
          key={preset}
          label={t(`discover.filters.presets.${preset}`)}
          isSelected={filters.dates === preset}
          onPress={() => toggleFilter('dates', preset)}
        />
      ))}
      {uniq(compact([...profile.sports, filters.sport])).map((sport) => (
        <Chip
          key={sport}
          icon={getSportAppearance(sport).icon}
          label={formatter.formatSport(sport)}
          isSelected={filters.sport === sport}
          onPress={() => toggleFilter('sport', sport)}
        />
      ))}
    </ChipRow>
  );
}
