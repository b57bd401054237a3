import type {Activity} from '@sillage/domain/activities/activity';
import {formatIsoDay} from '@sillage/domain/discover/dateFilter';
import {groupBy} from 'es-toolkit';

export type ListItem =
  {type: 'day'; key: string} | {type: 'activity'; key: string; activity: Activity};

/** Puts a heading, whose key is the ISO day, before each day of `activities`. */
export function groupByDay(activities: Activity[], timeZone: string): ListItem[] {
  const days = groupBy(activities, ({startAt}) => formatIsoDay(startAt, timeZone));
  return Object.entries(days).flatMap(([day, dayActivities]): ListItem[] => [
    {type: 'day', key: day},
    ...dayActivities.map((activity): ListItem => ({type: 'activity', key: activity.id, activity})),
  ]);
}
