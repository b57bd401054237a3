import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {twMerge} from 'tailwind-merge';
import {DurationSheet} from '@/components/blocks/DurationSheet/DurationSheet';
import {Field} from '@/components/blocks/Field/Field';
import {getFrameClassName} from '@/components/blocks/Field/getFrameClassName';
import {Text} from '@/components/blocks/Text/Text';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {useFormatter} from '@/hooks/useFormatter';
import type {ActivityFormApi} from '../../values/ActivityFormValues';

const INITIAL_DURATION_MIN = 60;

export function DurationField({form}: {form: ActivityFormApi}): ReactElement {
  const {t} = useTranslation();
  const {getDurationFigure, formatDuration} = useFormatter();
  const {field, fieldState} = useController({control: form.control, name: 'durationMin'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('activityForm.duration');
  const figure = field.value === null ? null : getDurationFigure(field.value);

  function handleChange(durationMin: number): void {
    field.onChange(durationMin);
    field.onBlur();
  }

  return (
    <Field label={label} className="flex-[1.1]">
      <Touchable
        aria-label={field.value === null ? label : `${label}, ${formatDuration(field.value)}`}
        onPress={() => setIsSheetOpen(true)}
        pressedScale={1}
        className={twMerge(getFrameClassName(fieldState.invalid), 'gap-1 px-3')}
      >
        <Text
          variant="bodyStrong"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="flex-1 text-[16px]"
        >
          {figure?.value}
        </Text>
        <Text color="muted">{figure?.unit ?? t('common.units.minute')}</Text>
      </Touchable>
      <DurationSheet
        isOpen={isSheetOpen}
        title={t('activityForm.estimatedDuration')}
        durationMin={field.value ?? INITIAL_DURATION_MIN}
        onChange={handleChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </Field>
  );
}
