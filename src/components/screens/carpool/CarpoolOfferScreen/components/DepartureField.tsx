import type {Activity} from '@sillage/domain/activities/activity';
import type {AddressResult} from '@sillage/domain/addresses/address';
import {type ReactElement, useState} from 'react';
import {useController, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SelectField} from '@/components/blocks/SelectField/SelectField';
import {AddressSheet} from '@/components/screens/addresses/AddressSheet/AddressSheet';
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
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSelect({label, lat, lon}: AddressResult): void {
    form.setValue('fromLat', lat, {shouldDirty: true});
    form.setValue('fromLon', lon, {shouldDirty: true});
    field.onChange(label);
  }

  return (
    <>
      <SelectField
        icon="map-marker-outline"
        label={t('carpool.form.from')}
        placeholder={t('carpool.form.fromPlaceholder')}
        hint={t('carpool.form.fromHint')}
        error={formatFieldError(fieldState.error)}
        value={field.value}
        onPress={() => setIsSheetOpen(true)}
      />
      <AddressSheet
        isOpen={isSheetOpen}
        title={t('carpool.form.from')}
        referencePoint={{lat: activity.areaLat, lon: activity.areaLon}}
        onSelect={handleSelect}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
