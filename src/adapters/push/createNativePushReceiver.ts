import {type PushToken, pushTokenSchema} from '@sillage/domain/notifications/pushToken';
import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';
import {toPermissionStatus} from '../toPermissionStatus';
import type {PushReceiver} from './PushReceiver';

function toPushToken({type, data}: Notifications.DevicePushToken): PushToken {
  return pushTokenSchema.parse({platform: type, token: data});
}

function readPath({request}: Notifications.Notification): string | null {
  const path = request.content.data?.path;
  return typeof path === 'string' ? path : null;
}

export function createNativePushReceiver(): PushReceiver {
  const suppressedPaths = new Set<string>();
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const isShown = !suppressedPaths.has(readPath(notification) ?? '');
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        // Android shows no banner for a silent notification.
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  if (Platform.OS === 'android') {
    // Android 13 shows the permission prompt only once a channel exists. app.config.ts names its id.
    void Notifications.setNotificationChannelAsync('default', {
      name: 'Sillage',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }

  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      toPermissionStatus(await Notifications.requestPermissionsAsync()),
    getToken: async () => toPushToken(await Notifications.getDevicePushTokenAsync()),
    async deleteToken() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
    watchToken(listener) {
      // Each `getToken` also emits this event. At sign-out, that would register the device again.
      let previousToken: string | null = null;
      const subscription = Notifications.addPushTokenListener((deviceToken) => {
        const pushToken = toPushToken(deviceToken);
        if (previousToken !== null && pushToken.token !== previousToken) {
          listener(pushToken);
        }
        previousToken = pushToken.token;
      });
      return () => subscription.remove();
    },
    suppressPushes(path) {
      suppressedPaths.add(path);
      return () => suppressedPaths.delete(path);
    },
    watchTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const path = response && readPath(response.notification);
        if (path !== null) {
          Notifications.clearLastNotificationResponse();
          listener(path);
        }
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
