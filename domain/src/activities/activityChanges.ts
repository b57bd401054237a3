import type {ChangedField} from '../notifications/notification';
import type {Activity, ActivityDetails} from './activity';

const DISTANCE_TOLERANCE_PERCENT = 20;

export type ActivityVersion = Pick<Activity, 'startAt' | 'distanceKm'> &
  Pick<ActivityDetails, 'meetLat' | 'meetLon' | 'meetLabel'>;

export function hasStartChanged(
  previous: Pick<Activity, 'startAt'>,
  next: Pick<Activity, 'startAt'>,
): boolean {
  return previous.startAt.getTime() !== next.startAt.getTime();
}

/** The label counts: with an approximate pin, it alone says where to meet. */
function hasMeetingPointChanged(previous: ActivityVersion, next: ActivityVersion): boolean {
  return (
    previous.meetLat !== next.meetLat ||
    previous.meetLon !== next.meetLon ||
    previous.meetLabel !== next.meetLabel
  );
}

/** Compares whole metres, so that a floating-point error cannot cross the tolerance. */
function exceedsDistanceTolerance(previous: ActivityVersion, next: ActivityVersion): boolean {
  const previousMetres = Math.round(previous.distanceKm * 1000);
  const changeMetres = Math.abs(Math.round(next.distanceKm * 1000) - previousMetres);
  return changeMetres * 100 > previousMetres * DISTANCE_TOLERANCE_PERCENT;
}

/** The changes of which accepted members are notified. Any other edit is silent. */
export function getChangedFields(previous: ActivityVersion, next: ActivityVersion): ChangedField[] {
  const changedFields: ChangedField[] = [];
  if (hasStartChanged(previous, next)) {
    changedFields.push('date');
  }
  if (hasMeetingPointChanged(previous, next)) {
    changedFields.push('meetingPoint');
  }
  if (exceedsDistanceTolerance(previous, next)) {
    changedFields.push('distance');
  }
  return changedFields;
}

export function requiresCarpoolCheck(changedFields: ChangedField[]): boolean {
  return changedFields.includes('date') || changedFields.includes('meetingPoint');
}
