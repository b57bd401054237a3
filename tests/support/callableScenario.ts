import {randomUUID} from 'node:crypto';

import {
  buildActivityDocuments,
  writeActivityDocuments,
} from '@functions/activities/activityDocuments';
import {storeSignInCode} from '@functions/auth/signInCode';
import type {Dependencies} from '@functions/Dependencies';
import {
  getCarpoolOffersRef,
  getCarpoolSeatsRef,
  getGroupMembersRef,
  getGroupsRef,
  getParticipationsRef,
  getUsersRef,
} from '@functions/firestore/references';
import {parseCallableInput} from '@functions/runtime/parseCallableInput';
import {getAreaKeys} from '@sillage/domain/geo/areaKeys';
import {addDays, subHours} from 'date-fns';
import {getFirestore, type WriteBatch} from 'firebase-admin/firestore';

import {
  ANNECY,
  buildActivityPayload,
  buildGroup,
  buildGroupMember,
  buildParticipation,
  buildUser,
} from './documentFactories';

const AREA = {
  areaLat: ANNECY.lat,
  areaLon: ANNECY.lon,
  areaLabel: 'Annecy',
  areaKeys: getAreaKeys(ANNECY, '84'),
  timeZone: 'Europe/Paris',
};

interface ScenarioIds {
  activityId: string;
  groupId: string;
  organiserId: string;
}

function createIds(): ScenarioIds {
  return {activityId: randomUUID(), groupId: randomUUID(), organiserId: randomUUID()};
}

/** One group outing with a member in each role, so that every callable has something to act on. */
export function buildScenario(now: Date, {activityId, groupId, organiserId} = createIds()) {
  const startAt = addDays(now, 3);
  const users = {
    /** Also the group's admin. */
    organiser: buildUser({
      id: organiserId,
      premiumUntil: addDays(now, 30),
      pushId: `ios:${activityId}`,
    }),
    driver: buildUser(),
    /** Has asked the driver for a seat. */
    rider: buildUser(),
    participant: buildUser(),
    /** A member of the group, who has asked to join the outing. */
    requester: buildUser(),
    groupRequester: buildUser(),
    visitor: buildUser(),
  };
  return {
    now,
    users,
    activityId,
    offerId: randomUUID(),
    groupId,
    activityPayload: buildActivityPayload({activityId, startAt: startAt.toISOString()}),
    departure: {
      fromLabel: 'Annecy station',
      fromLat: ANNECY.lat,
      fromLon: ANNECY.lon,
      departAt: subHours(startAt, 1).toISOString(),
      seats: 2,
    },
    signIn: {email: `${activityId}@example.org`, code: '482913'},
  };
}

export type Scenario = ReturnType<typeof buildScenario>;

function writeGroup(batch: WriteBatch, {groupId, users}: Scenario): void {
  const group = buildGroup({id: groupId, adminId: users.organiser.id, memberCount: 2});
  batch.set(getGroupsRef().doc(groupId), group);
  for (const membership of [
    buildGroupMember({groupId, userId: users.organiser.id, role: 'admin'}),
    buildGroupMember({groupId, userId: users.requester.id}),
    buildGroupMember({groupId, userId: users.groupRequester.id, status: 'pending'}),
  ]) {
    batch.set(getGroupMembersRef(groupId).doc(membership.userId), membership);
  }
}

function writeOuting(batch: WriteBatch, scenario: Scenario): void {
  const {activityId, activityPayload, groupId, now, users} = scenario;
  const {activity, ...documents} = buildActivityDocuments({
    input: parseCallableInput('createActivity', {...activityPayload, visibility: 'public'}),
    area: AREA,
    organiser: users.organiser,
    group: buildGroup({id: groupId}),
    now,
  });
  writeActivityDocuments(batch, {...documents, activity: {...activity, acceptedCount: 4}});
  const {startAt, endAt} = activity;
  for (const [{id: userId}, status] of [
    [users.driver, 'accepted'],
    [users.rider, 'accepted'],
    [users.participant, 'accepted'],
    [users.requester, 'pending'],
  ] as const) {
    const participation = buildParticipation({activityId, userId, status, startAt, endAt});
    batch.set(getParticipationsRef(activityId).doc(userId), participation);
  }
}

function writeCarpool(batch: WriteBatch, scenario: Scenario): void {
  const {activityId, departure, now, offerId, users} = scenario;
  batch.set(getCarpoolOffersRef(activityId).doc(offerId), {
    ...departure,
    id: offerId,
    activityId,
    driverId: users.driver.id,
    driverAlias: users.driver.alias,
    departAt: new Date(departure.departAt),
    confirmedCount: 0,
    status: 'active',
  });
  batch.set(getCarpoolSeatsRef(activityId, offerId).doc(users.rider.id), {
    activityId,
    offerId,
    userId: users.rider.id,
    alias: users.rider.alias,
    status: 'requested',
    createdAt: now,
  });
}

export async function storeProfiles({users}: Scenario): Promise<void> {
  const batch = getFirestore().batch();
  Object.values(users).forEach((user) => batch.set(getUsersRef().doc(user.id), user));
  await batch.commit();
}

export async function storeScenario(
  dependencies: Dependencies,
  ids?: ScenarioIds,
): Promise<Scenario> {
  const scenario = buildScenario(dependencies.clock.getNow(), ids);
  const batch = getFirestore().batch();
  writeGroup(batch, scenario);
  writeOuting(batch, scenario);
  writeCarpool(batch, scenario);
  await Promise.all([
    batch.commit(),
    storeProfiles(scenario),
    storeSignInCode(dependencies, scenario.signIn.email, scenario.signIn.code),
  ]);
  return scenario;
}
