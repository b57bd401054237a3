import {useBottomSheetInternal} from '@gorhom/bottom-sheet';
import type {ReactElement, Ref} from 'react';
import {
  Keyboard,
  Platform,
  TextInput,
  type BlurEvent,
  type FocusEvent,
  type TextInputProps,
} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {useColors} from '@/hooks/useColors';
import {useColorScheme} from '@/hooks/useColorScheme';
import {applyOpacity} from '@/theme/colorChannels';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A frameless text input. Inside a sheet, it makes the sheet rise above the keyboard. */
export function Input({
  autoFocus,
  className,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const colors = useColors();
  const scheme = useColorScheme();
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  // Android reports no event for a keyboard that stays up, so a new sheet would open under it.
  const isKeyboardUnreported =
    Platform.OS === 'android' && keyboardState !== undefined && Keyboard.isVisible();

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
      autoFocus={autoFocus && !isKeyboardUnreported}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      // iOS tints the caret with this colour; Android draws it, as is, behind the selected text.
      selectionColor={Platform.OS === 'ios' ? colors.primary : applyOpacity(colors.primary, 0.3)}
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
