import type {Activity} from '@sillage/domain/activities/activity';
import {type ReactElement, useState} from 'react';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SelectField} from '@/components/blocks/SelectField/SelectField';
import {useDependencies} from '@/hooks/useDependencies';
import {useFormatter} from '@/hooks/useFormatter';
import type {OfferValues} from '../hooks/useOfferForm';

interface DepartureTimeFieldProps {
  control: Control<OfferValues>;
  activity: Activity;
}

export function DepartureTimeField({control, activity}: DepartureTimeFieldProps): ReactElement {
  const {t} = useTranslation();
  const {DatePicker} = useDependencies();
  const {formatDateTime, formatFieldError} = useFormatter();
  const {field, fieldState} = useController({control, name: 'departAt'});
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const departAt = new Date(field.value);
  const label = t('carpool.form.time');

  return (
    <>
      <SelectField
        icon="clock-outline"
        label={label}
        placeholder={label}
        error={formatFieldError(fieldState.error)}
        value={formatDateTime(departAt, activity.timeZone)}
        onPress={() => setIsPickerOpen(true)}
      />
      <DatePicker
        isOpen={isPickerOpen}
        title={label}
        mode="datetime"
        value={departAt}
        timeZone={activity.timeZone}
        maximumDate={activity.startAt}
        onConfirm={(date) => field.onChange(date.toISOString())}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
