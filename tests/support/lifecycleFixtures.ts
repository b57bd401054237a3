import {randomUUID} from 'node:crypto';

import {createActivity} from '@functions/activities/createActivity';
import {updateActivity} from '@functions/activities/updateActivity';
import type {Caller} from '@functions/Dependencies';
import {
  getActivitiesRef,
  getActivityDetailsRef,
  getBlockedUsersRef,
  getCarpoolOffersRef,
  getGroupMembersRef,
  getGroupsRef,
  getParticipationsRef,
} from '@functions/firestore/references';
import {acceptParticipation} from '@functions/participations/acceptParticipation';
import {requestParticipation} from '@functions/participations/requestParticipation';
import {parseCallableInput} from '@functions/runtime/parseCallableInput';
import type {CallablePayload} from '@sillage/domain/callables/callables';
import type {GroupMember} from '@sillage/domain/groups/group';
import type {NotificationKind} from '@sillage/domain/notifications/notification';
import type {User} from '@sillage/domain/users/user';

import {dependencies, listNotificationEvents} from './backend';
import {ANNECY, buildActivityPayload, buildGroup, buildGroupMember} from './documentFactories';
import {storeMember} from './storedFixtures';
import {TEST_NOW} from './TestClock';

export type ActivityFields = Partial<CallablePayload<'createActivity'>>;

export interface PublishedActivity {
  activityId: string;
  organiser: Caller;
  payload: CallablePayload<'createActivity'>;
}

export async function publishActivityAs(
  organiser: Caller,
  fields: ActivityFields = {},
): Promise<PublishedActivity> {
  const payload = buildActivityPayload(fields);
  await createActivity(dependencies, organiser, parseCallableInput('createActivity', payload));
  return {activityId: payload.activityId, organiser, payload};
}

export async function publishActivity(fields: ActivityFields = {}) {
  return publishActivityAs(await storeMember({alias: 'Camille'}), fields);
}

export function editActivity({organiser, payload}: PublishedActivity, fields: ActivityFields) {
  const input = parseCallableInput('updateActivity', {
    ...payload,
    repeatActivityIds: null,
    ...fields,
  });
  return updateActivity(dependencies, organiser, input);
}

export function sendRequest(
  {activityId}: Pick<PublishedActivity, 'activityId'>,
  member: Caller,
  note: string | null = null,
) {
  return requestParticipation(dependencies, member, {activityId, note});
}

export function acceptRequest({activityId, organiser}: PublishedActivity, member: Caller) {
  return acceptParticipation(dependencies, organiser, {activityId, userId: member.uid});
}

export async function addRequester(activity: PublishedActivity, profile: Partial<User> = {}) {
  const member = await storeMember(profile);
  await sendRequest(activity, member);
  return member;
}

export async function addParticipant(activity: PublishedActivity) {
  const member = await addRequester(activity);
  await acceptRequest(activity, member);
  return member;
}

export async function addGroupMember(groupId: string, status: GroupMember['status'] = 'active') {
  const member = await storeMember();
  await getGroupMembersRef(groupId)
    .doc(member.uid)
    .set(buildGroupMember({groupId, userId: member.uid, status}));
  return member;
}

export async function addGroup() {
  const group = buildGroup();
  await getGroupsRef().doc(group.id).set(group);
  return group.id;
}

export async function publishGroupOuting(fields: ActivityFields = {}) {
  const groupId = await addGroup();
  const activity = await publishActivityAs(await addGroupMember(groupId), {groupId, ...fields});
  return {...activity, groupId};
}

export async function addBlock(blocker: Caller, blocked: Caller) {
  await getBlockedUsersRef(blocker.uid)
    .doc(blocked.uid)
    .set({blockedUserId: blocked.uid, alias: 'Nora', createdAt: TEST_NOW});
}

/** Returns the reference of an active offer without riders. */
export async function addCarpoolOffer({activityId}: PublishedActivity, driver: Caller) {
  const offerRef = getCarpoolOffersRef(activityId).doc(randomUUID());
  await offerRef.set({
    id: offerRef.id,
    activityId,
    driverId: driver.uid,
    driverAlias: 'Nora',
    fromLabel: 'Annecy',
    fromLat: ANNECY.lat,
    fromLon: ANNECY.lon,
    departAt: new Date('2027-03-04T05:30:00Z'),
    seats: 2,
    confirmedCount: 0,
    status: 'active',
  });
  return offerRef;
}

export async function loadActivity({activityId}: Pick<PublishedActivity, 'activityId'>) {
  return (await getActivitiesRef().doc(activityId).get()).data();
}

export async function loadDetails({activityId}: PublishedActivity) {
  return (await getActivityDetailsRef(activityId).get()).data();
}

export async function loadParticipation({activityId}: PublishedActivity, member: Caller) {
  return (await getParticipationsRef(activityId).doc(member.uid).get()).data();
}

export async function listEventsOfKind(kind: NotificationKind) {
  return (await listNotificationEvents()).filter(({content}) => content.kind === kind);
}
