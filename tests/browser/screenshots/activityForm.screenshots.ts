import {ACTIVITY_IDS} from '@dev/seed/showcaseIds';
import {TEST_LOGINS} from '@dev/seed/testLogins';
import {expect, type Locator, type Page} from '@playwright/test';
import {LIMITS} from '@sillage/domain/limits';
import type {TFunction} from 'i18next';
import {captureScreen} from '../support/captureScreen';
import {setOffline} from '../support/connection';
import {test} from '../support/fixtures';

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name}).last();
}

async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({block: 'start'}));
}

async function openCreateForm(page: Page, t: TFunction): Promise<void> {
  await getButton(page, t('shell.tabs.create')).click();
  await expect(getButton(page, t('activityForm.create.submit'))).toBeVisible();
}

async function fillRequiredFields(page: Page, t: TFunction): Promise<void> {
  await page.getByLabel(t('activityForm.title.label'), {exact: true}).fill('Sunrise on the Semnoz');
  await getButton(page, t('activityForm.meetingPoint.choose')).click();
  await page.getByRole('searchbox').fill('gare annecy');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /Annecy/})
    .first()
    .click();
  await page.getByLabel(t('activityForm.distance'), {exact: true}).fill('10');
  await getButton(page, t('activityForm.duration')).click();
  await getButton(page, t('common.done')).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('create form', async ({openApp, t}) => {
  const page = await openApp({member: TEST_LOGINS.camille});
  await openCreateForm(page, t);
  await captureScreen(page, 'activityForm/blank');

  await getButton(page, t('activityForm.create.submit')).click();
  await expect(page.getByText(t('validation.required')).first()).toBeVisible();
  await captureScreen(page, 'activityForm/missing-fields');

  await fillRequiredFields(page, t);
  await scrollToTop(page.getByRole('radiogroup', {name: t('activityForm.sport.label')}));
  await captureScreen(page, 'activityForm/filled');

  await page.getByRole('textbox', {name: t('activityForm.participants.minParticipants')}).fill('5');
  await page.getByRole('textbox', {name: t('activityForm.participants.maxParticipants')}).fill('3');
  await page.getByRole('checkbox', {name: t('common.interests.nature')}).click();
  await page.getByRole('textbox', {name: t('activityForm.interests.other')}).fill('Café');
  await getButton(page, t('activityForm.interests.add')).click();
  await getButton(page, t('activityForm.create.submit')).click();
  await expect(page.getByText(t('validation.minimum_above_maximum'))).toBeInViewport();
  await captureScreen(page, 'activityForm/invalid-limits');

  await getButton(page, t('activityForm.group.none')).click();
  await captureScreen(page, 'activityForm/group-sheet');
  await page.getByRole('radio', {name: 'Randonneurs du Lac'}).click();
  await page.getByRole('switch', {name: t('activityForm.repeat.title')}).click();
  await scrollToTop(page.getByText(t('activityForm.repeat.independence')));
  await captureScreen(page, 'activityForm/group-and-repeat');
});

test('create form by type', async ({openApp, t}) => {
  const page = await openApp({member: TEST_LOGINS.malik});
  await openCreateForm(page, t);
  await page.getByRole('radio', {name: t('activityForm.sport.other')}).click();
  await page.getByRole('radio', {name: t('common.activityTypes.race'), exact: true}).click();
  await captureScreen(page, 'activityForm/race-and-other-sport');

  await page.getByRole('radio', {name: t('common.activityTypes.training')}).click();
  const planSwitch = page.getByRole('switch', {name: t('activityForm.plan.title')});
  await planSwitch.click();
  await getButton(page, t('activityForm.plan.addSet')).click();
  await scrollToTop(planSwitch);
  await captureScreen(page, 'activityForm/training-plan');

  await getButton(page, t('activityForm.duration')).click();
  await captureScreen(page, 'activityForm/duration');
  await getButton(page, t('common.done')).click();
  await getButton(page, new RegExp(`^${t('activityForm.start')}, `)).click();
  await captureScreen(page, 'activityForm/start');
});

test('meeting point', async ({openApp, consoleMonitor, t}) => {
  consoleMonitor.allowMessages(/ERR_(FAILED|INTERNET_DISCONNECTED)|@firebase\/firestore/);
  const page = await openApp({member: TEST_LOGINS.nora});
  const searchField = page.getByRole('searchbox');
  await openCreateForm(page, t);
  await getButton(page, t('activityForm.meetingPoint.choose')).click();
  await captureScreen(page, 'addresses/start');

  await searchField.fill('saint martin');
  await expect(page.getByText(t('addresses.approximate')).first()).toBeVisible();
  await captureScreen(page, 'addresses/results');

  await searchField.fill('zzqxw');
  await expect(page.getByText(t('addresses.empty.title'))).toBeVisible();
  await captureScreen(page, 'addresses/no-result');

  await searchField.fill('a'.repeat(LIMITS.addressQueryMaxLength + 1));
  await captureScreen(page, 'addresses/too-long');

  await page.route('**/searchAddresses', (route) => route.abort());
  await searchField.fill('12 rue des Lilas, Annecy');
  await expect(page.getByText(t('errors.unreachable'))).toBeVisible();
  await captureScreen(page, 'addresses/error');

  await page.unroute('**/searchAddresses');
  await getButton(page, t('common.retry')).click();
  await page.getByRole('button', {name: '12 rue des Lilas'}).first().click();
  await captureScreen(page, 'activityForm/approximate');

  await getButton(page, t('activityForm.meetingPoint.approximate')).click();
  await expect(getButton(page, t('addresses.pin.confirm'))).toBeEnabled();
  await captureScreen(page, 'addresses/pin');

  await getButton(page, t('addresses.pin.confirm')).click();
  await getButton(page, `${t('activityForm.meetingPoint.label')}, Annecy`).click();
  await setOffline(page, true);
  await searchField.fill('lyon');
  await expect(page.getByText(t('addresses.offline'))).toBeVisible();
  await captureScreen(page, 'addresses/offline');
});

test('free limit', async ({openApp, consoleMonitor, t}) => {
  consoleMonitor.allowMessages(/Failed to load resource/);
  const page = await openApp({member: TEST_LOGINS.ines});
  await openCreateForm(page, t);
  await fillRequiredFields(page, t);
  await getButton(page, t('activityForm.create.submit')).click();
  await expect(page.getByRole('button', {name: t('activityForm.create.submit')})).toBeHidden();
  await getButton(page, t('common.close')).click();
  const maxCount = LIMITS.freeOpenActivityCount;
  await expect(page.getByText(t('activityForm.create.freeLimit', {maxCount}))).toBeVisible();
  await captureScreen(page, 'activityForm/free-limit');
});

test('edit form', async ({openApp, t}) => {
  const path = `activities/${ACTIVITY_IDS.sunrise}`;
  const page = await openApp({member: TEST_LOGINS.camille, path});
  await getButton(page, t('common.edit')).click();
  await page.getByRole('textbox', {name: t('activityForm.distance')}).fill('21,1');
  await expect(page.getByText(t('activityForm.edit.notice', {count: 3}))).toBeVisible();
  await captureScreen(page, 'activityForm/edit');

  await getButton(page, t('common.close')).click();
  await expect(page.getByText(t('shell.discard.title'))).toBeVisible();
  await captureScreen(page, 'activityForm/discard');
});
