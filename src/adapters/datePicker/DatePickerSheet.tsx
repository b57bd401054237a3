import {clamp} from 'es-toolkit';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import type {DatePickerProps} from './DatePicker';

interface DatePickerSheetProps extends DatePickerProps {
  renderInput: (draft: Date, setDraft: (draft: Date) => void) => ReactElement;
}

/** Holds the draft of an inline date input until the member confirms it. */
export function DatePickerSheet({
  isOpen,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onClose,
  renderInput,
}: DatePickerSheetProps): ReactElement {
  const {t} = useTranslation();
  const [draft, setDraft] = useState<Date | null>(null);
  // iOS shows the nearest allowed date for an out-of-range value, without reporting a change.
  const shownValue =
    draft ??
    new Date(
      clamp(
        value.getTime(),
        minimumDate?.getTime() ?? -Infinity,
        maximumDate?.getTime() ?? Infinity,
      ),
    );

  function handleClose(): void {
    setDraft(null);
    onClose();
  }

  function handleDone(): void {
    onConfirm(shownValue);
    handleClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={handleClose}
      // The wheels, including the calendar's month wheel, handle vertical drags themselves.
      isScrollable={false}
      footer={<Button label={t('common.done')} onPress={handleDone} />}
    >
      {renderInput(shownValue, setDraft)}
    </Sheet>
  );
}
