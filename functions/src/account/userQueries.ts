import {
  type CarpoolOffer,
  carpoolOfferSchema,
  type CarpoolSeat,
  carpoolSeatSchema,
} from '@sillage/domain/carpool/carpool';
import {type Message, messageSchema} from '@sillage/domain/chat/message';
import {type BlockedUser, blockedUserSchema} from '@sillage/domain/safety/blockedUser';
import {type DocumentData, getFirestore, type Query} from 'firebase-admin/firestore';
import type {z} from 'zod';

import {createConverter} from '../firestore/createConverter';

function getCollectionGroup<Model extends DocumentData>(
  collectionId: string,
  schema: z.ZodType<Model>,
): Query<Model> {
  return getFirestore().collectionGroup(collectionId).withConverter(createConverter(schema));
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
