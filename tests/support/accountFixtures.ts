import {randomUUID} from 'node:crypto';

import {createActivity} from '@functions/activities/createActivity';
import {requestSignInCode} from '@functions/auth/requestSignInCode';
import {verifySignInCode} from '@functions/auth/verifySignInCode';
import {confirmCarpoolSeat} from '@functions/carpool/confirmCarpoolSeat';
import {createCarpoolOffer} from '@functions/carpool/createCarpoolOffer';
import {requestCarpoolSeat} from '@functions/carpool/requestCarpoolSeat';
import type {Caller} from '@functions/Dependencies';
import {
  getBlockedUsersRef,
  getMessagesRef,
  getThreadStatesRef,
  getUsersRef,
} from '@functions/firestore/references';
import {acceptGroupMember} from '@functions/groups/acceptGroupMember';
import {createGroup} from '@functions/groups/createGroup';
import {requestGroupMembership} from '@functions/groups/requestGroupMembership';
import {deliverNotification} from '@functions/notifications/deliverNotification';
import {getNotificationEventsRef} from '@functions/notifications/enqueueNotification';
import {registerPushToken} from '@functions/notifications/registerPushToken';
import {acceptParticipation} from '@functions/participations/acceptParticipation';
import {requestParticipation} from '@functions/participations/requestParticipation';
import {verifyReceipt} from '@functions/premium/verifyReceipt';
import {parseCallableInput} from '@functions/runtime/parseCallableInput';
import {createReport} from '@functions/safety/createReport';
import type {CallablePayload} from '@sillage/domain/callables/callables';
import type {Thread} from '@sillage/domain/chat/message';
import type {ReportTarget} from '@sillage/domain/safety/report';
import type {User} from '@sillage/domain/users/user';
import {decodeJwt} from 'jose';

import {dependencies} from './backend';
import {ANNECY, buildActivityPayload, buildUser} from './documentFactories';
import {buildReceipt} from './premiumFixtures';
import {TEST_NOW} from './TestClock';

export async function signIn(email: string): Promise<Caller> {
  const caller = {ipAddress: '192.0.2.1'};
  await requestSignInCode(dependencies, caller, {email, locale: 'en'});
  const code = String(dependencies.mailer.sentMails.at(-1)?.text.match(/\d{6}/));
  const {token} = await verifySignInCode(dependencies, caller, {email, code});
  return {uid: String(decodeJwt(token).uid)};
}

export async function signUp(email: string, profile: Partial<User> = {}) {
  const {uid} = await signIn(email);
  const user = buildUser({...profile, id: uid});
  await getUsersRef().doc(uid).set(user);
  return {uid, alias: user.alias};
}

type Member = Awaited<ReturnType<typeof signUp>>;

export async function organiseActivity(
  organiser: Caller,
  overrides: Partial<CallablePayload<'createActivity'>> = {},
) {
  const input = parseCallableInput('createActivity', buildActivityPayload(overrides));
  await createActivity(dependencies, organiser, input);
  return input.activityId;
}

export async function joinActivity(activityId: string, organiser: Caller, member: Caller) {
  await requestParticipation(dependencies, member, {activityId, note: null});
  await acceptParticipation(dependencies, organiser, {activityId, userId: member.uid});
}

export async function bookSeat(
  activityId: string,
  driver: Caller,
  rider: Caller,
  fromLabel: string,
) {
  const ids = {activityId, offerId: randomUUID()};
  const departure = {fromLat: ANNECY.lat, fromLon: ANNECY.lon, departAt: '2027-03-04T05:00:00Z'};
  await createCarpoolOffer(dependencies, driver, {...ids, ...departure, fromLabel, seats: 2});
  await requestCarpoolSeat(dependencies, rider, ids);
  await confirmCarpoolSeat(dependencies, driver, {...ids, userId: rider.uid});
  return ids.offerId;
}

export async function createGroupAs(admin: Caller, name = 'Randonneurs du Lac') {
  const groupId = randomUUID();
  await verifyReceipt(dependencies, admin, buildReceipt({purchaseId: admin.uid}));
  const fields = {name, kind: 'club', areaLabel: 'Annecy', ...ANNECY, description: null} as const;
  await createGroup(dependencies, admin, {groupId, ...fields});
  return groupId;
}

