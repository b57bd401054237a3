import {TEST_LOGINS} from '@dev/seed/testLogins';
import {expect} from '@playwright/test';
import {getFirestore} from 'firebase-admin/firestore';
import {captureScreen} from '../support/captureScreen';
import {setOffline} from '../support/connection';
import {test} from '../support/fixtures';
import {createMember} from '../support/members';
import {storeJoinedActivity} from '../support/storeJoinedActivity';

test('my activities', async ({openApp, t, consoleMonitor}) => {
  const page = await openApp({member: TEST_LOGINS.camille, path: 'my-activities'});
  await expect(
    page.getByText(t('myActivities.requests', {count: 2}), {exact: true}).first(),
  ).toBeVisible();
  await captureScreen(page, 'myActivities/organised');

  await page
    .getByText(t('myActivities.periods.past'), {exact: true})
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'myActivities/past');

  await page.getByText(t('myActivities.sections.joined')).click();
  await expect(page.getByText(t('myActivities.periods.upcoming'))).toBeVisible();
  await captureScreen(page, 'myActivities/joined');

  await page.getByText(t('myActivities.sections.pending')).click();
  await expect(page.getByText(t('myActivities.periods.upcoming'))).toBeVisible();
  consoleMonitor.allowMessages(/ERR_INTERNET_DISCONNECTED|@firebase\/firestore/);
  await setOffline(page, true);
  await expect(page.getByRole('status').first()).toBeVisible();
  await captureScreen(page, 'myActivities/pending-offline');
});

test('my activities, with a failed read of the past ones', async ({openApp, t}) => {
  const {member} = await storeJoinedActivity();
  // A past participation that fails its schema.
  await getFirestore()
    .doc(`activities/${member.uid}/participations/${member.uid}`)
    .set({
      activityId: member.uid,
      userId: member.uid,
      role: 'participant',
      status: 'accepted',
      endAt: new Date(0),
    });
  const page = await openApp({member, path: 'my-activities'});

  await page.getByText(t('myActivities.sections.joined')).click();
  await expect(page.getByRole('button', {name: t('common.retry')})).toBeVisible();
  await captureScreen(page, 'myActivities/past-error');
});

test('my activities and the inbox, empty', async ({openApp, t}) => {
  const page = await openApp({member: await createMember(), path: 'my-activities'});
  await expect(page.getByText(t('myActivities.empty.organised.title'))).toBeVisible();
  await captureScreen(page, 'myActivities/empty');

  await page.getByRole('button', {name: t('notifications.title')}).click();
  await expect(page.getByText(t('notifications.empty.title'))).toBeVisible();
  await captureScreen(page, 'inbox/empty');
});

test('inbox', async ({openApp}) => {
  const page = await openApp({member: TEST_LOGINS.nora, path: 'inbox'});
  await expect(page.getByRole('button', {name: /Semnoz/}).first()).toBeVisible();
  await captureScreen(page, 'inbox/entries');
});
