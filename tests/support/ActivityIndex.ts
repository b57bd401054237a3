import type {Activity} from '@sillage/domain/activities/activity';
import type {ActivityQuery} from '@sillage/domain/discover/activitySearch';
import type {ReadBatch} from '@sillage/domain/discover/paging';
import type {Cursor} from '@sillage/domain/page';

/** The order of Discover's query. */
export function compareByStart(left: Activity, right: Activity): number {
  return left.startAt.getTime() - right.startAt.getTime() || (left.id < right.id ? -1 : 1);
}

function isAfterCursor({startAt, id}: Activity, cursor: Cursor): boolean {
  const timeMs = startAt.getTime();
  return timeMs > cursor.timeMs || (timeMs === cursor.timeMs && id > cursor.id);
}

/** Answers Discover's query in memory, and counts reads as Firestore bills them. */
export class ActivityIndex {
  readCount = 0;
  private readonly activitiesByKey = new Map<string, Activity[]>();

  constructor(activities: Activity[]) {
    for (const activity of activities.filter(({isListed}) => isListed).sort(compareByStart)) {
      for (const key of activity.areaKeys) {
        const keyActivities = this.activitiesByKey.get(key) ?? [];
        keyActivities.push(activity);
        this.activitiesByKey.set(key, keyActivities);
      }
    }
  }

  readonly readBatch: ReadBatch = async (query, cursor, limit) => {
    const results = this.findActivities(query).filter(
      (activity) => cursor === null || isAfterCursor(activity, cursor),
    );
    const batch = results.sort(compareByStart).slice(0, limit);
    // A query without results costs one read.
    this.readCount += Math.max(1, batch.length);
    return batch;
  };

  readonly countActivities = async (query: ActivityQuery) => this.findActivities(query).length;

  private findActivities({areaKeys, sport, level, minStartAt, maxStartAt}: ActivityQuery) {
    return areaKeys
      .flatMap((key) => this.activitiesByKey.get(key) ?? [])
      .filter(
        (activity) =>
          (sport === null || activity.sport === sport) &&
          (level === null || activity.level === level) &&
          activity.startAt.getTime() >= minStartAt.getTime() &&
          (maxStartAt === null || activity.startAt < maxStartAt),
      );
  }
}
