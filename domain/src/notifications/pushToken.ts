import {z} from 'zod';

export const pushTokenSchema = z.strictObject({
  platform: z.enum(['ios', 'android']),
  // The server queries by token, and Firestore indexes only the first 1,500 bytes of a value.
  token: z.string().regex(/^[\w:.-]{1,1024}$/),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

export function formatPushId({platform, token}: PushToken): string {
  return `${platform}:${token}`;
}

/** Splits at the first colon: an FCM token contains colons of its own. */
export function parsePushId(pushId: string): PushToken {
  const [platform, ...tokenParts] = pushId.split(':');
  return pushTokenSchema.parse({platform, token: tokenParts.join(':')});
}
