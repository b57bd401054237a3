import {expect, type Page} from '@playwright/test';

/** A sheet comes after the screen in the document, so its button is the last match. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', {name, exact: true}).last().click();
}

/** Opens the address field, then picks the first result whose name matches `resultName`. */
export async function chooseAddress(
  page: Page,
  fieldName: RegExp,
  query: string,
  resultName = /Annecy/,
): Promise<void> {
  await pressButton(page, fieldName);
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('searchbox').fill(query);
  await sheet.getByRole('button', {name: resultName}).first().click();
  await expect(sheet).toHaveCount(0);
}

export async function sendMessage(page: Page, body: string): Promise<void> {
  await page.getByRole('textbox', {name: 'Message'}).fill(body);
  await pressButton(page, 'Send');
}
