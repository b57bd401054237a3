import {type PushToken, pushTokenSchema} from '@sillage/domain/notifications/pushToken';
import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';
import {toPermissionStatus} from '../toPermissionStatus';
import type {PushReceiver} from './PushReceiver';

function toPushToken({type, data}: Notifications.DevicePushToken): PushToken {
  return pushTokenSchema.parse({platform: type, token: data});
}

export function createNativePushReceiver(): PushReceiver {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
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
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(toPushToken(token)),
      );
      return () => subscription.remove();
    },
    watchTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const path = response?.notification.request.content.data?.path;
        if (typeof path === 'string') {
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
