import {trainingPlanSchema} from '@sillage/domain/activities/trainingPlan';
import {LIMITS} from '@sillage/domain/limits';
import type {ReactElement} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {TrainingChart} from '@/components/screens/activity/TrainingChart/TrainingChart';
import type {ActivityFormApi} from '../../values/ActivityFormValues';
import {fillTrainingPlan} from '../../values/createFormSchema';
import {DEFAULT_TRAINING_SET} from '../../values/defaultValues';
import {PlanNumberField} from './PlanNumberField';
import {RowErrors} from './RowErrors';
import {TrainingSetFields} from './TrainingSetFields';

function PlanPreview({form}: {form: ActivityFormApi}): ReactElement {
  const values = useWatch({control: form.control, name: 'trainingPlan'});
  const plan = trainingPlanSchema.safeParse(fillTrainingPlan(values)).data;
  // The fixed height keeps the fields still while a value is being retyped.
  return <View className="h-16">{plan && <TrainingChart plan={plan} />}</View>;
}

export function TrainingPlanEditor({form}: {form: ActivityFormApi}): ReactElement {
  const {t} = useTranslation();
  const {fields, append, remove} = useFieldArray({
    control: form.control,
    name: 'trainingPlan.sets',
  });

  return (
    <View className="gap-3 py-4">
      <PlanPreview form={form} />
      <View className="flex-row items-end gap-2">
        <PlanNumberField
          form={form}
          name="trainingPlan.warmUpMin"
          label={t('activityForm.plan.warmUp')}
          unit={t('common.units.minute')}
        />
        <PlanNumberField
          form={form}
          name="trainingPlan.coolDownMin"
          label={t('activityForm.plan.coolDown')}
          unit={t('common.units.minute')}
        />
      </View>
      <RowErrors form={form} names={['trainingPlan.warmUpMin', 'trainingPlan.coolDownMin']} />
      {fields.map(({id}, index) => (
        <TrainingSetFields
          key={id}
          form={form}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < LIMITS.trainingSetMaxCount && (
        <Button
          variant="secondary"
          size="medium"
          icon="plus"
          label={t('activityForm.plan.addSet')}
          onPress={() => append(DEFAULT_TRAINING_SET, {shouldFocus: false})}
        />
      )}
    </View>
  );
}
