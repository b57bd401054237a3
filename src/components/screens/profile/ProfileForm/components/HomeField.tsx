import {type AddressResult, getAreaLabel} from '@sillage/domain/addresses/address';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AddressField} from '@/components/screens/addresses/AddressField/AddressField';
import {useFormatter} from '@/hooks/useFormatter';
import type {ProfileFieldProps} from '../profileFormValues';

export function HomeField({control}: ProfileFieldProps): ReactElement {
  const {t} = useTranslation();
  const {formatFieldError} = useFormatter();
  const {field: labelField, fieldState} = useController({control, name: 'homeLabel'});
  const {field: latitudeField} = useController({control, name: 'homeLat'});
  const {field: longitudeField} = useController({control, name: 'homeLon'});

  function setHome(result: AddressResult | null): void {
    labelField.onChange(result && getAreaLabel(result));
    latitudeField.onChange(result?.lat ?? null);
    longitudeField.onChange(result?.lon ?? null);
  }

  return (
    <AddressField
      icon="home-outline"
      label={t('profile.form.home')}
      hint={t('profile.form.homeHint')}
      placeholder={t('profile.form.homePlaceholder')}
      error={formatFieldError(fieldState.error)}
      value={labelField.value ?? undefined}
      onSelect={setHome}
      clearAction={{
        icon: 'home-remove-outline',
        label: t('profile.form.removeHome'),
        onPress: () => setHome(null),
      }}
    />
  );
}
