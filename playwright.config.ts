import {PREVIEW_URL} from '@dev/backend/endpoints';
import {getChromiumPath} from '@dev/commands/prerequisites';
import {defineConfig} from '@playwright/test';

const SCREENSHOT_VARIANTS = [
  {name: 'light-en', colorScheme: 'light', locale: 'en-GB'},
  {name: 'light-fr', colorScheme: 'light', locale: 'fr-FR'},
  {name: 'dark-en', colorScheme: 'dark', locale: 'en-GB'},
  {name: 'dark-fr', colorScheme: 'dark', locale: 'fr-FR'},
] as const;

const screenshotOptions = {
  testDir: 'tests/browser/screenshots',
  testMatch: '*.screenshots.ts',
};

export default defineConfig({
  retries: 0,
  // The Functions emulator runs one call at a time.
  workers: 1,
  timeout: 180_000,
  expect: {timeout: 20_000},
  forbidOnly: Boolean(process.env.CI),
  outputDir: 'test-results/browser',
  reporter: [['list'], ['json', {outputFile: 'test-results/playwright.json'}]],
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: getChromiumPath()},
  },
  projects: [
    {name: 'journeys', testDir: 'tests/browser', testMatch: '*.spec.ts'},
    ...SCREENSHOT_VARIANTS.map(({name, ...use}) => ({name, ...screenshotOptions, use})),
    {
      name: 'small-fr',
      ...screenshotOptions,
      use: {locale: 'fr-FR', viewport: {width: 320, height: 568}},
    },
  ],
});
