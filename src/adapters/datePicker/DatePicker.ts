import type {ComponentType} from 'react';

export interface DatePickerProps {
  isOpen: boolean;
  title: string;
  mode: 'date' | 'datetime';
  /** The value that the picker opens on. */
  value: Date;
  /** The zone in which the member reads and enters the value. */
  timeZone: string;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Followed by `onClose`. */
  onConfirm: (value: Date) => void;
  onClose: () => void;
}

export type DatePickerComponent = ComponentType<DatePickerProps>;
