import type {
  InboxEntry,
  NotificationContent,
  NotificationKind,
} from '@sillage/domain/notifications/notification';
import {subMinutes} from 'date-fns';

import type {ActivitySeed} from './activitySeed';
import {HIKERS_NAME} from './groups';
import type {SeedDocument} from './seedDocument';
import {ACTIVITY_IDS, GROUP_IDS} from './showcaseIds';
import {TEST_LOGINS} from './testLogins';

/** Older entries are read. */
const UNREAD_MAX_AGE_MINUTES = 200;

type InboxSeed = [minutesAgo: number, content: NotificationContent];

function buildEntries(userId: string, seeds: InboxSeed[], now: Date): SeedDocument[] {
  return seeds.map(([minutesAgo, content], index) => {
    const createdAt = subMinutes(now, minutesAgo);
    const readAt = minutesAgo > UNREAD_MAX_AGE_MINUTES ? createdAt : null;
    const entry: InboxEntry = {id: `entry-${index}`, ...content, createdAt, readAt};
    return {path: `users/${userId}/notifications/${entry.id}`, data: entry};
  });
}

export function buildInboxDocuments(activities: ActivitySeed[], now: Date): SeedDocument[] {
  function describeActivity(kind: NotificationKind, activityId: string): NotificationContent {
    const activity = activities.find(({fields}) => fields.activityId === activityId);
    if (!activity) {
      throw new Error(`No seeded activity has the id "${activityId}"`);
    }
    return {kind, activityId, title: activity.fields.title};
  }

  const hikers = {groupId: GROUP_IDS.hikers, title: HIKERS_NAME};
  const camilleSeeds: InboxSeed[] = [
    [10, describeActivity('seatRequested', ACTIVITY_IDS.sunrise)],
    [95, describeActivity('requestReceived', ACTIVITY_IDS.marathon)],
    [190, describeActivity('requestReceived', ACTIVITY_IDS.sunrise)],
    [720, {kind: 'groupRequestReceived', ...hikers}],
    [2900, describeActivity('participantLeft', ACTIVITY_IDS.intervals)],
    [4400, describeActivity('requestAccepted', ACTIVITY_IDS.longest)],
  ];
  const noraSeeds: InboxSeed[] = [
    [8, describeActivity('seatConfirmed', ACTIVITY_IDS.sunrise)],
    [55, describeActivity('requestAccepted', ACTIVITY_IDS.sunrise)],
    [400, {...describeActivity('activityEdited', ACTIVITY_IDS.joined), changedFields: ['date']}],
    [1590, describeActivity('activityCancelled', ACTIVITY_IDS.cancelled)],
    [2950, describeActivity('groupOutingPosted', ACTIVITY_IDS.clubOuting)],
    [4300, describeActivity('requestRefused', ACTIVITY_IDS.refused)],
    [9000, {kind: 'groupRequestAccepted', ...hikers}],
  ];
  return [
    ...buildEntries(TEST_LOGINS.camille.uid, camilleSeeds, now),
    ...buildEntries(TEST_LOGINS.nora.uid, noraSeeds, now),
  ];
}
