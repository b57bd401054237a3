import {ACTIVITY_IDS} from '@dev/seed/showcaseIds';
import {TEST_LOGINS} from '@dev/seed/testLogins';
import {expect, type Page} from '@playwright/test';
import {captureScreen} from '@tests/browser/support/captureScreen';
import {setOffline} from '@tests/browser/support/connection';
import {test} from '@tests/browser/support/fixtures';
import {createMember} from '@tests/browser/support/members';
import {
  buildActivity,
  buildActivityDetails,
  buildParticipation,
} from '@tests/support/documentFactories';
import {addHours} from 'date-fns';
import {getFirestore} from 'firebase-admin/firestore';

const {camille, nora, ines, malik} = TEST_LOGINS;

/** Each state, with a text that appears only once it has loaded. */
const DETAIL_STATES = [
  ['pending', nora, ACTIVITY_IDS.marathon, 'activity.notices.pending'],
  ['refused', nora, ACTIVITY_IDS.refused, 'activity.notices.refused'],
  ['full', nora, ACTIVITY_IDS.full, 'activity.notices.full'],
  ['past', nora, ACTIVITY_IDS.past, 'activity.actions.proposeAgain'],
  ['cancelled', camille, ACTIVITY_IDS.cancelled, 'activity.actions.proposeAgain'],
  ['race-organiser', camille, ACTIVITY_IDS.marathon, 'activity.meeting.go'],
  ['members-only', malik, ACTIVITY_IDS.membersOnly, 'activity.membersOnly.title'],
  ['not-found', malik, 'unknown-activity', 'activity.notFound.title'],
] as const;

const REQUESTS_STATES = [
  ['club', camille, ACTIVITY_IDS.clubOuting, 'requests.acceptAll.action'],
  ['empty', ines, ACTIVITY_IDS.samePointSkate, 'requests.empty.title'],
  ['locked', nora, ACTIVITY_IDS.sunrise, 'requests.locked.title'],
] as const;

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', {name, exact: true}).click();
}

for (const [name, member, activityId, textKey] of DETAIL_STATES) {
  test(`activity: ${name}`, async ({openApp, t}) => {
    const page = await openApp({member, path: `activities/${activityId}`});
    await expect(page.getByText(t(textKey), {exact: true})).toBeVisible();
    await captureScreen(page, `activity/${name}`);
  });
}

test('activity: visitor', async ({openApp, t}) => {
  const page = await openApp({member: malik, path: `activities/${ACTIVITY_IDS.sunrise}`});
  await expect(page.getByText(t('activity.actions.request'))).toBeVisible();
  await captureScreen(page, 'activity/visitor');

  await pressButton(page, t('activity.actions.request'));
  await expect(page.getByText(t('activity.request.send'))).toBeInViewport();
  await captureScreen(page, 'activity/request-sheet');
});

test('activity: accepted', async ({openApp, t, consoleMonitor}) => {
  const page = await openApp({member: nora, path: `activities/${ACTIVITY_IDS.sunrise}`});
  await expect(page.getByText(/Camille, /)).toBeVisible();
  await captureScreen(page, 'activity/accepted');

  await pressButton(page, t('common.moreOptions'));
  await expect(page.getByText(t('safety.report.titles.activity'))).toBeInViewport();
  await captureScreen(page, 'activity/menu');
  await pressButton(page, t('common.close'));

  consoleMonitor.allowMessages(/ERR_INTERNET_DISCONNECTED|@firebase\/firestore/);
  await setOffline(page, true);
  await expect(
    page.getByText(t('shell.offline.banner', {time: ''}).slice(0, 12)).last(),
  ).toBeVisible();
  await captureScreen(page, 'activity/offline');
});

test('activity: organiser', async ({openApp, t}) => {
  const page = await openApp({member: camille, path: `activities/${ACTIVITY_IDS.sunrise}`});
  await expect(page.getByText(t('activity.actions.requestsWithCount', {total: 2}))).toBeVisible();
  await captureScreen(page, 'activity/organiser');

  await page.getByText(/Camille, /).click();
  await expect(page.getByText(t('requests.participants.privacy'))).toBeVisible();
  await captureScreen(page, 'activity/participants');

  await pressButton(page, t('requests.member.options', {alias: 'Nora'}));
  await expect(page.getByText(t('requests.remove.action'))).toBeVisible();
  await captureScreen(page, 'activity/member-menu');

  await page.getByText(t('requests.remove.action')).click();
  await expect(page.getByText(t('requests.remove.message'))).toBeInViewport();
  await captureScreen(page, 'activity/remove-confirmation');
});

test('activity: training', async ({openApp, t}) => {
  const page = await openApp({member: nora, path: `activities/${ACTIVITY_IDS.intervals}`});
  await expect(page.getByText(t('activity.actions.request'))).toBeVisible();
  await page.getByText(t('activity.training.coolDown')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'activity/training');
});

test('activity: longest content', async ({openApp, t}) => {
  const page = await openApp({member: camille, path: `activities/${ACTIVITY_IDS.longest}`});
  await expect(page.getByText(t('activity.meeting.go'), {exact: true})).toBeVisible();
  await captureScreen(page, 'activity/longest');

  await page.getByText(t('common.organiser'), {exact: true}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'activity/longest-scrolled');
});

test('activity: accepted while open, below its minimum, with an approximate pin', async ({
  openApp,
  t,
}) => {
  const member = await createMember();
  const dates = {startAt: addHours(new Date(), 5), endAt: addHours(new Date(), 6)};
  const activity = buildActivity({...dates, minParticipants: 4, acceptedCount: 2, isListed: false});
  const path = `activities/${activity.id}`;
  const firestore = getFirestore();
  const participation = firestore.doc(`${path}/participations/${member.uid}`);
  await firestore.doc(path).set(activity);
  await firestore
    .doc(`${path}/private/details`)
    .set(buildActivityDetails({meetLabel: '12 rue des Lilas', meetPrecision: 'commune'}));
  await participation.set(
    buildParticipation({...dates, activityId: activity.id, userId: member.uid}),
  );
  const page = await openApp({member, path});
  await expect(page.getByText(t('activity.notices.pending'))).toBeVisible();

  await participation.update({status: 'accepted'});

  await expect(page.getByText(t('activity.request.accepted'))).toBeVisible();
  await expect(page.getByText(t('activity.request.accepted'))).toBeHidden();
  await captureScreen(page, 'activity/minimum-approximate');
});

test('requests: waiting', async ({openApp, t}) => {
  const page = await openApp({
    member: camille,
    path: `activities/${ACTIVITY_IDS.sunrise}/requests`,
  });
  await expect(page.getByText(t('requests.waiting'))).toBeVisible();
  await captureScreen(page, 'requests/waiting');
});

for (const [name, member, activityId, textKey] of REQUESTS_STATES) {
  test(`requests: ${name}`, async ({openApp, t}) => {
    const page = await openApp({member, path: `activities/${activityId}/requests`});
    await expect(page.getByText(t(textKey))).toBeVisible();
    await captureScreen(page, `requests/${name}`);
  });
}
