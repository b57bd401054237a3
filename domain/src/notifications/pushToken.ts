import {z} from 'zod';

export const pushTokenSchema = z.strictObject({
  platform: z.enum(['ios', 'android']),
  token: z.string().regex(/^[\w:.-]{1,4096}$/),
});
export type PushToken = z.infer<typeof pushTokenSchema>;
