import type {ThreadState} from '@sillage/domain/chat/message';
import {PREMIUM_PRODUCT_ID, type Subscription} from '@sillage/domain/premium/subscription';
import type {User} from '@sillage/domain/users/user';

import {listActivityDocuments} from './activitySeed';
import {buildCarpoolDocuments} from './carpools';
import {listCommunityActivities} from './communityActivities';
import {buildGroupDocuments} from './groups';
import {buildInboxDocuments} from './inboxes';
import {createMembers, type Members} from './members';
import {listOrganiserActivities} from './organiserActivities';
import {listParticipantActivities} from './participantActivities';
import type {SeedDocument} from './seedDocument';
import {ACTIVITY_IDS} from './showcaseIds';

function buildUserDocuments({id, ...profile}: User): SeedDocument[] {
  const userDocument = {path: `users/${id}`, data: profile};
  if (!profile.premiumUntil) {
    return [userDocument];
  }
  const subscription: Subscription = {
    userId: id,
    productId: PREMIUM_PRODUCT_ID,
    store: 'apple',
    expiresAt: profile.premiumUntil,
    state: 'active',
  };
  return [userDocument, {path: `subscriptions/${id}`, data: subscription}];
}

/** The other conversations start unread. */
function buildThreadStateDocuments({camille, nora}: Members, now: Date): SeedDocument[] {
  const data: ThreadState = {lastReadAt: now, isMuted: false};
  const {marathon, past, cancelled, longest, sunrise} = ACTIVITY_IDS;
  return [
    ...[marathon, past, cancelled, longest].map((id) => `users/${camille.id}/threadStates/${id}`),
    ...[sunrise, past, cancelled].map((id) => `users/${nora.id}/threadStates/${id}`),
  ].map((path) => ({path, data}));
}

export function buildDemoDocuments(now: Date): SeedDocument[] {
  const members = createMembers(now);
  const {community, ...namedMembers} = members;
  const activities = [
    ...listOrganiserActivities(members),
    ...listParticipantActivities(members),
    ...listCommunityActivities(community),
  ];
  return [
    ...[...Object.values(namedMembers), ...community].flatMap(buildUserDocuments),
    ...activities.flatMap((activity) => listActivityDocuments(activity, now)),
    ...buildGroupDocuments(members, now),
    ...buildCarpoolDocuments(members, now),
    ...buildInboxDocuments(activities, now),
    ...buildThreadStateDocuments(members, now),
  ];
}
