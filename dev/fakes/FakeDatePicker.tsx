import type {ReactElement} from 'react';
import {TextInput} from 'react-native';
import type {DatePickerProps} from '@/adapters/datePicker/DatePicker';

/** While open, an input labelled `Date picker` that confirms the ISO 8601 date typed into it. */
export function FakeDatePicker({isOpen, onConfirm, onClose}: DatePickerProps): ReactElement | null {
  function handleChangeText(text: string): void {
    onConfirm(new Date(text));
    onClose();
  }

  return isOpen ? <TextInput aria-label="Date picker" onChangeText={handleChangeText} /> : null;
}
