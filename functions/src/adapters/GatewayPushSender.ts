import {parsePushId, type PushToken} from '@sillage/domain/notifications/pushToken';
import {groupBy, trimEnd, uniq} from 'es-toolkit';
import {z} from 'zod';

import {getUsersRef} from '../firestore/references';
import {storePushToken} from '../notifications/storePushToken';
import type {PushMessage, PushSender} from './PushSender';

const DEFAULT_TIMEOUT_MS = 10_000;
const GORUSH_PLATFORMS = {ios: 1, android: 2};

/** With `core.sync`, Gorush answers 200 and lists each token that APNs or FCM rejected. */
const responseSchema = z.object({
  /** The accepted tokens. Gorush drops those of a disabled platform without a log entry. */
  counts: z.number(),
  logs: z.array(z.object({type: z.string(), error: z.string()})).nullable(),
});
type GatewayResponse = z.infer<typeof responseSchema>;

interface GatewayPushSenderOptions {
  /** The gateway's base URL, without `/api/push`. */
  gatewayUrl: string;
  /** The iOS bundle identifier. */
  iosTopic: string;
  timeoutMs?: number;
}

async function readPushTokens(userIds: string[]): Promise<PushToken[]> {
  const snapshots = await Promise.all(userIds.map((userId) => getUsersRef().doc(userId).get()));
  return snapshots.flatMap((snapshot) => {
    const pushId = snapshot.data()?.pushId;
    return pushId ? [parsePushId(pushId)] : [];
  });
}

function assertAllSent({counts, logs}: GatewayResponse, tokenCount: number): void {
  if (counts < tokenCount) {
    throw new Error(
      `The push gateway accepted ${counts} of ${tokenCount} token(s): check ios.enabled and android.enabled`,
    );
  }
  const errors = (logs ?? []).filter(({type}) => type === 'failed-push').map(({error}) => error);
  if (errors.length > 0) {
    throw new Error(`The push failed for ${errors.length} token(s): ${uniq(errors).join()}`);
  }
}

/** Posts native device tokens to a self-hosted Gorush. It never retries, to push at most once. */
export class GatewayPushSender implements PushSender {
  readonly registerToken = storePushToken;
  private readonly pushUrl: string;
  private readonly iosTopic: string;
  private readonly timeoutMs: number;

  constructor({gatewayUrl, iosTopic, timeoutMs = DEFAULT_TIMEOUT_MS}: GatewayPushSenderOptions) {
    this.pushUrl = `${trimEnd(gatewayUrl, '/')}/api/push`;
    this.iosTopic = iosTopic;
    this.timeoutMs = timeoutMs;
  }

  async sendToUsers(userIds: string[], message: PushMessage): Promise<void> {
    const pushTokens = await readPushTokens(userIds);
    if (pushTokens.length > 0) {
      const response = await this.postNotifications(this.buildNotifications(pushTokens, message));
      assertAllSent(response, pushTokens.length);
    }
  }

  private buildNotifications(pushTokens: PushToken[], {title, body, path}: PushMessage): object[] {
    const platformFields = {
      // On iOS, expo-notifications exposes only the payload's `body` key as `content.data`.
      ios: {topic: this.iosTopic, push_type: 'alert', data: {body: {path}}},
      // No `topic`: on Android it would broadcast to the FCM topic of that name.
      android: {data: {path}},
    };
    const tokensByPlatform = groupBy(pushTokens, ({platform}) => platform);
    return (['ios', 'android'] as const)
      .filter((platform) => platform in tokensByPlatform)
      .map((platform) => ({
        platform: GORUSH_PLATFORMS[platform],
        tokens: tokensByPlatform[platform].map(({token}) => token),
        title,
        message: body,
        priority: 'high',
        sound: 'default',
        ...platformFields[platform],
      }));
  }

  private async postNotifications(notifications: object[]): Promise<GatewayResponse> {
    const response = await fetch(this.pushUrl, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({notifications}),
      signal: AbortSignal.timeout(this.timeoutMs),
    });
    if (!response.ok) {
      throw new Error(`The push gateway answered ${response.status}: ${await response.text()}`);
    }
    return responseSchema.parse(await response.json());
  }
}
