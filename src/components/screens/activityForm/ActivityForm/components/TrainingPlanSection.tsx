import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {SwitchRow} from '@/components/blocks/SwitchRow/SwitchRow';
import type {SectionProps} from '../SectionProps';
import {TrainingPlanEditor} from './TrainingPlanEditor';

export function TrainingPlanSection({form, ref}: SectionProps): ReactElement | null {
  const {t} = useTranslation();
  const type = useWatch({control: form.control, name: 'type'});
  const {field} = useController({control: form.control, name: 'hasTrainingPlan'});

  if (type !== 'training') {
    return null;
  }
  return (
    <View ref={ref}>
      <RowGroup>
        <SwitchRow
          icon="chart-bar"
          title={t('activityForm.plan.title')}
          subtitle={t('activityForm.plan.subtitle')}
          value={field.value}
          onChange={field.onChange}
        />
        {field.value && <TrainingPlanEditor form={form} />}
      </RowGroup>
    </View>
  );
}
