import {type AddressResult, getAreaLabel} from '@sillage/domain/addresses/address';
import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SelectField} from '@/components/blocks/SelectField/SelectField';
import {AddressSheet} from '@/components/screens/addresses/AddressSheet/AddressSheet';
import {useFormatter} from '@/hooks/useFormatter';
import type {GroupFieldProps} from '../groupFormValues';

export function AreaField({control}: GroupFieldProps): ReactElement {
  const {t} = useTranslation();
  const {formatFieldError} = useFormatter();
  const label = useController({control, name: 'areaLabel'});
  const latitude = useController({control, name: 'lat'});
  const longitude = useController({control, name: 'lon'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSelect(result: AddressResult): void {
    latitude.field.onChange(result.lat);
    longitude.field.onChange(result.lon);
    label.field.onChange(getAreaLabel(result));
  }

  return (
    <>
      <SelectField
        icon="map-marker-outline"
        label={t('groups.form.area')}
        hint={t('groups.form.areaHint')}
        placeholder={t('groups.form.areaPlaceholder')}
        error={formatFieldError(label.fieldState.error ?? latitude.fieldState.error)}
        value={label.field.value}
        onPress={() => setIsSheetOpen(true)}
      />
      <AddressSheet
        isOpen={isSheetOpen}
        title={t('groups.form.area')}
        onSelect={handleSelect}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
