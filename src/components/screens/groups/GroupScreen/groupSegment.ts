export const GROUP_SEGMENTS = ['outings', 'chat', 'members'] as const;
export type GroupSegment = (typeof GROUP_SEGMENTS)[number];
