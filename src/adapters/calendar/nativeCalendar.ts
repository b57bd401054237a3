import {createEventInCalendarAsync, requestCalendarPermissionsAsync} from 'expo-calendar/legacy';
import {Platform} from 'react-native';
import type {Calendar} from './Calendar';

/** From iOS 17, and on Android, the system's editor needs no permission. */
async function canOpenEditor(): Promise<boolean> {
  if (Platform.OS !== 'ios' || parseInt(Platform.Version, 10) >= 17) {
    return true;
  }
  const {granted} = await requestCalendarPermissionsAsync();
  return granted;
}

export const nativeCalendar: Calendar = {
  async addEvent(event) {
    if (!(await canOpenEditor())) {
      return 'denied';
    }
    await createEventInCalendarAsync(event);
    return 'opened';
  },
};
