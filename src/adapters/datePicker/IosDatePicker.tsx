import DateTimePicker from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useColors} from '@/hooks/useColors';
import {useColorScheme} from '@/hooks/useColorScheme';
import type {DatePickerProps} from './DatePicker';
import {DatePickerSheet} from './DatePickerSheet';

export function IosDatePicker(props: DatePickerProps): ReactElement {
  const {i18n} = useTranslation();
  const colors = useColors();
  const colorScheme = useColorScheme();

  return (
    <DatePickerSheet
      {...props}
      renderInput={(draft, setDraft) => (
        <DateTimePicker
          mode={props.mode}
          // The wheels set the date and the time together; the calendar hides the time in a popover.
          display={props.mode === 'date' ? 'inline' : 'spinner'}
          value={draft}
          timeZoneName={props.timeZone}
          minimumDate={props.minimumDate}
          maximumDate={props.maximumDate}
          locale={i18n.language === 'fr' ? 'fr-FR' : 'en-GB'}
          accentColor={colors.primary}
          themeVariant={colorScheme}
          style={{alignSelf: 'center'}}
          onValueChange={(_event, selectedDate) => setDraft(selectedDate)}
        />
      )}
    />
  );
}
