import {type Activity, activitySchema} from '@sillage/domain/activities/activity';
import {createCursor, type Cursor, type Page} from '@sillage/domain/page';
import {
  type Participation,
  participationSchema,
} from '@sillage/domain/participations/participation';
import {compact} from 'es-toolkit';
import {collectionGroup, doc, limit, orderBy, query, startAfter, where} from 'firebase/firestore';
import {getErrorReason} from '@/utils/errors/readError';
import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';
import {createPage, startAfterCursor} from '../FirebaseClient/pages';
import {fetchDocument, fetchDocuments} from '../FirebaseClient/snapshots';

const PAGE_SIZE = 20;

const SECTION_FILTERS = {
  organised: {role: 'organiser', status: 'accepted'},
  joined: {role: 'participant', status: 'accepted'},
  pending: {role: 'participant', status: 'pending'},
};

export type MyActivitiesSection = keyof typeof SECTION_FILTERS;

/** An activity in progress is upcoming. */
export type Period = 'upcoming' | 'past';

export interface MyActivity {
  activity: Activity;
  participation: Participation;
}

interface PageRequest {
  userId: string;
  section: MyActivitiesSection;
  period: Period;
  now: Date;
  cursor: Cursor | null;
}

export class MyActivitiesService {
  constructor(private readonly firebase: FirebaseClient) {}

  async fetchPage({userId, section, period, now, cursor}: PageRequest): Promise<Page<MyActivity>> {
    const {role, status} = SECTION_FILTERS[section];
    const direction = period === 'upcoming' ? 'asc' : 'desc';
    const pageQuery = query(
      collectionGroup(this.firebase.firestore, 'participations'),
      where('userId', '==', userId),
      where('role', '==', role),
      where('status', '==', status),
      orderBy('endAt', direction),
      orderBy('activityId', direction),
      ...(cursor ? startAfterCursor(cursor) : [startAfter(now)]),
      limit(PAGE_SIZE),
    );
    const participations = await fetchDocuments(pageQuery, participationSchema);
    const items = await Promise.all(participations.map((row) => this.joinActivity(row)));
    const {nextCursor} = createPage(participations, PAGE_SIZE, ({endAt, activityId}) =>
      createCursor(endAt, activityId),
    );
    return {items: compact(items), nextCursor};
  }

  /** One read per activity: a query by ids would fail whole on one that is no longer readable. */
  private async joinActivity(participation: Participation): Promise<MyActivity | null> {
    const reference = doc(this.firebase.firestore, 'activities', participation.activityId);
    try {
      const activity = await fetchDocument(reference, activitySchema);
      return activity && {activity, participation};
    } catch (error) {
      if (getErrorReason(error) === 'not_allowed') {
        return null;
      }
      throw error;
    }
  }
}
