import type {FakeBilling} from '@dev/fakes/FakeBilling';
import {ACTIVITY_IDS} from '@dev/seed/showcaseIds';
import {TEST_LOGINS} from '@dev/seed/testLogins';
import {expect, type Page} from '@playwright/test';
import {PREMIUM_PRODUCT_ID} from '@sillage/domain/premium/subscription';
import {SPORT_IDS} from '@sillage/domain/sports/sports';
import {addDays, subDays} from 'date-fns';
import {getFirestore} from 'firebase-admin/firestore';

import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {createAccount, createMember, createUniqueEmail} from '../support/members';

const LONGEST_ALIAS = 'Marie-Hélène de Montmorency WW';

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', {name}).last().click();
}

async function captureText(page: Page, text: string, name: string): Promise<void> {
  const locator = page.getByText(text).filter({visible: true}).last();
  await expect(locator).toBeVisible();
  await locator.scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

async function configureBilling(page: Page, settings: Partial<FakeBilling>): Promise<void> {
  await page.evaluate(
    `Object.assign(sillageDependencies.billing, ${JSON.stringify(settings)}) && 0`,
  );
}

test('welcome and sign-in', async ({openApp, t, consoleMonitor}) => {
  consoleMonitor.allowMessages(/Failed to load resource.*SignInCode/);
  const page = await openApp();
  await captureText(page, t('auth.welcome.signIn'), 'auth/welcome');

  await pressButton(page, t('auth.welcome.signIn'));
  await captureText(page, t('auth.email.title'), 'auth/email');

  await page.getByLabel(t('auth.email.label')).fill(createUniqueEmail());
  await page.route('**/requestSignInCode', (route) => route.abort());
  await pressButton(page, t('auth.email.send'));
  await captureText(page, t('errors.unreachable'), 'auth/email-unreachable');

  await page.unrouteAll();
  await pressButton(page, t('common.retry'));
  await page.getByLabel(t('auth.code.label')).fill('482');
  await captureText(page, t('auth.code.title'), 'auth/code');

  await page.getByLabel(t('auth.code.label')).fill('482 913');
  await captureText(page, t('errors.code_rejected'), 'auth/code-refused');

  await page.route('**/verifySignInCode', () => {});
  await page.getByLabel(t('auth.code.label')).fill('482914');
  await captureText(page, t('auth.slow'), 'auth/code-slow');
});

test('profile setup', async ({openApp, t}) => {
  const page = await openApp({member: await createAccount()});
  await captureText(page, t('profile.setup.title'), 'profile/setup');

  await pressButton(page, t('common.save'));
  await captureText(page, t('profile.form.levelRequired'), 'profile/setup-invalid');

  await pressButton(page, t('profile.form.otherSport.title'));
  await captureText(page, t('profile.form.otherSport.label'), 'profile/other-sport');
});

test('profile and its editor', async ({openApp, t}) => {
  const page = await openApp({member: TEST_LOGINS.camille, path: 'profile'});
  await captureText(page, t('premium.name'), 'profile/tab');

  await pressButton(page, t('profile.edit'));
  await captureText(page, t('profile.form.aliasHint'), 'profile/edit');
  await captureText(page, t('profile.form.contactEmailHint'), 'profile/edit-contact');
});

test('profile with the longest content', async ({openApp}) => {
  const member = await createMember({
    alias: LONGEST_ALIAS,
    sports: [...SPORT_IDS, 'Raquettes et ski de randonnée'],
    homeLabel: 'Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson',
  });
  const page = await openApp({member, path: 'profile'});
  await captureText(page, LONGEST_ALIAS, 'profile/tab-long');
});

test('settings', async ({openApp, t}) => {
  const member = await createMember({mutedCategories: ['groups']});
  const page = await openApp({member, path: 'profile'});
  await pressButton(page, t('settings.title'));
  await page.evaluate(`sillageDependencies.push.permission = 'denied'`);
  await captureText(page, t('premium.manage'), 'settings/top');
  await captureText(page, t('settings.deletion.title'), 'settings/bottom');

  const pages = [
    [
      t('settings.notifications.title'),
      t('settings.notifications.categoriesTitle'),
      'settings/notifications',
    ],
    [t('settings.blocked.title'), t('settings.blocked.emptyTitle'), 'settings/blocked-empty'],
    [t('settings.deletion.title'), t('settings.deletion.heading'), 'settings/delete'],
    [t('legal.titles.DataStatement'), t('legal.data.heading'), 'legal/data-statement'],
    [t('legal.titles.Terms'), t('legal.terms.heading'), 'legal/terms'],
    [t('legal.titles.Credits'), t('legal.credits.introduction'), 'legal/credits'],
  ] as const;
  for (const [label, text, name] of pages) {
    await pressButton(page, label);
    await captureText(page, text, name);
    await pressButton(page, t('common.back'));
  }

  for (const [blockedUserId, alias] of Object.entries({hugo: 'Hugo', marie: LONGEST_ALIAS})) {
    await getFirestore()
      .doc(`users/${member.uid}/blockedUsers/${blockedUserId}`)
      .set({blockedUserId, alias, createdAt: new Date()});
  }
  await pressButton(page, t('settings.blocked.title'));
  await captureText(page, LONGEST_ALIAS, 'settings/blocked');
});

test('report sheet', async ({openApp, t}) => {
  const page = await openApp({
    member: TEST_LOGINS.malik,
    path: `activities/${ACTIVITY_IDS.intervals}`,
  });
  await pressButton(page, t('common.moreOptions'));
  await pressButton(page, t('safety.report.titles.activity'));
  await pressButton(page, t('safety.report.send'));
  await captureText(page, t('safety.report.reasonRequired'), 'safety/report');
});

test('premium purchase', async ({openApp, t}) => {
  const page = await openApp({member: await createMember(), path: 'profile'});
  await expect(page.getByText(t('premium.name'))).toBeVisible();
  await configureBilling(page, {isReachable: false});
  await pressButton(page, t('premium.name'));
  await pressButton(page, t('premium.offer.subscribe'));
  await captureText(page, t('errors.store_unavailable'), 'premium/store-unreachable');

  await configureBilling(page, {isReachable: true});
  await pressButton(page, t('common.close'));
  await pressButton(page, t('premium.name'));
  await captureText(page, t('premium.offer.perMonth'), 'premium/offer');

  for (const status of ['cancelled', 'pending'] as const) {
    await configureBilling(page, {nextPurchaseStatus: status});
    await pressButton(page, t('premium.offer.subscribe'));
    await captureText(page, t(`premium.outcomes.${status}`), `premium/${status}`);
  }

  await configureBilling(page, {nextPurchaseStatus: 'purchased'});
  await pressButton(page, t('premium.offer.subscribe'));
  await captureText(page, t('premium.membership.title'), 'premium/active');
});

test('premium in grace, then expired', async ({openApp, t}) => {
  const expiresAt = addDays(new Date(), 5);
  const member = await createMember({premiumUntil: expiresAt});
  await getFirestore().doc(`subscriptions/${member.uid}`).set({
    userId: member.uid,
    productId: PREMIUM_PRODUCT_ID,
    store: 'apple',
    state: 'grace',
    expiresAt,
  });
  const page = await openApp({member, path: 'profile'});
  await pressButton(page, t('profile.premium.grace'));
  await captureText(page, t('premium.manage'), 'premium/grace');

  await getFirestore()
    .doc(`users/${member.uid}`)
    .update({premiumUntil: subDays(new Date(), 3)});
  await captureText(page, t('premium.offer.perMonth'), 'premium/expired');
});
