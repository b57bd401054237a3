import {useBottomSheetInternal} from '@gorhom/bottom-sheet';
import type {ReactElement, Ref} from 'react';
import {TextInput, type BlurEvent, type FocusEvent, type TextInputProps} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {useColors} from '@/hooks/useColors';
import {useColorScheme} from '@/hooks/useColorScheme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A frameless text input. Inside a sheet, it makes the sheet rise above the keyboard. */
export function Input({className, style, onFocus, onBlur, ...props}: InputProps): ReactElement {
  const colors = useColors();
  const scheme = useColorScheme();
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  function handleFocus(event: FocusEvent): void {
    keyboardState?.set({...keyboardState.get(), target: event.nativeEvent.target});
    onFocus?.(event);
  }

  function handleBlur(event: BlurEvent): void {
    if (keyboardState?.get().target === event.nativeEvent.target) {
      keyboardState?.set({...keyboardState.get(), target: undefined});
    }
    onBlur?.(event);
  }

  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={1.6}
      onFocus={handleFocus}
      onBlur={handleBlur}
      className={twMerge('min-h-11 min-w-0 font-medium text-[16px] text-foreground', className)}
      style={[{outlineWidth: 0, outlineStyle: 'solid'}, style]}
      {...props}
    />
  );
}
