import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Field} from '@/components/blocks/Field/Field';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {SegmentedControl} from '@/components/blocks/SegmentedControl/SegmentedControl';
import {Text} from '@/components/blocks/Text/Text';
import type {ActivityFormApi} from '../../values/ActivityFormValues';
import {PlanNumberField} from './PlanNumberField';
import {RowErrors} from './RowErrors';

const EFFORT_UNITS = ['m', 's', 'min'] as const;

interface TrainingSetFieldsProps {
  form: ActivityFormApi;
  index: number;
  /** Absent for the only set. */
  onRemove?: () => void;
}

export function TrainingSetFields({form, index, onRemove}: TrainingSetFieldsProps): ReactElement {
  const {t} = useTranslation();
  const path = `trainingPlan.sets.${index}` as const;
  const {field: unit} = useController({control: form.control, name: `${path}.effortUnit`});
  const title = t('activityForm.plan.set', {number: index + 1});

  function getLabels(key: 'repeatCount' | 'effort' | 'recovery'): {
    label: string;
    'aria-label': string;
  } {
    const label = t(`activityForm.plan.${key}`);
    return {label, 'aria-label': `${label}, ${title}`};
  }

  return (
    <View className="gap-2.5 rounded-input bg-canvas p-3">
      <View className="flex-row items-center">
        <Text variant="bodyStrong" className="flex-1">
          {title}
        </Text>
        {onRemove && (
          <IconButton
            icon="trash-can-outline"
            color="muted"
            label={t('activityForm.plan.removeSet', {number: index + 1})}
            onPress={onRemove}
            className="-my-3 -mr-2"
          />
        )}
      </View>
      <View className="flex-row items-end gap-2">
        <PlanNumberField
          form={form}
          name={`${path}.repeatCount`}
          unit="×"
          {...getLabels('repeatCount')}
        />
        <PlanNumberField
          form={form}
          name={`${path}.effort`}
          unit={unit.value}
          {...getLabels('effort')}
        />
      </View>
      <View className="flex-row items-end gap-2">
        <PlanNumberField
          form={form}
          name={`${path}.recoverySec`}
          unit="s"
          {...getLabels('recovery')}
        />
        <Field label={t('activityForm.plan.unit')} className="flex-1">
          <SegmentedControl
            label={`${t('activityForm.plan.unit')}, ${title}`}
            options={EFFORT_UNITS.map((value) => ({value, label: value}))}
            value={unit.value}
            onChange={unit.onChange}
            className="min-h-[50px]"
          />
        </Field>
      </View>
      <RowErrors
        form={form}
        names={[`${path}.repeatCount`, `${path}.effort`, `${path}.recoverySec`]}
      />
    </View>
  );
}
