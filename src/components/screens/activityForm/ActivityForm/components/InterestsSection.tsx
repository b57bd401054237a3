import {activityInputSchema} from '@sillage/domain/activities/activityInput';
import {INTEREST_IDS, isInterestId} from '@sillage/domain/activities/interests';
import {uniq, xor} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Chip} from '@/components/blocks/Chip/Chip';
import {ChipRow} from '@/components/blocks/ChipRow/ChipRow';
import {Field} from '@/components/blocks/Field/Field';
import {getFrameClassName} from '@/components/blocks/Field/getFrameClassName';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Input} from '@/components/blocks/Input/Input';
import {useFormatter} from '@/hooks/useFormatter';
import {getInterestIcon} from '@/theme/interestIcons';
import type {ActivityFormApi} from '../../values/ActivityFormValues';
import {appendInterests} from '../../values/freeText';
import type {SectionProps} from '../SectionProps';

function InterestInput({
  form,
  isInvalid,
}: {
  form: ActivityFormApi;
  isInvalid: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const labels = useFormatter();
  const {field} = useController({control: form.control, name: 'interestText'});

  function handleChangeText(text: string): void {
    field.onChange(text);
    if (isInvalid) {
      void form.trigger('interests');
    }
  }

  function handleAdd(): void {
    const interests = appendInterests(form.getValues('interests'), field.value, labels);
    // A refused interest stays in the input, where it can be corrected.
    if (activityInputSchema.shape.interests.safeParse(interests).success) {
      form.setValue('interests', interests, {shouldDirty: true});
      field.onChange('');
    }
    void form.trigger('interests');
  }

  return (
    <View className={twMerge(getFrameClassName(isInvalid), 'pr-0.5')}>
      <Input
        aria-label={t('activityForm.interests.other')}
        placeholder={t('activityForm.interests.other')}
        value={field.value}
        onChangeText={handleChangeText}
        onSubmitEditing={handleAdd}
        enterKeyHint="done"
        className="flex-1 px-3.5 py-3"
      />
      <IconButton
        icon="plus"
        label={t('activityForm.interests.add')}
        isDisabled={field.value.trim() === ''}
        onPress={handleAdd}
      />
    </View>
  );
}

export function InterestsSection({form, ref}: SectionProps): ReactElement {
  const {t} = useTranslation();
  const {formatInterest, formatFieldError} = useFormatter();
  const {field, fieldState} = useController({control: form.control, name: 'interests'});
  // The error of a single interest is an element of a sparse array.
  const error = [fieldState.error].flat().find(Boolean);

  function handleToggle(interest: string): void {
    field.onChange(xor(field.value, [interest]));
    void form.trigger('interests');
  }

  return (
    <View ref={ref}>
      <Field label={t('activityForm.interests.label')} error={formatFieldError(error)}>
        <ChipRow isWrapping>
          {uniq([...INTEREST_IDS, ...field.value]).map((interest) => (
            <Chip
              key={interest}
              label={formatInterest(interest)}
              icon={getInterestIcon(interest)}
              trailingIcon={isInterestId(interest) ? undefined : 'close'}
              isSelected={field.value.includes(interest)}
              onPress={() => handleToggle(interest)}
            />
          ))}
        </ChipRow>
        <InterestInput form={form} isInvalid={fieldState.invalid} />
      </Field>
    </View>
  );
}
