import {expect} from '@playwright/test';
import {range} from 'es-toolkit';

import {test} from './support/fixtures';
import {storeJoinedActivity} from './support/storeJoinedActivity';
import {storeMessages} from './support/storeMessages';

// The browser has no keyboard: a shorter window shrinks the list in the same way.
const VIEWPORT_ABOVE_KEYBOARD = {width: 390, height: 520};

test('keeps the newest message visible when the list shrinks', async ({openApp}) => {
  const {member, activity, reference} = await storeJoinedActivity();
  await storeMessages(
    reference,
    range(20).map((index) => ['Camille', `Kilometre ${index}`]),
  );
  const page = await openApp({member, path: `activities/${activity.id}/chat`});
  const newestMessage = page.getByText('Kilometre 19');
  await expect(newestMessage).toBeInViewport();
  const composer = page.getByRole('textbox', {name: 'Message'});
  await composer.click();
  await composer.pressSequentially('On my way');

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(composer).toBeInViewport();
  await expect(newestMessage).toBeInViewport();
});
