import type {PushMessage, PushSender} from '@functions/adapters/PushSender';
import {storePushToken} from '@functions/notifications/storePushToken';

export interface SentPush extends PushMessage {
  userId: string;
}

export class FakePushSender implements PushSender {
  readonly sentPushes: SentPush[] = [];
  readonly registerToken = storePushToken;

  async sendToUsers(userIds: string[], message: PushMessage): Promise<void> {
    this.sentPushes.push(...userIds.map((userId) => ({userId, ...message})));
  }
}
