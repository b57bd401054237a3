import {LEVELS} from '@sillage/domain/sports/level';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Field} from '@/components/blocks/Field/Field';
import {SegmentedControl} from '@/components/blocks/SegmentedControl/SegmentedControl';
import type {ProfileFieldProps} from '../profileFormValues';

export function LevelField({control}: ProfileFieldProps): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'level'});

  return (
    <Field
      label={t('profile.form.level')}
      hint={field.value && t(`profile.form.levelHints.${field.value}`)}
      error={fieldState.error && t('profile.form.levelRequired')}
    >
      <SegmentedControl
        label={t('profile.form.level')}
        options={LEVELS.map((level) => ({value: level, label: t(`common.levels.${level}`)}))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
