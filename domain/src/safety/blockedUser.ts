import {z} from 'zod';

import {storedDateSchema} from '../validation/storedDate';

/** `users/{uid}/blockedUsers/{blockedUid}` */
export const blockedUserSchema = z.object({
  /** The blocked member's uid; stored too, so that account deletion can find the document. */
  blockedUserId: z.string(),
  alias: z.string(),
  createdAt: storedDateSchema,
});
export type BlockedUser = z.infer<typeof blockedUserSchema>;
