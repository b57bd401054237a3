import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TextField} from '@/components/blocks/TextField/TextField';
import {getBlurHandler} from '@/components/screens/common/FormTextField/getBlurHandler';
import type {ActivityFormApi} from '../../values/ActivityFormValues';
import type {SectionProps} from '../SectionProps';
import {DurationField} from './DurationField';
import {PaceTile} from './PaceTile';
import {RowErrors} from './RowErrors';

function DistanceField({form}: {form: ActivityFormApi}): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control: form.control, name: 'distanceKm'});

  return (
    <TextField
      label={t('activityForm.distance')}
      unit={t('common.units.kilometre')}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={getBlurHandler(field)}
      isInvalid={fieldState.invalid}
      inputMode="decimal"
      enterKeyHint="done"
      className="flex-1"
    />
  );
}

export function EffortSection({form, ref}: SectionProps): ReactElement {
  return (
    <View ref={ref} className="gap-1.5">
      <View className="flex-row items-end gap-2">
        <DistanceField form={form} />
        <DurationField form={form} />
        <PaceTile form={form} />
      </View>
      <RowErrors form={form} names={['distanceKm', 'durationMin']} />
    </View>
  );
}
