import type {NotificationContent} from './notification';
import {formatChatPushBody, formatNotificationBody} from './notificationText';

const EDIT: NotificationContent = {kind: 'activityEdited', title: 'Semnoz'};

test.each<[NotificationContent['changedFields'], string]>([
  [[], 'This activity was updated.'],
  [['distance'], 'This activity was updated. What changed: the distance.'],
  [
    ['date', 'meetingPoint', 'distance'],
    'This activity was updated. What changed: the date or time, the meeting point and the distance.',
  ],
])('names the changed fields %j', (changedFields, expected) => {
  expect(formatNotificationBody({...EDIT, changedFields}, 'en')).toBe(expected);
});

test('gives the moderation reason, with a non-breaking space before a French colon', () => {
  const content: NotificationContent = {
    kind: 'groupHidden',
    title: 'Club',
    moderationReason: 'harassment',
  };

  expect(formatNotificationBody(content, 'fr')).toBe(
    'La modération a masqué ton groupe. Motif\u00A0: harcèlement.',
  );
});

test('truncates a long message without splitting a surrogate pair', () => {
  expect(formatChatPushBody('Nora', `a${'🏃'.repeat(999)}`, 'en')).toBe(
    `Nora: a${'🏃'.repeat(179)}…`,
  );
});
