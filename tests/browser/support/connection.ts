import type {BrowserContext, Page} from '@playwright/test';

const OFFLINE_KEY = 'test.isOffline';

/** Chromium reports offline on a host with loopback only, although the emulators are reachable. */
export async function overrideOnlineState(context: BrowserContext): Promise<void> {
  await context.addInitScript((key) => {
    Object.defineProperty(navigator, 'onLine', {
      // A method: tsx would wrap an arrow function in a helper that the page lacks.
      get() {
        return sessionStorage.getItem(key) !== 'true';
      },
    });
  }, OFFLINE_KEY);
}

/** Cuts or restores the page's network, and tells the app. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await page.context().setOffline(isOffline);
  await page.evaluate(
    ({key, value}) => {
      sessionStorage.setItem(key, String(value));
      window.dispatchEvent(new Event(value ? 'offline' : 'online'));
    },
    {key: OFFLINE_KEY, value: isOffline},
  );
}
