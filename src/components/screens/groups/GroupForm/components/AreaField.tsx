import {type AddressResult, getAreaLabel} from '@sillage/domain/addresses/address';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AddressField} from '@/components/screens/addresses/AddressField/AddressField';
import {useFormatter} from '@/hooks/useFormatter';
import type {GroupFieldProps} from '../groupFormValues';

export function AreaField({control}: GroupFieldProps): ReactElement {
  const {t} = useTranslation();
  const {formatFieldError} = useFormatter();
  const label = useController({control, name: 'areaLabel'});
  const latitude = useController({control, name: 'lat'});
  const longitude = useController({control, name: 'lon'});

  function handleSelect(result: AddressResult): void {
    latitude.field.onChange(result.lat);
    longitude.field.onChange(result.lon);
    label.field.onChange(getAreaLabel(result));
  }

  return (
    <AddressField
      label={t('groups.form.area')}
      hint={t('groups.form.areaHint')}
      placeholder={t('groups.form.areaPlaceholder')}
      error={formatFieldError(label.fieldState.error ?? latitude.fieldState.error)}
      value={label.field.value}
      onSelect={handleSelect}
    />
  );
}
