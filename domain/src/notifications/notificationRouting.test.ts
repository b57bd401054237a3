import type {NotificationContent} from './notification';
import {getNotificationCategory, getNotificationPath} from './notificationRouting';

test.each<[Omit<NotificationContent, 'title'>, string]>([
  [{kind: 'requestReceived', activityId: 'a1'}, 'activities/a1/requests'],
  [{kind: 'requestAccepted', activityId: 'a1'}, 'activities/a1'],
  [{kind: 'seatConfirmed', activityId: 'a1'}, 'activities/a1/carpool'],
  [{kind: 'groupOutingPosted', activityId: 'a1', groupId: 'g1'}, 'activities/a1'],
  [{kind: 'groupRequestReceived', groupId: 'g1'}, 'groups/g1/requests'],
  [{kind: 'groupRequestAccepted', groupId: 'g1'}, 'groups/g1'],
  [{kind: 'messageHidden', activityId: 'a1'}, 'activities/a1/chat'],
  [{kind: 'messageHidden', groupId: 'g1'}, 'groups/g1/chat'],
  [{kind: 'groupDeleted', groupId: 'g1'}, 'inbox'],
])('%j opens %s', (content, expectedPath) => {
  expect(getNotificationPath({...content, title: 'Semnoz'})).toBe(expectedPath);
});

test.each(['activityHidden', 'groupHidden', 'messageHidden'] as const)(
  '%s has no category to mute',
  (kind) => {
    expect(getNotificationCategory(kind)).toBeNull();
  },
);
