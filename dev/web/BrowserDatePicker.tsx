import {tz} from '@date-fns/tz';
import {format, isValid, parse} from 'date-fns';
import type {ReactElement} from 'react';
import type {DatePickerProps} from '@/adapters/datePicker/DatePicker';
import {DatePickerSheet} from '@/adapters/datePicker/DatePickerSheet';
import {useColors} from '@/hooks/useColors';
import {useColorScheme} from '@/hooks/useColorScheme';
import {FONT_FAMILIES} from '@/theme/fontFamilies';

const INPUTS = {
  date: {type: 'date', pattern: 'yyyy-MM-dd'},
  datetime: {type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm"},
};

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const colors = useColors();
  const colorScheme = useColorScheme();
  const {type, pattern} = INPUTS[props.mode];
  const context = {in: tz(props.timeZone)};
  const style = {
    colorScheme,
    padding: 16,
    border: `1px solid ${colors.border}`,
    borderRadius: 14,
    background: colors.card,
    color: colors.foreground,
    font: `17px ${FONT_FAMILIES.semibold}`,
  };

  return (
    <DatePickerSheet
      {...props}
      renderInput={(draft, setDraft) => (
        <input
          type={type}
          aria-label="Date picker"
          defaultValue={format(draft, pattern, context)}
          style={style}
          onChange={({target}) => {
            const date = parse(target.value, pattern, draft, context);
            if (isValid(date)) {
              setDraft(new Date(date.getTime()));
            }
          }}
        />
      )}
    />
  );
}
