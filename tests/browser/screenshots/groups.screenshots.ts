import {GROUP_IDS} from '@dev/seed/showcaseIds';
import {TEST_LOGINS} from '@dev/seed/testLogins';
import {expect} from '@playwright/test';
import {captureScreen} from '../support/captureScreen';
import {setOffline} from '../support/connection';
import {test} from '../support/fixtures';
import {createMember} from '../support/members';

const HIKERS_PATH = `groups/${GROUP_IDS.hikers}`;

test('groups tab', async ({openApp, t, consoleMonitor}) => {
  consoleMonitor.allowMessages(/ERR_INTERNET_DISCONNECTED|@firebase\/firestore/);
  const page = await openApp({member: TEST_LOGINS.nora, path: 'groups'});
  await expect(page.getByText(t('groups.list.pending'))).toBeVisible();
  await expect(page.getByText('Cyclos des Aravis')).toBeAttached();
  await captureScreen(page, 'groups/tab');

  await page.getByRole('searchbox').fill('st etienne');
  await expect(page.getByText('Vélo-club du Pilat')).toBeVisible();
  await captureScreen(page, 'groups/search');

  await page.getByRole('searchbox').fill('kayak');
  await expect(page.getByText(t('groups.list.noMatch.title'))).toBeVisible();
  await captureScreen(page, 'groups/search-empty');

  await setOffline(page, true);
  await page.getByRole('searchbox').fill('lyon');
  await expect(page.getByText(t('common.states.offline'), {exact: true})).toBeVisible();
  await captureScreen(page, 'groups/search-offline');
});

test('group opened offline', async ({openApp, consoleMonitor}) => {
  consoleMonitor.allowMessages(/ERR_INTERNET_DISCONNECTED|@firebase\/firestore/);
  const page = await openApp({member: TEST_LOGINS.nora, path: 'groups'});
  await expect(page.getByText('Cyclos des Aravis')).toBeAttached();
  await setOffline(page, true);

  await page.getByText('Cyclos des Aravis').click();
  await expect(page.getByRole('heading', {name: 'Cyclos des Aravis'})).toBeVisible();
  await captureScreen(page, 'groups/page-offline');
});

test('first group', async ({openApp, t}) => {
  const member = await createMember({homeLabel: 'Brest', homeLat: 48.39, homeLon: -4.49});
  const page = await openApp({member, path: 'groups'});
  await expect(page.getByText(t('groups.list.noneNearby.title'))).toBeVisible();
  await captureScreen(page, 'groups/tab-empty');

  await page
    .getByRole('button', {name: t('groups.createGroup')})
    .first()
    .click();
  await expect(page.getByText(t('groups.form.premiumNotice'))).toBeVisible();
  await captureScreen(page, 'groups/create');

  await page.getByRole('button', {name: t('groups.form.create')}).click();
  await expect(page.getByText(t('validation.required')).first()).toBeVisible();
  await captureScreen(page, 'groups/create-errors');
});

test('group administration', async ({openApp, t}) => {
  const page = await openApp({member: TEST_LOGINS.camille, path: 'groups'});
  await expect(page.getByText(t('groups.list.requests', {count: 3}))).toBeVisible();
  await captureScreen(page, 'groups/tab-admin');

  await page
    .getByRole('button', {name: /^Randonneurs du Lac/})
    .first()
    .click();
  await expect(page.getByText(t('common.membersOnly')).first()).toBeAttached();
  await captureScreen(page, 'groups/page-admin');

  await page.getByRole('button', {name: t('groups.page.requests', {count: 3})}).click();
  await expect(page.getByText(t('groups.requests.hint'))).toBeVisible();
  await captureScreen(page, 'groups/requests');

  await page.getByRole('button', {name: t('common.back')}).click();
  await page.getByRole('radio', {name: t('groups.page.segments.members')}).click();
  const memberMenuButton = page.getByRole('button', {
    name: t('groups.members.options', {alias: 'Nora'}),
  });
  await memberMenuButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'groups/members');

  await memberMenuButton.click();
  await expect(page.getByText(t('groups.transfer.action'))).toBeVisible();
  await captureScreen(page, 'groups/member-menu');
});

test('group editing', async ({openApp, t}) => {
  const page = await openApp({member: TEST_LOGINS.camille, path: HIKERS_PATH});
  await expect(page.getByRole('button', {name: t('groups.page.postOuting')})).toBeVisible();
  await page.getByRole('button', {name: t('common.moreOptions')}).click();
  await expect(page.getByText(t('groups.deletion.action'))).toBeVisible();
  await captureScreen(page, 'groups/menu');

  await page.getByRole('button', {name: t('groups.form.editTitle')}).click();
  await expect(page.getByRole('button', {name: t('common.save')})).toBeVisible();
  await captureScreen(page, 'groups/edit');
});

test('group seen by a non-member', async ({openApp, t}) => {
  const page = await openApp({member: TEST_LOGINS.malik, path: HIKERS_PATH});
  await expect(page.getByText(t('common.units.minPerKm')).first()).toBeAttached();
  await captureScreen(page, 'groups/page-visitor');

  await page.getByRole('radio', {name: t('groups.page.segments.chat')}).click();
  await page.getByText(t('groups.page.lockedChat.message')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'groups/chat-locked');
});

const GROUP_STATES = [
  ['page-pending', TEST_LOGINS.nora, `groups/${GROUP_IDS.trailClub}`, 'groups.page.pending'],
  ['page-longest', TEST_LOGINS.camille, `groups/${GROUP_IDS.longest}`, 'groups.page.postOuting'],
  ['not-found', TEST_LOGINS.nora, 'groups/missing', 'groups.notFound.title'],
  ['requests-locked', TEST_LOGINS.nora, `${HIKERS_PATH}/requests`, 'groups.adminOnly.title'],
] as const;

for (const [name, member, path, expectedKey] of GROUP_STATES) {
  test(`group state: ${name}`, async ({openApp, t}) => {
    const page = await openApp({member, path});
    await expect(page.getByText(t(expectedKey))).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await captureScreen(page, `groups/${name}`);
  });
}
