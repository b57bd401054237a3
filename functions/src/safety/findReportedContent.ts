import type {Thread} from '@sillage/domain/chat/message';
import {isAccepted} from '@sillage/domain/participations/participationRules';
import type {ReportTarget} from '@sillage/domain/safety/report';
import {compact} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';

import {
  getActivitiesRef,
  getActivityDetailsRef,
  getMessagesRef,
  getUsersRef,
} from '../firestore/references';
import {findDocument} from '../firestore/transactions';
import {findGroup, isActiveGroupMember} from '../groups/readGroup';
import {findParticipation} from '../participations/readParticipation';
import {canSeeAlias} from './canSeeAlias';
import type {Report} from './reports';

type ReportedContent = Pick<Report, 'authorId' | 'reportedText'>;

function joinTexts(texts: (string | null | undefined)[]): string {
  return compact(texts).join('\n');
}

async function findActivityContent(
  transaction: Transaction,
  reporterId: string,
  activityId: string,
): Promise<ReportedContent | null> {
  const [activity, details, participation] = await Promise.all([
    findDocument(transaction, getActivitiesRef().doc(activityId)),
    findDocument(transaction, getActivityDetailsRef(activityId)),
    findParticipation(transaction, activityId, reporterId),
  ]);
  if (!activity || !details) {
    return null;
  }
  const isVisible =
    activity.visibility === 'public' ||
    participation?.status === 'pending' ||
    isAccepted(participation) ||
    (await isActiveGroupMember(transaction, activity.groupId, reporterId));
  const {title, sport, notes, raceName, raceInfo, interests} = activity;
  const meetLabel = isAccepted(participation) ? details.meetLabel : null;
  const reportedText = joinTexts([
    title,
    sport,
    notes,
    raceName,
    raceInfo,
    ...interests,
    meetLabel,
  ]);
  return isVisible ? {authorId: details.organiserId, reportedText} : null;
}

async function findGroupContent(
  transaction: Transaction,
  groupId: string,
): Promise<ReportedContent | null> {
  const group = await findGroup(transaction, groupId);
  return (
    group && {
      authorId: group.adminId,
      reportedText: joinTexts([group.name, group.areaLabel, group.description]),
    }
  );
}

async function canReadThread(
  transaction: Transaction,
  userId: string,
  {threadType, threadId}: Thread,
): Promise<boolean> {
  return threadType === 'group'
    ? isActiveGroupMember(transaction, threadId, userId)
    : isAccepted(await findParticipation(transaction, threadId, userId));
}

async function findMessageContent(
  transaction: Transaction,
  reporterId: string,
  target: Thread & {messageId: string},
): Promise<ReportedContent | null> {
  const [message, isVisible] = await Promise.all([
    findDocument(transaction, getMessagesRef(target).doc(target.messageId)),
    canReadThread(transaction, reporterId, target),
  ]);
  return message && isVisible ? {authorId: message.senderId, reportedText: message.body} : null;
}

async function findMemberContent(
  transaction: Transaction,
  reporterId: string,
  userId: string,
): Promise<ReportedContent | null> {
  const [user, isVisible] = await Promise.all([
    findDocument(transaction, getUsersRef().doc(userId)),
    canSeeAlias(reporterId, userId),
  ]);
  return user && isVisible ? {authorId: userId, reportedText: user.alias} : null;
}

/** Null both for a missing target and for one that the reporter cannot read. */
export function findReportedContent(
  transaction: Transaction,
  reporterId: string,
  target: ReportTarget,
): Promise<ReportedContent | null> {
  switch (target.type) {
    case 'activity':
      return findActivityContent(transaction, reporterId, target.activityId);
    case 'group':
      return findGroupContent(transaction, target.groupId);
    case 'message':
      return findMessageContent(transaction, reporterId, target);
    case 'member':
      return findMemberContent(transaction, reporterId, target.userId);
  }
}
