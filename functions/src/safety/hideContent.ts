import type {Activity} from '@sillage/domain/activities/activity';
import {isActive} from '@sillage/domain/activities/activityRules';
import type {Thread} from '@sillage/domain/chat/message';
import {inboxEntrySchema} from '@sillage/domain/notifications/notification';
import type {ReportReason, ReportTarget} from '@sillage/domain/safety/report';
import {isSportId} from '@sillage/domain/sports/sports';
import type {Transaction} from 'firebase-admin/firestore';

import {applyCancellation} from '../activities/applyCancellation';
import {findOrganiserId, getActivity} from '../activities/readActivity';
import type {Dependencies} from '../Dependencies';
import {writePages} from '../firestore/paging';
import {
  getActivitiesRef,
  getActivityDetailsRef,
  getCollectionGroup,
  getGroupsRef,
  getMessagesRef,
} from '../firestore/references';
import {findDocument, runTransaction} from '../firestore/transactions';
import {eraseGroup} from '../groups/eraseGroup';
import {findGroup, getGroup} from '../groups/readGroup';
import {enqueueNotification, toUsers} from '../notifications/enqueueNotification';

type ClockDependency = Pick<Dependencies, 'clock'>;

/** Replaces a required text, and reads the same in every language. */
const HIDDEN_TEXT = '—';

/** Inbox entries copy the title. The author's own notice keeps it, to say what was hidden. */
function hideInboxTitles(field: 'activityId' | 'groupId', id: string): Promise<void> {
  const entries = getCollectionGroup('notifications', inboxEntrySchema).where(field, '==', id);
  return writePages(entries, (batch, snapshot) => {
    const {kind, activityId} = snapshot.data();
    const isAuthorNotice = kind === 'activityHidden' || kind === 'groupHidden';
    const hasOutingTitle = field === 'groupId' && activityId !== undefined;
    if (!isAuthorNotice && !hasOutingTitle) {
      batch.update(snapshot.ref, {title: HIDDEN_TEXT});
    }
  });
}

function buildHiddenFields({sport}: Activity) {
  return {
    title: HIDDEN_TEXT,
    sport: isSportId(sport) ? sport : HIDDEN_TEXT,
    notes: null,
    interests: [],
    raceName: null,
    raceInfo: null,
    trainingPlan: null,
    isListed: false,
  };
}

/** A cancelled or past activity cannot be edited, so its organiser cannot restore the text. */
async function hideActivity(
  {clock}: ClockDependency,
  activityId: string,
  moderationReason: ReportReason,
): Promise<void> {
  await runTransaction(async (transaction) => {
    const now = clock.getNow();
    const [activity, organiserId] = await Promise.all([
      getActivity(transaction, activityId),
      findOrganiserId(transaction, activityId),
    ]);
    const {title} = activity;
    const isRepeat = title === HIDDEN_TEXT && !activity.isListed;

    if (isActive(activity, now)) {
      await applyCancellation(transaction, {...activity, title: HIDDEN_TEXT}, now);
    }
    transaction.update(getActivitiesRef().doc(activityId), {
      ...buildHiddenFields(activity),
      updatedAt: now,
    });
    transaction.update(getActivityDetailsRef(activityId), {meetLabel: HIDDEN_TEXT});
    if (organiserId !== null && !isRepeat) {
      const content = {kind: 'activityHidden', activityId, title, moderationReason} as const;
      enqueueNotification(transaction, toUsers(organiserId), content);
    }
  });
  await hideInboxTitles('activityId', activityId);
}

/** Deletes the group, since its admin could edit a blanked one. */
async function hideGroup(
  dependencies: ClockDependency,
  groupId: string,
  moderationReason: ReportReason,
): Promise<void> {
  await runTransaction(async (transaction) => {
    const group = await findGroup(transaction, groupId);
    if (!group || group.name === HIDDEN_TEXT) {
      return;
    }

    // The members' `groupDeleted` notification copies the name.
    transaction.update(getGroupsRef().doc(groupId), {name: HIDDEN_TEXT, description: null});
    enqueueNotification(transaction, toUsers(group.adminId), {
      kind: 'groupHidden',
      groupId,
      title: group.name,
      moderationReason,
    });
  });
  await eraseGroup(dependencies, groupId);
  await hideInboxTitles('groupId', groupId);
}

async function getThreadSubject(transaction: Transaction, {threadType, threadId}: Thread) {
  return threadType === 'activity'
    ? {activityId: threadId, title: (await getActivity(transaction, threadId)).title}
    : {groupId: threadId, title: (await getGroup(transaction, threadId)).name};
}

async function hideMessage(
  target: Thread & {messageId: string},
  moderationReason: ReportReason,
): Promise<void> {
  const reference = getMessagesRef(target).doc(target.messageId);
  await runTransaction(async (transaction) => {
    const message = await findDocument(transaction, reference);
    if (!message?.body) {
      return;
    }
    const subject = await getThreadSubject(transaction, target);

    transaction.update(reference, {body: null});
    if (message.senderId !== null) {
      const content = {kind: 'messageHidden', ...subject, moderationReason} as const;
      enqueueNotification(transaction, toUsers(message.senderId), content);
    }
  });
}

/** Irreversible and safe to repeat. The author is notified once, with `reason`. */
export async function hideContent(
  dependencies: ClockDependency,
  target: ReportTarget,
  reason: ReportReason,
): Promise<void> {
  switch (target.type) {
    case 'activity':
      return hideActivity(dependencies, target.activityId, reason);
    case 'group':
      return hideGroup(dependencies, target.groupId, reason);
    case 'message':
      return hideMessage(target, reason);
    case 'member':
      throw new Error('A target of type member cannot be hidden; disable the account instead');
  }
}
