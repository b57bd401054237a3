import {LIMITS} from '@sillage/domain/limits';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Stepper} from '@/components/blocks/Stepper/Stepper';
import {Text} from '@/components/blocks/Text/Text';
import type {ActivityFormApi} from '../../values/ActivityFormValues';
import type {SectionProps} from '../SectionProps';
import {RowErrors} from './RowErrors';

type LimitName = 'minParticipants' | 'maxParticipants';

const LIMIT_NAMES: LimitName[] = ['minParticipants', 'maxParticipants'];

interface LimitStepperProps {
  form: ActivityFormApi;
  name: LimitName;
  min: number;
}

function LimitStepper({form, name, min}: LimitStepperProps): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control: form.control, name});

  function handleChange(value: number | null): void {
    field.onChange(value);
    // Given an array of names, `trigger` renders every field of the form.
    LIMIT_NAMES.forEach((limitName) => void form.trigger(limitName));
  }

  return (
    <Stepper
      label={t(`activityForm.participants.${name}`)}
      value={field.value}
      onChange={handleChange}
      min={min}
      max={LIMITS.participantMaxCount}
      isInvalid={fieldState.invalid}
      className="flex-1"
    />
  );
}

export function ParticipantsSection({form, ref}: SectionProps): ReactElement {
  const {t} = useTranslation();

  return (
    <View ref={ref} className="gap-1.5">
      <View className="flex-row items-end gap-2">
        <LimitStepper form={form} name="minParticipants" min={1} />
        <LimitStepper form={form} name="maxParticipants" min={2} />
      </View>
      <RowErrors form={form} names={LIMIT_NAMES} />
      <Text variant="caption" color="muted">
        {t('activityForm.participants.hint')}
      </Text>
    </View>
  );
}
