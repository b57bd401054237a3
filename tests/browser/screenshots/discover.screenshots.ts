import {TEST_LOGINS} from '@dev/seed/testLogins';
import {expect, type Locator, type Page} from '@playwright/test';

import {captureScreen} from '../support/captureScreen';
import {setOffline} from '../support/connection';
import {test} from '../support/fixtures';
import {createMember} from '../support/members';

/** The demo data is densest here. */
const LAKESIDE = {lat: 45.9, lon: 6.135};
/** The only activity here is `intervals`, so its pin is not clustered. */
const STADIUM = {lat: 45.9163, lon: 6.1181};
const MENDE = {homeLat: 44.52, homeLon: 3.5, homeLabel: 'Mende'};
const NO_HOME = {homeLat: null, homeLon: null, homeLabel: null};

function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', {name, exact: true}).first();
}

function getFirstCard(page: Page): Locator {
  return page.getByText(/^(min\/km|km\/h)$/).first();
}

async function waitForMap(page: Page): Promise<void> {
  await expect(page.getByRole('status')).toHaveCount(0);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(page.locator('[data-map-idle="true"]')).toBeVisible({timeout: 60_000});
}

test('list and area sheets', async ({openApp, t}) => {
  const page = await openApp({member: TEST_LOGINS.nora, location: LAKESIDE});
  await expect(getFirstCard(page)).toBeVisible();
  await expect(page.getByRole('heading', {name: /Annecy/})).toBeVisible();
  await captureScreen(page, 'discover/list');

  await page.getByRole('heading', {name: /Annecy/}).click();
  await expect(page.getByText(t('discover.origin.device'))).toBeVisible();
  await captureScreen(page, 'discover/origin');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('discover.radius.change', {radius: '10 km'})).click();
  await captureScreen(page, 'discover/radius');
});

test('filters and offline', async ({openApp, t, consoleMonitor}) => {
  const page = await openApp({member: TEST_LOGINS.nora, location: LAKESIDE});
  await getButton(page, t('discover.filters.title')).click();
  const sheet = page.getByRole('dialog', {name: t('discover.filters.title')});
  await sheet.getByRole('checkbox', {name: t('discover.filters.presets.weekend')}).click();
  await sheet.getByRole('checkbox', {name: t('common.sports.extremeTrail')}).click();
  await captureScreen(page, 'discover/filters');
  await sheet.getByRole('checkbox', {name: '45 min'}).click();
  await getButton(page, t('discover.filters.apply')).click();
  await expect(page.getByText(t('discover.noMatch.title'))).toBeVisible();
  await captureScreen(page, 'discover/no-match');

  await getButton(page, t('discover.noMatch.reset')).click();
  await expect(getFirstCard(page)).toBeVisible();
  consoleMonitor.allowMessages(/ERR_INTERNET_DISCONNECTED|WebChannelConnection/);
  await setOffline(page, true);
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(page, 'discover/offline');
});

test('map', async ({openApp, t}) => {
  const page = await openApp({member: TEST_LOGINS.nora, location: STADIUM});
  await expect(getFirstCard(page)).toBeVisible();
  await getButton(page, t('discover.showMap')).click();
  await waitForMap(page);
  await captureScreen(page, 'discover/map');

  await getButton(page, t('discover.radius.change', {radius: '10 km'})).click();
  await page.getByText(t('discover.radius.within', {distance: '5 km'}), {exact: true}).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await waitForMap(page);
  // The controls cover the map's top 116 points.
  const canvas = page.locator('canvas');
  const {width = 0, height = 0} = (await canvas.boundingBox()) ?? {};
  await canvas.click({position: {x: width / 2, y: (height + 116) / 2}});
  await expect(getFirstCard(page)).toBeVisible();
  await captureScreen(page, 'discover/map-pin');

  await page.mouse.move(8, 160);
  await page.mouse.down();
  await page.mouse.move(60, 140, {steps: 5});
  await page.mouse.up();
  await expect(getButton(page, t('discover.map.searchHere'))).toBeVisible();
  await captureScreen(page, 'discover/map-panned');
});

test('all France', async ({openApp, t}) => {
  const page = await openApp({member: await createMember(NO_HOME)});
  await expect(page.getByText(t('discover.france.upcoming'))).toBeVisible();
  await expect(getFirstCard(page)).toBeVisible();
  await captureScreen(page, 'discover/france-list');

  await getButton(page, t('discover.regions.title')).click();
  await captureScreen(page, 'discover/regions');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('discover.showMap')).click();
  await waitForMap(page);
  await captureScreen(page, 'discover/france-map');

  await page.getByRole('button', {name: t('discover.regions.overseas')}).click();
  await page.getByRole('button', {name: 'La Réunion'}).click();
  await waitForMap(page);
  await captureScreen(page, 'discover/region-map');
});

test('empty area', async ({openApp, t}) => {
  const page = await openApp({member: await createMember(MENDE)});
  await expect(page.getByText(t('discover.empty.title'))).toBeVisible();
  await captureScreen(page, 'discover/empty');

  await getButton(page, t('discover.showMap')).click();
  await waitForMap(page);
  await expect(page.getByText(t('discover.empty.title'))).toBeVisible();
  await captureScreen(page, 'discover/map-empty');
});
