import {
  buildActivityDocuments,
  writeActivityDocuments,
} from '@functions/activities/activityDocuments';
import type {PublicArea} from '@functions/activities/resolvePublicArea';
import {buildAcceptance, buildRequest} from '@functions/participations/participationDocuments';
import type {Activity} from '@sillage/domain/activities/activity';
import {activityInputSchema} from '@sillage/domain/activities/activityInput';
import {getCapacityStatus} from '@sillage/domain/activities/capacity';
import {getCurrentStatus} from '@sillage/domain/activities/schedule';
import {getAreaKeys} from '@sillage/domain/geo/areaKeys';
import {getMeetingAreaCentre} from '@sillage/domain/geo/meetingArea';
import {findTerritory, MAINLAND} from '@sillage/domain/geo/territories';
import type {Group} from '@sillage/domain/groups/group';
import type {Participation} from '@sillage/domain/participations/participation';
import type {User} from '@sillage/domain/users/user';
import {addHours, min, subDays, subMinutes} from 'date-fns';
import type {z} from 'zod';

import type {Place} from './places';
import {
  buildMessageDocuments,
  getLastMessageAt,
  getLocalDate,
  type LocalTime,
  type MessageSeed,
  type SeedDocument,
} from './seedDocument';

type Payload = z.input<typeof activityInputSchema>;
type RequiredField = 'activityId' | 'sport' | 'title' | 'distanceKm' | 'durationMin' | 'level';

export interface ActivitySeed {
  fields: Pick<Payload, RequiredField> & Partial<Payload>;
  start: LocalTime;
  place: Place;
  organiser: User;
  group?: Pick<Group, 'id' | 'name'>;
  isCancelled?: boolean;
  accepted?: User[];
  requests?: {member: User; note?: string; isGroupMember?: boolean}[];
  refused?: User[];
  messages?: MessageSeed[];
}

function getPublicArea(place: Place): PublicArea {
  const centre = getMeetingAreaCentre(place);
  return {
    areaLat: centre.lat,
    areaLon: centre.lon,
    areaLabel: place.commune,
    areaKeys: getAreaKeys(centre, place.regionCode),
    timeZone: (findTerritory(centre) ?? MAINLAND).timeZone,
  };
}

/** What `createActivity` would have written 12 days before the start or `now`. */
function buildCreatedDocuments({fields, start, place, organiser, group}: ActivitySeed, now: Date) {
  const area = getPublicArea(place);
  const startAt = getLocalDate(now, start, area.timeZone);
  const input = activityInputSchema.parse({
    type: 'outing',
    interests: [],
    startAt: startAt.toISOString(),
    meetLat: place.lat,
    meetLon: place.lon,
    meetLabel: place.meetLabel,
    ...fields,
  });
  const createdAt = subDays(min([now, startAt]), 12);
  return buildActivityDocuments({input, area, organiser, group: group ?? null, now: createdAt});
}

function getCurrentActivity(seed: ActivitySeed, created: Activity, now: Date): Activity {
  const activity = {...created, acceptedCount: 1 + (seed.accepted?.length ?? 0)};
  if (seed.isCancelled) {
    return {...activity, status: 'cancelled', isListed: false};
  }
  return {
    ...activity,
    status: getCurrentStatus({...activity, status: getCapacityStatus(activity)}, now),
  };
}

function buildParticipations(seed: ActivitySeed, activity: Activity, now: Date): Participation[] {
  const {accepted = [], requests = [], refused = []} = seed;
  const decidedAt = addHours(activity.createdAt, 20);
  const buildEarlyRequest = (user: User, index: number): Participation =>
    buildRequest({
      activity,
      user,
      note: null,
      isGroupMember: activity.groupId !== null,
      now: addHours(activity.createdAt, index + 1),
    });

  return [
    ...accepted.map((user, index) => ({
      ...buildEarlyRequest(user, index),
      ...buildAcceptance(user, decidedAt),
    })),
    ...refused.map((user, index): Participation => ({
      ...buildEarlyRequest(user, index),
      status: 'refused',
      previousRejection: 'refused',
      decidedAt,
    })),
    ...requests.map(({member, note = null, isGroupMember = false}, index) =>
      buildRequest({
        activity,
        user: member,
        note,
        isGroupMember,
        now: subMinutes(now, (requests.length - index) * 95),
      }),
    ),
  ];
}

export function listActivityDocuments(seed: ActivitySeed, now: Date): SeedDocument[] {
  const {messages = []} = seed;
  const created = buildCreatedDocuments(seed, now);
  const activity = getCurrentActivity(seed, created.activity, now);
  const details = {...created.details, lastMessageAt: getLastMessageAt(messages, now)};
  const isClosed = activity.status === 'cancelled' || activity.status === 'past';

  const documents: SeedDocument[] = [];
  writeActivityDocuments(
    {set: ({path}, data) => documents.push({path, data: data as object})},
    {...created, activity, details},
  );
  return [
    // A closed activity no longer counts toward the free limit.
    ...documents.filter(({path}) => !(isClosed && path.includes('/openActivities/'))),
    ...buildParticipations(seed, activity, now).map((participation) => ({
      path: `activities/${activity.id}/participations/${participation.userId}`,
      data: participation,
    })),
    ...buildMessageDocuments({threadType: 'activity', threadId: activity.id}, messages, now),
  ];
}
