import type {Capacity} from '@sillage/domain/activities/capacity';
import type {TFunction} from 'i18next';

/** `2 of 4 going` */
export function formatAttendance(t: TFunction, {acceptedCount, maxParticipants}: Capacity): string {
  return maxParticipants === null
    ? t('activity.attendance.going', {count: acceptedCount})
    : t('activity.attendance.goingOutOf', {count: acceptedCount, maximum: maxParticipants});
}
