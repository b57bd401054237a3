import {type AddressResult, getAreaLabel} from '@sillage/domain/addresses/address';
import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Row} from '@/components/blocks/Row/Row';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {SelectField} from '@/components/blocks/SelectField/SelectField';
import {AddressSheet} from '@/components/screens/addresses/AddressSheet/AddressSheet';
import {useFormatter} from '@/hooks/useFormatter';
import type {ProfileFieldProps} from '../profileFormValues';

export function HomeField({control}: ProfileFieldProps): ReactElement {
  const {t} = useTranslation();
  const {formatFieldError} = useFormatter();
  const {field: labelField, fieldState} = useController({control, name: 'homeLabel'});
  const {field: latitudeField} = useController({control, name: 'homeLat'});
  const {field: longitudeField} = useController({control, name: 'homeLon'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function setHome(result: AddressResult | null): void {
    labelField.onChange(result && getAreaLabel(result));
    latitudeField.onChange(result?.lat ?? null);
    longitudeField.onChange(result?.lon ?? null);
    setIsSheetOpen(false);
  }

  return (
    <>
      <SelectField
        icon="home-outline"
        label={t('profile.form.home')}
        hint={t('profile.form.homeHint')}
        placeholder={t('profile.form.homePlaceholder')}
        error={formatFieldError(fieldState.error)}
        value={labelField.value ?? undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <AddressSheet
        isOpen={isSheetOpen}
        title={t('profile.form.home')}
        onSelect={setHome}
        onClose={() => setIsSheetOpen(false)}
      >
        {labelField.value ? (
          <RowGroup>
            <Row
              isDestructive
              icon="home-remove-outline"
              title={t('profile.form.removeHome')}
              hasChevron={false}
              onPress={() => setHome(null)}
            />
          </RowGroup>
        ) : null}
      </AddressSheet>
    </>
  );
}
