import {readConfiguration} from './readConfiguration';

const environment = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.org',
};

test('returns the Firebase options', () => {
  expect(readConfiguration(environment).firebaseOptions).toEqual({
    apiKey: 'key',
    projectId: 'project',
    appId: 'app',
  });
});

test.each(Object.keys(environment))('names %s when it is missing', (name) => {
  expect(() => readConfiguration({...environment, [name]: undefined})).toThrow(
    `${name} is not set`,
  );
});
