import {getSignInCode} from '@dev/backend/backendClient';
import {expect, type Page} from '@playwright/test';
import {expectAccessible} from './support/captureScreen';
import {test} from './support/fixtures';
import {chooseAddress, pressButton, sendMessage} from './support/interactions';
import {createUniqueEmail} from './support/members';

const TITLE = 'Up the Ubaye valley';
const MEETING_LABEL = 'By the water fountain';

/** Far from the demo activities, so that Discover starts empty. */
const COMMUNE = 'Barcelonnette';

async function signUp(page: Page, alias: string): Promise<void> {
  const email = createUniqueEmail();
  await pressButton(page, 'Sign in with e-mail');
  await page.getByRole('textbox', {name: 'E-mail address'}).fill(email);
  await pressButton(page, 'Send me a code');
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await page.getByRole('textbox', {name: 'Sign-in code'}).fill(await getSignInCode(email));

  await page.getByRole('textbox', {name: 'Alias'}).fill(alias);
  await page.getByRole('radio', {name: 'Intermediate'}).click();
  await chooseAddress(page, /^Home area/, COMMUNE, new RegExp(COMMUNE));
  await pressButton(page, 'Save');
}

test('two new members go from sign-in to their first chat', async ({openApp}) => {
  const organiserPage = await openApp();

  await test.step('the organiser signs up and finds nothing nearby', async () => {
    await signUp(organiserPage, 'Océane');
    await expect(organiserPage.getByText('No activity here yet — propose one')).toBeVisible();
  });

  await test.step('the organiser proposes a trail run', async () => {
    await pressButton(organiserPage, 'Propose an activity');
    await organiserPage.getByRole('radio', {name: 'Trail', exact: true}).click();
    await organiserPage.getByRole('textbox', {name: 'Title', exact: true}).fill(TITLE);
    await chooseAddress(organiserPage, /Choose a meeting point/, COMMUNE, new RegExp(COMMUNE));
    await organiserPage.getByRole('textbox', {name: 'Where exactly?'}).fill(MEETING_LABEL);
    await organiserPage.getByRole('textbox', {name: 'Distance'}).fill('10,5 km');
    await pressButton(organiserPage, /^Duration/);
    await pressButton(organiserPage, 'Done');
    await pressButton(organiserPage, 'Publish');
    await expect(organiserPage.getByText('Your activity', {exact: true})).toBeVisible();
  });

  const memberPage = await openApp();

  await test.step('a member finds it, without its organiser or exact point', async () => {
    await signUp(memberPage, 'Sacha');
    await pressButton(memberPage, new RegExp(TITLE));
    await expect(memberPage.getByRole('button', {name: 'Ask to join'})).toBeVisible();
    await expect(memberPage.getByText(new RegExp(`Océane|${MEETING_LABEL}`))).toHaveCount(0);
    await expectAccessible(memberPage);
  });

  await test.step('the member asks, and the organiser accepts', async () => {
    await pressButton(memberPage, 'Ask to join');
    await memberPage.getByRole('textbox', {name: 'Note (optional)'}).fill('New in town');
    await pressButton(memberPage, 'Send request');
    await pressButton(organiserPage, 'Requests (1)');
    await expect(organiserPage.getByText('New in town')).toBeVisible();
    await pressButton(organiserPage, 'Accept Sacha');
    await expect(memberPage.getByText(MEETING_LABEL)).toBeVisible();
    await pressButton(organiserPage, 'Back');
  });

  await test.step('they chat', async () => {
    await pressButton(memberPage, 'Chat');
    await sendMessage(memberPage, 'Shall I bring a head torch?');
    await pressButton(organiserPage, 'Chat, unread messages');
    await expect(organiserPage.getByText('Shall I bring a head torch?')).toBeVisible();
    await sendMessage(organiserPage, 'Yes, and gloves.');
    await expect(memberPage.getByText('Yes, and gloves.')).toBeVisible();
  });
});
