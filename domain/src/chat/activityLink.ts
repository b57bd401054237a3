const ACTIVITY_LINK_PATTERN = /sillage:\/\/activities\/([A-Za-z0-9][\w-]{0,127})(?![\w/-])/;

interface ParsedBody {
  /** The body without the link. */
  text: string;
  activityId: string | null;
}

/** Separates the first link to an activity from the rest of a message. */
export function extractActivityLink(body: string): ParsedBody {
  const activityId = ACTIVITY_LINK_PATTERN.exec(body)?.[1] ?? null;
  return {text: body.replace(ACTIVITY_LINK_PATTERN, '').trim(), activityId};
}
