import type {Activity, ActivityDetails} from '@sillage/domain/activities/activity';
import {toPoint} from '@sillage/domain/geo/point';
import {getTimeZone} from '@sillage/domain/geo/territories';
import {LIMITS} from '@sillage/domain/limits';
import {SPORT_IDS} from '@sillage/domain/sports/sports';
import type {User} from '@sillage/domain/users/user';
import {pick, range} from 'es-toolkit';
import type {ActivityFormValues, MeetingPointValues, TrainingSetValues} from './ActivityFormValues';
import {getDefaultStartAt, getNextWeeklyStartAt} from './startTime';

export const DEFAULT_TRAINING_SET: TrainingSetValues = {
  repeatCount: 8,
  effort: 400,
  effortUnit: 'm',
  recoverySec: 90,
};

const NO_MEETING_POINT: MeetingPointValues = {
  meetLat: null,
  meetLon: null,
  meetLabel: '',
  meetPrecision: 'exact',
  meetCommune: '',
};

export interface ActivitySource {
  activity: Activity;
  /** Null for a member who was not accepted. */
  details: ActivityDetails | null;
}

export interface DefaultsContext {
  profile: User;
  now: Date;
  locale: string;
  createId: () => string;
}

/** The meeting point starts empty: the member's home is private. */
export function buildBlankValues({profile, now, createId}: DefaultsContext): ActivityFormValues {
  const timeZone = getTimeZone(toPoint(profile.homeLat, profile.homeLon));
  return {
    ...NO_MEETING_POINT,
    activityId: createId(),
    sport: profile.sports[0] ?? SPORT_IDS[0],
    locomotion: 'foot',
    type: 'outing',
    title: '',
    raceName: '',
    raceInfo: '',
    startAt: getDefaultStartAt(now, timeZone).toISOString(),
    timeZone,
    distanceKm: '',
    durationMin: null,
    hasTrainingPlan: false,
    trainingPlan: {warmUpMin: 15, sets: [DEFAULT_TRAINING_SET], coolDownMin: 10},
    level: profile.level,
    minParticipants: null,
    maxParticipants: null,
    interests: [],
    interestText: '',
    notes: '',
    groupId: null,
    groupName: null,
    visibility: 'members',
    isRepeating: false,
    occurrenceCount: 2,
    repeatActivityIds: range(LIMITS.occurrenceMaxCount - 1).map(() => createId()),
  };
}

function copyMeetingPoint({activity, details}: ActivitySource): MeetingPointValues {
  if (!details) {
    return NO_MEETING_POINT;
  }
  const point = pick(details, ['meetLat', 'meetLon', 'meetLabel', 'meetPrecision']);
  return {...point, meetCommune: activity.areaLabel};
}

function copyActivity(source: ActivitySource, context: DefaultsContext): ActivityFormValues {
  const {activity} = source;
  const blankValues = buildBlankValues(context);
  return {
    ...blankValues,
    ...copyMeetingPoint(source),
    ...pick(activity, ['sport', 'locomotion', 'type', 'title', 'timeZone', 'durationMin', 'level']),
    ...pick(activity, ['minParticipants', 'maxParticipants', 'interests', 'groupId', 'groupName']),
    raceName: activity.raceName ?? '',
    raceInfo: activity.raceInfo ?? '',
    distanceKm: activity.distanceKm.toLocaleString(context.locale),
    hasTrainingPlan: activity.trainingPlan !== null,
    trainingPlan: activity.trainingPlan ?? blankValues.trainingPlan,
    notes: activity.notes ?? '',
    visibility: activity.groupId === null ? blankValues.visibility : activity.visibility,
  };
}

export function buildEditValues(
  source: ActivitySource,
  context: DefaultsContext,
): ActivityFormValues {
  const {id, startAt} = source.activity;
  return {...copyActivity(source, context), activityId: id, startAt: startAt.toISOString()};
}

export function buildTemplateValues(
  source: ActivitySource,
  context: DefaultsContext,
): ActivityFormValues {
  const {startAt, timeZone} = source.activity;
  return {
    ...copyActivity(source, context),
    startAt: getNextWeeklyStartAt(startAt, context.now, timeZone).toISOString(),
  };
}

/** The training of a members-only race stays in its group; any other is open to the whole team. */
export function buildTeamTrainingValues(
  source: ActivitySource,
  context: DefaultsContext,
  title: string,
): ActivityFormValues {
  const race = source.activity;
  return {
    ...buildBlankValues(context),
    ...copyMeetingPoint(source),
    ...pick(race, ['sport', 'locomotion', 'level', 'interests', 'timeZone']),
    ...(race.visibility === 'members' && pick(race, ['groupId', 'groupName'])),
    type: 'training',
    title: title.slice(0, LIMITS.titleMaxLength),
    startAt: getDefaultStartAt(context.now, race.timeZone).toISOString(),
  };
}
