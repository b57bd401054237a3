import {execFileSync} from 'node:child_process';
import type {ExpoConfig} from 'expo/config';

/** The configuration after every plugin has run. */
const config: ExpoConfig = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type=introspect', '--json'], {
    encoding: 'utf8',
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
  }),
);

/** expo-dev-client removes its local network description from a release build. */
const RELEASE_USAGE_KEY = /^NS(?!LocalNetwork)\w+UsageDescription$/;

test('declares NSMotionUsageDescription, which App Store Connect requires with expo-location', () => {
  expect(config.ios.infoPlist).toHaveProperty('NSMotionUsageDescription');
});

test.each(['en', 'fr'])('translates every iOS usage description into %s', (locale) => {
  const expectedKeys = Object.keys(config.ios.infoPlist).filter((key) =>
    RELEASE_USAGE_KEY.test(key),
  );

  expect(Object.keys(config.locales[locale].ios).sort()).toEqual(expectedKeys.sort());
});