export async function joinGroup(groupId: string, admin: Caller, member: Caller) {
  await requestGroupMembership(dependencies, member, {groupId});
  await acceptGroupMember(dependencies, admin, {groupId, userId: member.uid});
}

/** Clients write messages directly, so no handler exists. */
export async function postMessage(thread: Thread, sender: Member, body: string) {
  const id = randomUUID();
  const message = {id, senderId: sender.uid, senderAlias: sender.alias, body, sentAt: TEST_NOW};
  await getMessagesRef(thread).doc(id).set(message);
  return {type: 'message', ...thread, messageId: id} as const;
}

export async function blockMember(blocker: Caller, {uid, alias}: Member) {
  const block = {blockedUserId: uid, alias, createdAt: TEST_NOW};
  await getBlockedUsersRef(blocker.uid).doc(uid).set(block);
}

export async function fileReport(
  reporter: Caller,
  target: ReportTarget,
  comment: string | null = null,
) {
  const reportId = randomUUID();
  await createReport(dependencies, reporter, {reportId, target, reason: 'spam', comment});
  return reportId;
}

export async function deliverOutbox() {
  for (const {id} of await getNotificationEventsRef().listDocuments()) {
    await deliverNotification(dependencies, id);
  }
}

export const MEMBER_DATA = {
  email: 'maelle.login@example.org',
  alias: 'Maëlle',
  phone: '+33639980001',
  contactEmail: 'maelle.contact@example.org',
  homeLabel: 'Talloires',
  homeLat: 45.84123,
  homeLon: 6.21456,
  pushToken: 'maelle-push-token',
};

export const PEER_DATA = {
  email: 'bastien.login@example.org',
  alias: 'Bastien',
  phone: '+33639980002',
  contactEmail: 'bastien.contact@example.org',
  homeLabel: 'Sevrier',
};

/** Signs up `member` and `peer`, who then use every feature together. */
export async function createMemberHistory() {
  const {email, pushToken, ...profile} = MEMBER_DATA;
  const {email: peerEmail, ...peerProfile} = PEER_DATA;
  const member = await signUp(email, profile);
  const peer = await signUp(peerEmail, peerProfile);
  await registerPushToken(dependencies, member, {platform: 'ios', token: pushToken});
  await requestSignInCode(dependencies, {ipAddress: '192.0.2.1'}, {email, locale: 'en'});

  const ownGroupId = await createGroupAs(member);
  await joinGroup(ownGroupId, member, peer);
  await joinGroup(await createGroupAs(peer), peer, member);
  await createGroupAs(member);

  const ownActivityId = await organiseActivity(member);
  await joinActivity(ownActivityId, member, peer);
  const drivenActivityId = await organiseActivity(peer);
  await joinActivity(drivenActivityId, peer, member);
  await bookSeat(drivenActivityId, member, peer, profile.homeLabel);
  const riddenActivityId = await organiseActivity(peer);
  await joinActivity(riddenActivityId, peer, member);
  await bookSeat(riddenActivityId, peer, member, peerProfile.homeLabel);
  const request = {activityId: await organiseActivity(peer), note: `I am ${profile.alias}`};
  await requestParticipation(dependencies, member, request);

  const thread = {threadType: 'activity', threadId: ownActivityId} as const;
  const ownMessage = await postMessage(thread, member, `Call ${profile.phone}`);
  const peerMessage = await postMessage(thread, peer, `Call ${peerProfile.phone}`);
  await postMessage({threadType: 'group', threadId: ownGroupId}, member, 'Welcome');
  await getThreadStatesRef(member.uid)
    .doc(ownActivityId)
    .set({lastReadAt: TEST_NOW, isMuted: true});

  await fileReport(peer, ownMessage, `${profile.alias} again`);
  await fileReport(peer, {type: 'member', userId: member.uid});
  await fileReport(member, peerMessage, `Answer me at ${profile.contactEmail}`);
  await fileReport(member, {type: 'member', userId: peer.uid});
  await blockMember(peer, member);
  await blockMember(member, peer);
  await deliverOutbox();
  return {member, peer};
}
