import type {Activity} from '@sillage/domain/activities/activity';
import type {AddressResult} from '@sillage/domain/addresses/address';
import type {ReactElement} from 'react';
import {useController, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AddressField} from '@/components/screens/addresses/AddressField/AddressField';
import {useFormatter} from '@/hooks/useFormatter';
import type {OfferValues} from '../hooks/useOfferForm';

interface DepartureFieldProps {
  form: UseFormReturn<OfferValues>;
  activity: Activity;
}

export function DepartureField({form, activity}: DepartureFieldProps): ReactElement {
  const {t} = useTranslation();
  const {formatFieldError} = useFormatter();
  const {field, fieldState} = useController({control: form.control, name: 'fromLabel'});

  function handleSelect({label, lat, lon}: AddressResult): void {
    form.setValue('fromLat', lat, {shouldDirty: true});
    form.setValue('fromLon', lon, {shouldDirty: true});
    field.onChange(label);
  }

  return (
    <AddressField
      label={t('carpool.form.from')}
      placeholder={t('carpool.form.fromPlaceholder')}
      hint={t('carpool.form.fromHint')}
      error={formatFieldError(fieldState.error)}
      value={field.value}
      referencePoint={{lat: activity.areaLat, lon: activity.areaLon}}
      onSelect={handleSelect}
    />
  );
}
