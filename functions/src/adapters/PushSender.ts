import type {PushToken} from '@sillage/domain/notifications/pushToken';

export interface PushMessage {
  title: string;
  body: string;
  /** The in-app path that a tap opens, such as `activities/{id}/chat`. */
  path: string;
}

export interface PushSender {
  registerToken(userId: string, pushToken: PushToken): Promise<void>;
  /** Takes one page of users: at most 500, the size of an FCM batch. */
  sendToUsers(userIds: string[], message: PushMessage): Promise<void>;
}
