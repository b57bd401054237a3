import {expect} from '@playwright/test';

import {test} from './support/fixtures';
import {createMember} from './support/members';

test('keeps the member signed in after a restart', async ({openApp}) => {
  const page = await openApp({member: await createMember()});
  await expect(page.getByRole('tab', {name: 'Discover'})).toBeVisible();

  // Not a reload: an unloading page can log the failure of the Firestore channel that it is opening.
  await page.close();
  const restartedPage = await page.context().newPage();
  await restartedPage.goto('/');

  await expect(restartedPage.getByRole('tab', {name: 'Discover'})).toBeVisible();
});
