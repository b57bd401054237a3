import {expect} from '@playwright/test';

import {test} from './support/fixtures';
import {createMember} from './support/members';

test('keeps the member signed in after a restart', async ({openApp}) => {
  const page = await openApp({member: await createMember()});
  await expect(page.getByRole('tab', {name: 'Discover'})).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', {name: 'Discover'})).toBeVisible();
});
