import {type Activity, activitySchema} from '@sillage/domain/activities/activity';
import {type ActivityCounts, readActivityCounts} from '@sillage/domain/discover/activityCounts';
import type {ActivityQuery} from '@sillage/domain/discover/activitySearch';
import {
  type ActivityPage,
  type PageRequest,
  readActivityPage,
} from '@sillage/domain/discover/paging';
import type {Cursor} from '@sillage/domain/page';
import {compact} from 'es-toolkit';
import {
  collection,
  documentId,
  getCountFromServer,
  limit,
  orderBy,
  query,
  type Query,
  where,
} from 'firebase/firestore';
import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';
import {startAfterCursor} from '../FirebaseClient/pages';
import {fetchDocuments} from '../FirebaseClient/snapshots';

export class DiscoverService {
  constructor(private readonly firebase: FirebaseClient) {}

  fetchPage(request: PageRequest): Promise<ActivityPage> {
    return readActivityPage((...batchArguments) => this.fetchBatch(...batchArguments), request);
  }

  fetchCounts(franceQuery: ActivityQuery): Promise<ActivityCounts> {
    return readActivityCounts(async (activityQuery) => {
      const snapshot = await getCountFromServer(this.buildQuery(activityQuery));
      return snapshot.data().count;
    }, franceQuery);
  }

  fetchBatch(
    activityQuery: ActivityQuery,
    cursor: Cursor | null,
    batchSize: number,
  ): Promise<Activity[]> {
    const batchQuery = query(
      this.buildQuery(activityQuery),
      orderBy(documentId()),
      ...startAfterCursor(cursor),
      limit(batchSize),
    );
    return fetchDocuments(batchQuery, activitySchema);
  }

  private buildQuery({areaKeys, sport, level, minStartAt, maxStartAt}: ActivityQuery): Query {
    return query(
      collection(this.firebase.firestore, 'activities'),
      ...compact([
        where('isListed', '==', true),
        where('areaKeys', 'array-contains-any', areaKeys),
        sport !== null && where('sport', '==', sport),
        level !== null && where('level', '==', level),
        where('startAt', '>=', minStartAt),
        maxStartAt && where('startAt', '<', maxStartAt),
      ]),
      orderBy('startAt'),
    );
  }
}
