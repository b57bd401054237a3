import * as Notifications from 'expo-notifications';
import {createNativePushReceiver} from './createNativePushReceiver';

jest.mock('react-native', () => ({Platform: {OS: 'ios'}}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  addPushTokenListener: jest.fn(),
}));

const CHAT_PATH = 'activities/run/chat';

function emitToken(data: string): void {
  jest.mocked(Notifications.addPushTokenListener).mock.lastCall?.[0]({type: 'ios', data});
}

function receivePush(path: string): Promise<Notifications.NotificationBehavior> | undefined {
  const handler = jest.mocked(Notifications.setNotificationHandler).mock.lastCall?.[0];
  const request = {content: {data: {path}}};
  return handler?.handleNotification({request} as unknown as Notifications.Notification);
}

test('does not report the events that repeat the current token', () => {
  const listener = jest.fn();
  createNativePushReceiver().watchToken(listener);

  emitToken('first');
  emitToken('first');

  expect(listener).not.toHaveBeenCalled();
});

test('reports a changed token', () => {
  const listener = jest.fn();
  createNativePushReceiver().watchToken(listener);

  emitToken('first');
  emitToken('second');

  expect(listener.mock.calls).toEqual([[{platform: 'ios', token: 'second'}]]);
});

test.each([
  {path: CHAT_PATH, shouldShowBanner: false},
  {path: 'groups/club/chat', shouldShowBanner: true},
])('sets shouldShowBanner to $shouldShowBanner for $path', async ({path, shouldShowBanner}) => {
  createNativePushReceiver().suppressPushes(CHAT_PATH);

  await expect(receivePush(path)).resolves.toMatchObject({shouldShowBanner});
});

test('shows a push again once its suppression ends', async () => {
  const endSuppression = createNativePushReceiver().suppressPushes(CHAT_PATH);

  endSuppression();

  await expect(receivePush(CHAT_PATH)).resolves.toMatchObject({shouldShowBanner: true});
});
