import {clamp} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Field, type FieldProps} from '@/components/blocks/Field/Field';
import {getFrameClassName} from '@/components/blocks/Field/getFrameClassName';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Input} from '@/components/blocks/Input/Input';

interface StepperProps extends FieldProps {
  /** `null` means no limit. */
  value: number | null;
  /** A typed value is not clamped, so that the form's schema can name the limit. */
  onChange: (value: number | null) => void;
  min: number;
  max: number;
  /** Stops the decrement at `min` instead of returning to no limit. */
  isRequired?: boolean;
  isInvalid?: boolean;
}

export function Stepper({
  value,
  onChange,
  min,
  max,
  isRequired = false,
  isInvalid = false,
  ...fieldProps
}: StepperProps): ReactElement {
  const {t} = useTranslation();
  const {label, error} = fieldProps;
  const canDecrement = value !== null && (value > min || !isRequired);

  function handleDecrement(): void {
    onChange(value === null || value <= min ? null : clamp(value - 1, min, max));
  }

  function handleChangeText(text: string): void {
    const digits = text.trim();
    if (/^\d*$/.test(digits)) {
      onChange(digits === '' ? null : Number(digits));
    }
  }

  return (
    <Field {...fieldProps}>
      <View className={getFrameClassName(isInvalid || Boolean(error))}>
        {value !== null && (
          <IconButton
            icon="minus"
            label={t('common.decrease', {label})}
            isDisabled={!canDecrement}
            onPress={handleDecrement}
          />
        )}
        <Input
          aria-label={label}
          value={value === null ? '' : String(value)}
          onChangeText={handleChangeText}
          placeholder={isRequired ? undefined : t('common.noLimit')}
          inputMode="numeric"
          maxLength={String(max).length + 1}
          selectTextOnFocus
          className={twMerge('flex-1 p-0', value === null ? 'pl-3.5 text-[15px]' : 'font-bold')}
          style={{textAlign: value === null ? 'left' : 'center'}}
        />
        <IconButton
          icon="plus"
          label={t('common.increase', {label})}
          isDisabled={value !== null && value >= max}
          onPress={() => onChange(clamp((value ?? 0) + 1, min, max))}
        />
      </View>
    </Field>
  );
}
