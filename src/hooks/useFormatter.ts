import {useContext} from 'react';
import {FormatterContext} from '@/components/providers/FormatterProvider/FormatterContext';
import type {DateFormatter} from '@/utils/format/createDateFormatter';
import type {LabelFormatter} from '@/utils/format/createLabelFormatter';
import type {NumberFormatter} from '@/utils/format/createNumberFormatter';

export type Formatter = DateFormatter & NumberFormatter & LabelFormatter;

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) {
    throw new Error('useFormatter requires a FormatterProvider ancestor');
  }
  return formatter;
}
