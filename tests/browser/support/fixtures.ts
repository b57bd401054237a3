import {test as base, type BrowserContext, expect, type Page} from '@playwright/test';
import type {Point} from '@sillage/domain/geo/point';
import type {TFunction} from 'i18next';

import {createI18n} from '@/i18n/createI18n';

import {overrideOnlineState} from './connection';
import {ConsoleMonitor} from './ConsoleMonitor';
import {createSessionState} from './createSessionState';

interface OpenAppOptions {
  /** Signed out when absent. */
  member?: {uid: string};
  /** A deep link's path, such as `activities/sunrise/chat`. */
  path?: string;
  /** Grants the location permission. */
  location?: Point;
}

interface Fixtures {
  consoleMonitor: ConsoleMonitor;
  /** Each call opens a browser context of its own, like a separate phone. */
  openApp: (options?: OpenAppOptions) => Promise<Page>;
  /** Translates into the project's language, so that one locator serves every variant. */
  t: TFunction;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  consoleMonitor: async ({}, provide) => {
    const monitor = new ConsoleMonitor();
    await provide(monitor);
    expect(monitor.listUnexpectedMessages(), 'console errors and warnings').toEqual([]);
  },

  openApp: async ({browser, consoleMonitor}, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async ({member, path = '', location} = {}) => {
      const context = await browser.newContext({
        storageState: member && (await createSessionState(member.uid)),
        geolocation: location && {latitude: location.lat, longitude: location.lon},
        permissions: location ? ['geolocation'] : [],
      });
      contexts.push(context);
      consoleMonitor.watchContext(context);
      await overrideOnlineState(context);
      const page = await context.newPage();
      await page.goto(`/${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  t: async ({locale}, provide) => {
    await provide(createI18n(locale?.startsWith('fr') ? 'fr' : 'en').t);
  },
});
