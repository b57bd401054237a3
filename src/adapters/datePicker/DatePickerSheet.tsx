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
  onConfirm,
  onClose,
  renderInput,
}: DatePickerSheetProps): ReactElement {
  const {t} = useTranslation();
  const [draft, setDraft] = useState<Date | null>(null);

  function handleClose(): void {
    setDraft(null);
    onClose();
  }

  function handleDone(): void {
    onConfirm(draft ?? value);
    handleClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={handleClose}
      footer={<Button label={t('common.done')} onPress={handleDone} />}
    >
      {renderInput(draft ?? value, setDraft)}
    </Sheet>
  );
}
