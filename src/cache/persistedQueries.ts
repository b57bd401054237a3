import {activityDetailsSchema, activitySchema} from '@sillage/domain/activities/activity';
import {messageSchema} from '@sillage/domain/chat/message';
import {groupMemberSchema, groupSchema} from '@sillage/domain/groups/group';
import {participationSchema} from '@sillage/domain/participations/participation';
import {blockedUserSchema} from '@sillage/domain/safety/blockedUser';
import {userSchema} from '@sillage/domain/users/user';
import {z} from 'zod';

const cursorSchema = z.object({timeMs: z.number(), id: z.string()}).nullable();

function createPageSchema(itemSchema: z.ZodType): z.ZodType {
  return z.object({items: z.array(itemSchema), nextCursor: cursorSchema});
}

/** A relaunch refetches every restored page, so `maxPageCount` bounds what it reads. */
function createPagesSchema(itemSchema: z.ZodType, maxPageCount = Infinity): z.ZodType {
  return z.object({
    pages: z.array(createPageSchema(itemSchema)).transform((pages) => pages.slice(0, maxPageCount)),
    pageParams: z.array(cursorSchema).transform((cursors) => cursors.slice(0, maxPageCount)),
  });
}

/**
 * The queries of the offline cache, by the first element of their key, with the schema of their
 * data. When the cache is full, the first ones here are the last to be dropped.
 */
export const PERSISTED_QUERY_SCHEMAS: Record<string, z.ZodType> = {
  profile: userSchema,
  blockedUsers: z.array(blockedUserSchema),
  activityDetails: activityDetailsSchema,
  ownParticipation: participationSchema.nullable(),
  activity: activitySchema,
  myActivities: createPagesSchema(
    z.object({activity: activitySchema, participation: participationSchema}),
  ),
  discoverList: createPagesSchema(activitySchema, 2),
  discoverMap: createPageSchema(activitySchema),
  discoverCounts: z.record(z.string(), z.number()),
  commune: z.string().nullable(),
  ownMemberships: z.array(groupMemberSchema),
  ownMembership: groupMemberSchema.nullable(),
  group: groupSchema,
  participants: z.array(participationSchema),
  messages: z.array(messageSchema),
};
