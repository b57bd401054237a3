import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DatePickerProps} from './DatePicker';

/** Android has no combined dialog: `datetime` asks for the date, then for the time. */
export function AndroidDatePicker({
  isOpen,
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  onConfirm,
  onClose,
}: DatePickerProps): null {
  const openDialogs = useEffectEvent(() => {
    function confirmValue(selectedDate: Date): void {
      onConfirm(selectedDate);
      onClose();
    }

    function openTimeDialog(selectedDate: Date): void {
      DateTimePickerAndroid.open({
        mode: 'time',
        value: selectedDate,
        timeZoneName: timeZone,
        is24Hour: true,
        onValueChange: (_event, selectedTime) => confirmValue(selectedTime),
        onDismiss: onClose,
        onError: onClose,
      });
    }

    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      timeZoneName: timeZone,
      minimumDate,
      maximumDate,
      onValueChange: (_event, selectedDate) =>
        mode === 'datetime' ? openTimeDialog(selectedDate) : confirmValue(selectedDate),
      onDismiss: onClose,
      onError: onClose,
    });
  });

  useEffect(() => {
    if (isOpen) {
      openDialogs();
    }
  }, [isOpen]);

  return null;
}
