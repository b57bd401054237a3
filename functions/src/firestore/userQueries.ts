import {
  type CarpoolOffer,
  carpoolOfferSchema,
  type CarpoolSeat,
  carpoolSeatSchema,
} from '@sillage/domain/carpool/carpool';
import {type Message, messageSchema} from '@sillage/domain/chat/message';
import {type GroupMember, groupMemberSchema} from '@sillage/domain/groups/group';
import {
  type Participation,
  participationSchema,
} from '@sillage/domain/participations/participation';
import {type BlockedUser, blockedUserSchema} from '@sillage/domain/safety/blockedUser';
import type {Query} from 'firebase-admin/firestore';

import {getCollectionGroup} from './references';

export function queryUserParticipations(userId: string): Query<Participation> {
  return getCollectionGroup('participations', participationSchema).where('userId', '==', userId);
}

export function queryUserMemberships(userId: string): Query<GroupMember> {
  return getCollectionGroup('members', groupMemberSchema).where('userId', '==', userId);
}

export function queryUserMessages(userId: string): Query<Message> {
  return getCollectionGroup('messages', messageSchema).where('senderId', '==', userId);
}

export function queryUserOffers(userId: string): Query<CarpoolOffer> {
  return getCollectionGroup('carpoolOffers', carpoolOfferSchema).where('driverId', '==', userId);
}

export function queryUserSeats(userId: string): Query<CarpoolSeat> {
  return getCollectionGroup('seats', carpoolSeatSchema).where('userId', '==', userId);
}

/** The entries that name `userId` in other members' block lists. */
export function queryBlocksOfUser(userId: string): Query<BlockedUser> {
  return getCollectionGroup('blockedUsers', blockedUserSchema).where('blockedUserId', '==', userId);
}
