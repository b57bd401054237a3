import {ACTIVITY_IDS, GROUP_IDS} from '@dev/seed/showcaseIds';
import {TEST_LOGINS} from '@dev/seed/testLogins';
import {expect} from '@playwright/test';
import {subDays} from 'date-fns';
import {range} from 'es-toolkit';

import {captureScreen} from '../support/captureScreen';
import {setOffline} from '../support/connection';
import {test} from '../support/fixtures';
import {storeJoinedActivity} from '../support/storeJoinedActivity';
import {storeMessages} from '../support/storeMessages';

test('activity chat', async ({openApp, t}) => {
  const path = `activities/${ACTIVITY_IDS.sunrise}/chat`;
  const page = await openApp({member: TEST_LOGINS.nora, path});
  await expect(page.getByText('Parfait, j’en demande')).toBeInViewport();
  await captureScreen(page, 'chat/conversation');

  await page.getByText('J’ai deux places').click({delay: 800});
  await expect(page.getByRole('dialog', {name: t('chat.menu.title')})).toBeVisible();
  await captureScreen(page, 'chat/message-menu');
});

test('group chat', async ({openApp}) => {
  const page = await openApp({member: TEST_LOGINS.nora, path: `groups/${GROUP_IDS.hikers}/chat`});
  await expect(page.getByText('Il me reste trois places')).toBeInViewport();
  await captureScreen(page, 'chat/group');
});

test('locked chat', async ({openApp, t}) => {
  const path = `activities/${ACTIVITY_IDS.marathon}/chat`;
  const page = await openApp({member: TEST_LOGINS.nora, path});
  await expect(page.getByText(t('chat.locked.title'))).toBeVisible();
  await captureScreen(page, 'chat/locked');
});

test('empty, failed and offline chat', async ({openApp, t, consoleMonitor}) => {
  consoleMonitor.allowMessages(/ERR_|RPC|WebChannel|Could not reach/);
  const {member, activity} = await storeJoinedActivity();
  const page = await openApp({member, path: `activities/${activity.id}/chat`});
  const input = page.getByRole('textbox', {name: t('chat.composer.label')});
  await expect(page.getByText(t('chat.empty.title'))).toBeVisible();
  await captureScreen(page, 'chat/empty');

  await page.route(/documents:commit/, (route) => route.abort());
  await input.fill('Je pars de la gare, à tout de suite !');
  await page.getByRole('button', {name: t('chat.composer.send')}).click();
  await expect(page.getByText(t('chat.failed.hint'))).toBeVisible();
  await captureScreen(page, 'chat/failed');

  await setOffline(page, true);
  await input.fill('Plus de réseau dans la montée, je vous attends au col près de la croix.');
  await page.getByRole('button', {name: t('chat.composer.send')}).click();
  await expect(page.getByText(t('errors.offline'))).toBeVisible();
  await captureScreen(page, 'chat/offline');
});

test('read-only chat with deleted, erased, long and linked messages', async ({openApp, t}) => {
  const endAt = subDays(new Date(), 8);
  const {member, activity, reference} = await storeJoinedActivity({startAt: endAt, endAt});
  await storeMessages(reference, [
    [null, 'Merci pour la sortie !'],
    ['Inès', null],
    ['Marie-Charlotte de la Tournett', `https://example.org/photos/${'semnoz'.repeat(12)}`],
    ['Camille', `On remet ça ?\nsillage://activities/${ACTIVITY_IDS.intervals}`],
  ]);
  const page = await openApp({member, path: `activities/${activity.id}/chat`});
  await expect(page.getByText('On remet ça')).toBeVisible();
  await expect(page.getByText(t('chat.link.title'))).toBeHidden();
  await captureScreen(page, 'chat/read-only');
});

test('long chat, paged back to its first message', async ({openApp}) => {
  const {member, activity, reference} = await storeJoinedActivity();
  await storeMessages(
    reference,
    range(70).map((index) => [index % 3 === 0 ? 'Inès' : 'Camille', `Kilomètre ${index}`]),
  );
  const page = await openApp({member, path: `activities/${activity.id}/chat`});
  await expect(page.getByText('Kilomètre 69')).toBeInViewport();

  await storeMessages(reference, [['Inès', 'Arrivée !']]);
  await expect(page.getByText('Arrivée !')).toBeInViewport();

  await page.mouse.move(160, 300);
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(page.getByText('Kilomètre 0')).toBeInViewport({timeout: 300});
  }).toPass({intervals: [0]});
  await captureScreen(page, 'chat/first-message');
});
