import {LEVELS} from '@sillage/domain/sports/level';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Field} from '@/components/blocks/Field/Field';
import {SegmentedControl} from '@/components/blocks/SegmentedControl/SegmentedControl';
import type {SectionProps} from '../SectionProps';

export function LevelSection({form, ref}: SectionProps): ReactElement {
  const {t} = useTranslation();
  const {field} = useController({control: form.control, name: 'level'});
  const label = t('activityForm.level');

  return (
    <View ref={ref}>
      <Field label={label}>
        <SegmentedControl
          label={label}
          options={LEVELS.map((value) => ({value, label: t(`common.levels.${value}`)}))}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
    </View>
  );
}
