import {z} from 'zod';

import {notificationCategorySchema} from '../notifications/notification';
import {levelSchema} from '../sports/level';
import {storedDateSchema} from '../validation/storedDate';
import {DEFAULT_LOCALE, localeSchema} from './locale';

/** `users/{uid}` */
export const userSchema = z.object({
  id: z.string(),
  alias: z.string(),
  sports: z.array(z.string()),
  level: levelSchema,
  homeLat: z.number().nullable().default(null),
  homeLon: z.number().nullable().default(null),
  homeLabel: z.string().nullable().default(null),
  phone: z.string().nullable().default(null),
  contactEmail: z.string().nullable().default(null),
  premiumUntil: storedDateSchema.nullable().default(null),
  /** `<platform>:<native device token>` */
  pushId: z.string().nullable().default(null),
  locale: localeSchema.default(DEFAULT_LOCALE),
  mutedCategories: z.array(notificationCategorySchema).default([]),
  createdAt: storedDateSchema,
});
export type User = z.infer<typeof userSchema>;
