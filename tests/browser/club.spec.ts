import {expect} from '@playwright/test';
import {addMonths} from 'date-fns';
import {test} from './support/fixtures';
import {chooseAddress, pressButton, sendMessage} from './support/interactions';
import {createMember} from './support/members';

const GROUP_NAME = 'Les Marmottes du Parmelan';
const OUTING_TITLE = 'Sunday on the Parmelan';

test('a club goes from its creation to a shared ride', async ({openApp}) => {
  const admin = await createMember({alias: 'Agathe', premiumUntil: addMonths(new Date(), 1)});
  const adminPage = await openApp({member: admin, path: 'groups'});
  const memberPage = await openApp({
    member: await createMember({alias: 'Bastien'}),
    path: 'groups',
  });

  await test.step('the admin creates the group', async () => {
    await pressButton(adminPage, 'Create a group');
    await adminPage.getByRole('textbox', {name: 'Name', exact: true}).fill(GROUP_NAME);
    await adminPage.getByRole('radio', {name: 'Hiking group'}).click();
    await chooseAddress(adminPage, /^Area/, 'annecy');
    await pressButton(adminPage, 'Create the group');
    await expect(adminPage.getByText('No outing planned')).toBeVisible();
  });

  await test.step('a member finds it, asks, and is accepted', async () => {
    await memberPage.getByRole('searchbox').fill('marmot parmelan');
    await expect(memberPage.getByRole('button', {name: 'Near me'})).toBeHidden();
    await pressButton(memberPage, new RegExp(GROUP_NAME));
    await pressButton(memberPage, 'Ask to join');
    await pressButton(adminPage, '1 person asks to join');
    await pressButton(adminPage, 'Accept Bastien');
    await pressButton(adminPage, 'See the group');
    await expect(memberPage.getByRole('button', {name: 'Post an outing'})).toBeVisible();
  });

  await test.step('they talk in the group’s chat', async () => {
    await memberPage.getByRole('radio', {name: 'Chat'}).click();
    await sendMessage(memberPage, 'Anything planned on Sunday?');
    await adminPage.getByRole('radio', {name: 'Chat, New messages'}).click();
    await expect(adminPage.getByText('Anything planned on Sunday?')).toBeVisible();
    await pressButton(adminPage, 'Back');
    await pressButton(memberPage, 'Back');
  });

  await test.step('the admin posts a members-only outing', async () => {
    await pressButton(adminPage, 'Post an outing');
    await adminPage.getByRole('textbox', {name: 'Title', exact: true}).fill(OUTING_TITLE);
    await chooseAddress(adminPage, /Choose a meeting point/, 'gare annecy');
    await adminPage.getByRole('textbox', {name: 'Distance'}).fill('12');
    await pressButton(adminPage, /^Duration/);
    await pressButton(adminPage, 'Done');
    await pressButton(adminPage, 'Publish');
    await expect(adminPage.getByText('Group outing · members only')).toBeVisible();
  });

  await test.step('the member joins it', async () => {
    await memberPage.reload();
    await pressButton(memberPage, new RegExp(OUTING_TITLE));
    await pressButton(memberPage, 'Ask to join');
    await pressButton(memberPage, 'Send request');
    await pressButton(adminPage, 'Requests (1)');
    await expect(adminPage.getByText('Group member', {exact: true})).toBeVisible();
    await pressButton(adminPage, 'Accept Bastien');
    await expect(memberPage.getByRole('button', {name: 'Carpool'})).toBeVisible();
    await pressButton(adminPage, 'Back');
  });

  await test.step('they share a ride', async () => {
    await pressButton(adminPage, 'Carpool');
    await pressButton(adminPage, 'Offer a ride');
    await chooseAddress(adminPage, /^Leaving from/, 'annecy');
    await pressButton(adminPage, 'Publish my ride');
    await pressButton(memberPage, 'Carpool');
    await pressButton(memberPage, /^Ask for a seat/);
    await pressButton(adminPage, 'Confirm Bastien');
    await expect(memberPage.getByText('Your seat with Agathe is confirmed.')).toBeVisible();
  });
});
