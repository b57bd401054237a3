import {LIMITS} from '@sillage/domain/limits';
import {range} from 'es-toolkit';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Input} from '@/components/blocks/Input/Input';
import {Text} from '@/components/blocks/Text/Text';
import {readCodeInput} from './readCodeInput';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One invisible input covers the boxes, so that paste, autofill and screen readers see one field. */
export function CodeInput({code, isInvalid, onChange}: CodeInputProps): ReactElement {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {range(LIMITS.signInCodeLength).map((index) => (
          <View
            key={index}
            className={twMerge(
              'h-[60px] flex-1 items-center justify-center rounded-input border border-border bg-card',
              isFocused && index === code.length && 'border-2 border-primary',
              isInvalid && 'border-danger',
            )}
          >
            <Text variant="heading" maxFontSizeMultiplier={1.3} className="text-[24px]">
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      {/* iOS sends no touch to a view whose opacity is below 0.01. */}
      <Input
        aria-label={t('auth.code.label')}
        value={code}
        onChangeText={(text) => onChange(readCodeInput(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        caretHidden
        inputMode="numeric"
        className="absolute inset-0 text-[1px] text-transparent opacity-[0.02]"
      />
    </View>
  );
}
