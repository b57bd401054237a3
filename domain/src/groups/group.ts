import {z} from 'zod';

import {LIMITS} from '../limits';
import {
  createOptionalSchema,
  createTextSchema,
  idSchema,
  labelSchema,
  latitudeSchema,
  longitudeSchema,
} from '../validation/fieldSchemas';
import {storedDateSchema} from '../validation/storedDate';

export const GROUP_KINDS = ['club', 'association', 'hiking', 'other'] as const;
const groupKindSchema = z.enum(GROUP_KINDS, 'required');

/** `groups/{id}` */
export const groupSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: groupKindSchema,
  areaLabel: z.string(),
  lat: z.number(),
  lon: z.number(),
  description: z.string().nullable(),
  adminId: z.string(),
  memberCount: z.number(),
  areaKeys: z.array(z.string()),
  searchKeys: z.array(z.string()),
  lastMessageAt: storedDateSchema.nullable(),
  createdAt: storedDateSchema,
});
export type Group = z.infer<typeof groupSchema>;

/** `groups/{id}/members/{uid}`. Leaving, refusal and removal delete the document. */
export const groupMemberSchema = z.object({
  groupId: z.string(),
  userId: z.string(),
  role: z.enum(['admin', 'member']),
  status: z.enum(['pending', 'active']),
  alias: z.string(),
  /** The time of the request while pending, then of the acceptance. */
  joinedAt: storedDateSchema,
});
export type GroupMember = z.infer<typeof groupMemberSchema>;

export const groupInputSchema = z.strictObject({
  groupId: idSchema,
  name: createTextSchema(LIMITS.groupNameMaxLength, 'group_name_length').min(
    LIMITS.groupNameMinLength,
    'group_name_length',
  ),
  kind: groupKindSchema,
  areaLabel: labelSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  description: createOptionalSchema(createTextSchema(LIMITS.notesMaxLength, 'notes_too_long')),
});
