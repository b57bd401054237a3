import {getActivityPath, getChatPath, getGroupPath, INBOX_PATH} from '../links/paths';
import type {NotificationCategory, NotificationContent, NotificationKind} from './notification';

type Destination =
  'activity' | 'requests' | 'carpool' | 'group' | 'groupRequests' | 'chat' | 'inbox';

/** A null category cannot be muted. */
const ROUTING: Record<
  NotificationKind,
  {category: NotificationCategory | null; destination: Destination}
> = {
  requestReceived: {category: 'requests', destination: 'requests'},
  requestAccepted: {category: 'requests', destination: 'activity'},
  requestRefused: {category: 'requests', destination: 'activity'},
  participantRemoved: {category: 'changes', destination: 'activity'},
  participantLeft: {category: 'requests', destination: 'activity'},
  activityEdited: {category: 'changes', destination: 'activity'},
  activityCancelled: {category: 'changes', destination: 'activity'},
  minimumNotReached: {category: 'reminders', destination: 'activity'},
  activityReminder: {category: 'reminders', destination: 'activity'},
  seatRequested: {category: 'carpool', destination: 'carpool'},
  seatConfirmed: {category: 'carpool', destination: 'carpool'},
  seatDeclined: {category: 'carpool', destination: 'carpool'},
  seatCancelled: {category: 'carpool', destination: 'carpool'},
  offerEdited: {category: 'carpool', destination: 'carpool'},
  offerCancelled: {category: 'carpool', destination: 'carpool'},
  offerNeedsCheck: {category: 'carpool', destination: 'carpool'},
  groupRequestReceived: {category: 'groups', destination: 'groupRequests'},
  groupRequestAccepted: {category: 'groups', destination: 'group'},
  groupRequestRefused: {category: 'groups', destination: 'group'},
  groupMemberRemoved: {category: 'groups', destination: 'group'},
  groupAdminTransferred: {category: 'groups', destination: 'group'},
  groupOutingPosted: {category: 'groups', destination: 'activity'},
  groupDeleted: {category: 'groups', destination: 'inbox'},
  activityHidden: {category: null, destination: 'inbox'},
  groupHidden: {category: null, destination: 'inbox'},
  messageHidden: {category: null, destination: 'chat'},
};

export function getNotificationCategory(kind: NotificationKind): NotificationCategory | null {
  return ROUTING[kind].category;
}

/** The in-app path that a tap opens; the inbox when the subject no longer exists. */
export function getNotificationPath({kind, activityId, groupId}: NotificationContent): string {
  const paths: Partial<Record<Destination, string>> = {
    ...(groupId && {
      group: getGroupPath(groupId),
      groupRequests: `${getGroupPath(groupId)}/requests`,
      chat: getChatPath({threadType: 'group', threadId: groupId}),
    }),
    ...(activityId && {
      activity: getActivityPath(activityId),
      requests: `${getActivityPath(activityId)}/requests`,
      carpool: `${getActivityPath(activityId)}/carpool`,
      chat: getChatPath({threadType: 'activity', threadId: activityId}),
    }),
  };
  return paths[ROUTING[kind].destination] ?? INBOX_PATH;
}
