import {
  DATE_PRESETS,
  type DayRange,
  formatIsoDay,
  getDayStart,
  resolveDays,
  setRangeDay,
} from '@sillage/domain/discover/dateFilter';
import {countActiveFilters, type Filters, NO_FILTERS} from '@sillage/domain/discover/filters';
import {LIMITS} from '@sillage/domain/limits';
import {LEVELS} from '@sillage/domain/sports/level';
import {SPORT_IDS} from '@sillage/domain/sports/sports';
import {addDays, max} from 'date-fns';
import {compact, uniq} from 'es-toolkit';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {SelectField} from '@/components/blocks/SelectField/SelectField';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {useDependencies} from '@/hooks/useDependencies';
import {useFormatter} from '@/hooks/useFormatter';
import {useProfile} from '@/hooks/useProfile';
import {getSportAppearance} from '@/theme/sportAppearance';
import type {DiscoverSheetProps} from '../discoverProps';
import {ChoiceChips} from './ChoiceChips';

const MAX_DISTANCES_KM = [5, 10, 15, 21.1, 30, 42.2, 60, 100];
const MAX_DURATIONS_MIN = [45, 60, 90, 120, 180, 240, 360];
const RANGE_ENDS = ['firstDay', 'lastDay'] as const;

/** Edits a draft, so that choosing several filters costs one search. */
export function FiltersSheet({discover, isOpen, onClose}: DiscoverSheetProps): ReactElement {
  const {t} = useTranslation();
  const {DatePicker} = useDependencies();
  const formatter = useFormatter();
  const profile = useProfile();
  const [changes, setChanges] = useState<Partial<Filters>>({});
  const [editedEnd, setEditedEnd] = useState<keyof DayRange | null>(null);

  const {now, timeZone} = discover;
  const draft = {...discover.filters, ...changes};
  const filterCount = countActiveFilters(draft);
  const days = draft.dates && resolveDays(draft.dates, now, timeZone);
  const todayStart = getDayStart(formatIsoDay(now, timeZone), timeZone);
  const pickerEnd = editedEnd ?? 'firstDay';

  function updateDraft(change: Partial<Filters>): void {
    setChanges({...changes, ...change});
  }

  function getDay(end: keyof DayRange): Date {
    return days ? max([todayStart, getDayStart(days[end], timeZone)]) : todayStart;
  }

  function handleDayConfirm(date: Date): void {
    // A range that is set from its last day starts today.
    const today = formatIsoDay(now, timeZone);
    const range = days ?? {firstDay: today, lastDay: today};
    updateDraft({dates: setRangeDay(range, pickerEnd, formatIsoDay(date, timeZone))});
  }

  function handleClose(): void {
    setChanges({});
    onClose();
  }

  function handleApply(): void {
    discover.setFilters(draft);
    handleClose();
  }

  const footer = (
    <View className="flex-row gap-3">
      <Button
        variant="secondary"
        label={t('discover.filters.reset')}
        isDisabled={filterCount === 0}
        onPress={() => setChanges(NO_FILTERS)}
        className="grow"
      />
      <Button
        label={t('discover.filters.apply')}
        onPress={handleApply}
        className="shrink grow-[2]"
      />
    </View>
  );

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={handleClose}
        title={
          filterCount > 0
            ? t('discover.filters.titleWithCount', {filterCount})
            : t('discover.filters.title')
        }
        footer={footer}
      >
        <View className="gap-2">
          <ChoiceChips
            title={t('discover.filters.dates')}
            options={['any', ...DATE_PRESETS] as const}
            value={typeof draft.dates === 'string' ? draft.dates : draft.dates ? null : 'any'}
            onChange={(preset) => updateDraft({dates: preset === 'any' ? null : preset})}
            formatLabel={(preset) => t(`discover.filters.presets.${preset}`)}
          />
          <View className="flex-row gap-3">
            {RANGE_ENDS.map((end) => (
              <SelectField
                key={end}
                label={t(`discover.filters.${end}`)}
                placeholder={t('discover.filters.chooseDay')}
                value={
                  days ? formatter.formatDatePattern(getDay(end), 'EEE d MMM', timeZone) : undefined
                }
                onPress={() => setEditedEnd(end)}
                className="flex-1"
              />
            ))}
          </View>
        </View>
        <ChoiceChips
          title={t('discover.filters.sport')}
          options={uniq(compact([...profile.sports, ...SPORT_IDS, discover.filters.sport]))}
          value={draft.sport}
          onChange={(sport) => updateDraft({sport})}
          formatLabel={formatter.formatSport}
          getIcon={(sport) => getSportAppearance(sport).icon}
        />
        <ChoiceChips
          title={t('discover.filters.level')}
          options={LEVELS}
          value={draft.level}
          onChange={(level) => updateDraft({level})}
          formatLabel={(level) => t(`common.levels.${level}`)}
        />
        <ChoiceChips
          title={t('discover.filters.maxDistance')}
          options={MAX_DISTANCES_KM}
          value={draft.maxDistanceKm}
          onChange={(maxDistanceKm) => updateDraft({maxDistanceKm})}
          formatLabel={formatter.formatDistance}
        />
        <ChoiceChips
          title={t('discover.filters.maxDuration')}
          options={MAX_DURATIONS_MIN}
          value={draft.maxDurationMin}
          onChange={(maxDurationMin) => updateDraft({maxDurationMin})}
          formatLabel={formatter.formatDuration}
        />
      </Sheet>
      <DatePicker
        isOpen={editedEnd !== null}
        title={t(`discover.filters.${pickerEnd}`)}
        mode="date"
        value={getDay(pickerEnd)}
        timeZone={timeZone}
        minimumDate={todayStart}
        maximumDate={addDays(todayStart, LIMITS.startMaxLeadDays)}
        onConfirm={handleDayConfirm}
        onClose={() => setEditedEnd(null)}
      />
    </>
  );
}
