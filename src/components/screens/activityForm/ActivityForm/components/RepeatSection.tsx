import {getWeeklyStartAt} from '@sillage/domain/activities/schedule';
import {LIMITS} from '@sillage/domain/limits';
import {isPremium} from '@sillage/domain/premium/subscription';
import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Stepper} from '@/components/blocks/Stepper/Stepper';
import {SwitchRow} from '@/components/blocks/SwitchRow/SwitchRow';
import {Text} from '@/components/blocks/Text/Text';
import {useFormatter} from '@/hooks/useFormatter';
import {useNow} from '@/hooks/useNow';
import {useProfile} from '@/hooks/useProfile';
import type {SectionProps} from '../SectionProps';

export function RepeatSection({form: {control}, mode, ref}: SectionProps): ReactElement | null {
  const {t} = useTranslation();
  const {formatDay} = useFormatter();
  const profile = useProfile();
  const now = useNow();
  const {field: isRepeating} = useController({control, name: 'isRepeating'});
  const {field: occurrenceCount} = useController({control, name: 'occurrenceCount'});
  const [startAt, timeZone] = useWatch({control, name: ['startAt', 'timeZone']});

  if (mode === 'edit') {
    return null;
  }

  const count = occurrenceCount.value || 1;
  const lastStartAt = getWeeklyStartAt(new Date(startAt), count - 1, timeZone);
  const summary = t('activityForm.repeat.summary', {
    count,
    date: formatDay(lastStartAt, timeZone),
  });
  const hint = t('activityForm.repeat.hint', {maxCount: LIMITS.occurrenceMaxCount});

  function handleCountChange(value: number | null): void {
    occurrenceCount.onChange(value && Math.min(value, LIMITS.occurrenceMaxCount));
  }

  return (
    <View ref={ref} className="gap-1.5">
      <RowGroup>
        <SwitchRow
          icon="repeat"
          title={t('activityForm.repeat.title')}
          subtitle={isRepeating.value ? summary : hint}
          value={isRepeating.value}
          onChange={isRepeating.onChange}
          isDisabled={mode === 'retry'}
        />
        {isRepeating.value && mode === 'create' && (
          <Stepper
            label={t('activityForm.repeat.count')}
            hint={
              isPremium(profile, now)
                ? t('activityForm.repeat.independence')
                : t('activityForm.repeat.freeLimit', {maxCount: LIMITS.freeOpenActivityCount})
            }
            value={occurrenceCount.value}
            onChange={handleCountChange}
            min={2}
            max={LIMITS.occurrenceMaxCount}
            isRequired
            className="py-4"
          />
        )}
      </RowGroup>
      {mode === 'retry' && (
        <Text variant="caption" color="muted">
          {t('activityForm.repeat.locked')}
        </Text>
      )}
    </View>
  );
}
