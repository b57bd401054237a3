import type {Activity, ActivityDetails} from '@sillage/domain/activities/activity';
import type {ActivityInput} from '@sillage/domain/activities/activityInput';
import {getCapacityStatus} from '@sillage/domain/activities/capacity';
import type {Group} from '@sillage/domain/groups/group';
import type {Participation} from '@sillage/domain/participations/participation';
import {getLocomotion} from '@sillage/domain/sports/sports';
import type {User} from '@sillage/domain/users/user';
import {addMinutes} from 'date-fns';
import type {DocumentReference} from 'firebase-admin/firestore';

import {
  getActivitiesRef,
  getActivityDetailsRef,
  getParticipationsRef,
} from '../firestore/references';
import {buildAcceptance, buildRequest} from '../participations/participationDocuments';
import {buildActivityTimers, getActivityTimersRef} from './activityTimers';
import {getOpenActivitiesRef} from './freeLimit';
import type {PublicArea} from './resolvePublicArea';

/** The fields that do not come from the form. */
type ActivityState = Pick<
  Activity,
  'acceptedCount' | 'groupId' | 'groupName' | 'visibility' | 'createdAt' | 'updatedAt'
>;

interface NewActivity {
  input: ActivityInput;
  area: PublicArea;
  organiser: User;
  group: Pick<Group, 'id' | 'name'> | null;
  now: Date;
}

interface ActivityDocuments {
  activity: Activity;
  details: ActivityDetails;
  organiserParticipation: Participation;
}

/** A Transaction, a WriteBatch or a BulkWriter. */
interface DocumentWriter {
  set<Model>(reference: DocumentReference<Model>, document: Model): unknown;
}

/** The allow-list of public fields: never spread `input` here, as it holds the exact point. */
export function buildPublicActivity(
  input: ActivityInput,
  area: PublicArea,
  state: ActivityState,
): Activity {
  const startAt = new Date(input.startAt);
  const {type, maxParticipants} = input;
  const {acceptedCount, visibility} = state;
  return {
    id: input.activityId,
    type,
    sport: input.sport,
    locomotion: getLocomotion(input.sport, input.locomotion),
    title: input.title,
    notes: input.notes,
    interests: input.interests,
    startAt,
    endAt: addMinutes(startAt, input.durationMin),
    ...area,
    distanceKm: input.distanceKm,
    durationMin: input.durationMin,
    level: input.level,
    minParticipants: input.minParticipants,
    maxParticipants,
    acceptedCount,
    raceName: type === 'race' ? input.raceName : null,
    raceInfo: type === 'race' ? input.raceInfo : null,
    trainingPlan: type === 'training' ? input.trainingPlan : null,
    groupId: state.groupId,
    groupName: state.groupName,
    visibility,
    isListed: visibility === 'public',
    status: getCapacityStatus({acceptedCount, maxParticipants}),
    createdAt: state.createdAt,
    updatedAt: state.updatedAt,
  };
}

export function buildMeetingPoint(
  input: ActivityInput,
): Pick<ActivityDetails, 'meetLat' | 'meetLon' | 'meetLabel' | 'meetPrecision'> {
  const {meetLat, meetLon, meetLabel, meetPrecision} = input;
  return {meetLat, meetLon, meetLabel, meetPrecision: meetPrecision ?? 'exact'};
}

export function buildActivityDocuments(newActivity: NewActivity): ActivityDocuments {
  const {input, area, organiser, group, now} = newActivity;
  const activity = buildPublicActivity(input, area, {
    acceptedCount: 1,
    groupId: group?.id ?? null,
    groupName: group?.name ?? null,
    visibility: group ? (input.visibility ?? 'members') : 'public',
    createdAt: now,
    updatedAt: now,
  });
  return {
    activity,
    details: {
      organiserId: organiser.id,
      organiserAlias: organiser.alias,
      organiserPhone: organiser.phone,
      organiserContactEmail: organiser.contactEmail,
      ...buildMeetingPoint(input),
      lastMessageAt: null,
    },
    organiserParticipation: {
      ...buildRequest({activity, user: organiser, note: null, isGroupMember: group !== null, now}),
      ...buildAcceptance(organiser, now),
      role: 'organiser',
    },
  };
}

export function writeActivityDocuments(
  writer: DocumentWriter,
  {activity, details, organiserParticipation}: ActivityDocuments,
): void {
  const organiserId = organiserParticipation.userId;
  writer.set(getActivitiesRef().doc(activity.id), activity);
  writer.set(getActivityDetailsRef(activity.id), details);
  writer.set(getParticipationsRef(activity.id).doc(organiserId), organiserParticipation);
  writer.set(getActivityTimersRef().doc(activity.id), buildActivityTimers(activity));
  writer.set(getOpenActivitiesRef(organiserId).doc(activity.id), {endAt: activity.endAt});
}
