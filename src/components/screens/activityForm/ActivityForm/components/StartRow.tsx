import {LIMITS} from '@sillage/domain/limits';
import {addDays, addMinutes, roundToNearestMinutes, startOfMinute} from 'date-fns';
import {type ReactElement, useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FieldError} from '@/components/blocks/FieldError/FieldError';
import {Row} from '@/components/blocks/Row/Row';
import {useDependencies} from '@/hooks/useDependencies';
import {useFormatter} from '@/hooks/useFormatter';
import {useNow} from '@/hooks/useNow';
import type {ActivityFormApi} from '../../values/ActivityFormValues';

export function StartRow({form}: {form: ActivityFormApi}): ReactElement {
  const {t} = useTranslation();
  const {DatePicker} = useDependencies();
  const {formatDateTime, formatFieldError} = useFormatter();
  const now = useNow();
  const {field, fieldState} = useController({control: form.control, name: 'startAt'});
  const timeZone = useWatch({control: form.control, name: 'timeZone'});
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const startAt = new Date(field.value);
  const label = t('activityForm.start');
  const startText = formatDateTime(startAt, timeZone);
  const earliestStartAt = roundToNearestMinutes(addMinutes(now, LIMITS.startMinLeadMinutes + 1), {
    nearestTo: 5,
    roundingMethod: 'ceil',
  });

  function handleConfirm(date: Date): void {
    field.onChange(startOfMinute(date).toISOString());
    field.onBlur();
  }

  return (
    <>
      <Row
        icon="calendar-blank-outline"
        title={startText}
        subtitle={label}
        aria-label={`${label}, ${startText}`}
        onPress={() => setIsPickerOpen(true)}
      />
      <FieldError message={formatFieldError(fieldState.error)} className="pb-3" />
      <DatePicker
        isOpen={isPickerOpen}
        title={label}
        mode="datetime"
        value={startAt}
        timeZone={timeZone}
        minimumDate={earliestStartAt}
        maximumDate={addDays(now, LIMITS.startMaxLeadDays)}
        onConfirm={handleConfirm}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
