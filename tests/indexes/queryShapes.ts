export interface QueryShape {
  collection: string;
  scope: 'COLLECTION' | 'COLLECTION_GROUP';
  /**
   * Filters as `field operator`, then orderings as `field asc` or `field desc`. A range filter
   * orders by its field. A last ordering by document id is implicit, in the same direction.
   */
  clauses: string[];
}

interface FileQueries {
  /** The `where` and `orderBy` calls in the file. */
  callCount: number;
  shapes: QueryShape[];
}

function inCollection(collection: string, ...clauses: string[]): QueryShape {
  return {collection, scope: 'COLLECTION', clauses};
}

function inGroup(collection: string, ...clauses: string[]): QueryShape {
  return {collection, scope: 'COLLECTION_GROUP', clauses};
}

function declareQueries(callCount: number, ...shapes: QueryShape[]): FileQueries {
  return {callCount, shapes};
}

const DISCOVER_SHAPES = [[], ['sport =='], ['level =='], ['sport ==', 'level ==']].map((filters) =>
  inCollection(
    'activities',
    ...['isListed ==', 'areaKeys array-contains-any', ...filters],
    ...['startAt >=', 'startAt <', 'startAt asc'],
  ),
);

const OWN_PARTICIPATIONS = ['userId ==', 'role ==', 'status =='];

/** Every query of the app and the server, under the name of the file that completes it. */
export const QUERIES_BY_FILE: Record<string, FileQueries> = {
  CarpoolService: declareQueries(
    8,
    inCollection('carpoolOffers', 'status ==', 'departAt asc'),
    inCollection('carpoolOffers', 'driverId ==', 'status =='),
    inCollection('seats', 'status ==', 'createdAt asc'),
    inGroup('seats', 'activityId ==', 'userId =='),
  ),
  ChatService: declareQueries(1, inCollection('messages', 'sentAt desc')),
  DiscoverService: declareQueries(8, ...DISCOVER_SHAPES),
  GroupService: declareQueries(
    12,
    inCollection('groups', 'searchKeys array-contains', 'memberCount desc'),
    inCollection('groups', 'areaKeys array-contains-any', 'memberCount desc'),
    inCollection('activities', 'groupId ==', 'startAt asc'),
    inCollection('activities', 'groupId ==', 'isListed ==', 'startAt asc'),
    inGroup('members', 'userId =='),
    inCollection('members', 'status ==', 'joinedAt asc'),
  ),
  MyActivitiesService: declareQueries(
    5,
    inGroup('participations', ...OWN_PARTICIPATIONS, 'endAt asc', 'activityId asc'),
    inGroup('participations', ...OWN_PARTICIPATIONS, 'endAt desc', 'activityId desc'),
  ),
  NotificationService: declareQueries(2, inCollection('notifications', 'createdAt desc')),
  ParticipationService: declareQueries(
    2,
    inCollection('participations', 'status ==', 'createdAt asc'),
  ),

  acceptAllParticipations: declareQueries(
    2,
    inCollection('participations', 'status ==', 'createdAt asc'),
  ),
  canSeeAlias: declareQueries(1, inCollection('messages', 'senderId ==')),
  detachOutings: declareQueries(1, inCollection('activities', 'groupId ==')),
  eraseAccount: declareQueries(
    2,
    inCollection('reports', 'authorId =='),
    inCollection('reports', 'reporterId =='),
  ),
  eraseExpiredContacts: declareQueries(1, inCollection('participations', 'status ==')),
  eraseGroup: declareQueries(1, inCollection('members', 'role ==')),
  exportAccountData: declareQueries(
    2,
    inCollection('groups', 'adminId =='),
    inCollection('reports', 'reporterId =='),
  ),
  finishAccountDeletions: declareQueries(1, inCollection('deletedAccounts', 'retryAt <=')),
  freeLimit: declareQueries(1, inCollection('openActivities', 'endAt >')),
  hideContent: declareQueries(
    1,
    inGroup('notifications', 'activityId =='),
    inGroup('notifications', 'groupId =='),
  ),
  markPastActivities: declareQueries(
    3,
    inCollection('activities', 'status in', 'endAt <=', 'endAt asc'),
  ),
  processDueTimers: declareQueries(
    2,
    inCollection('activityTimers', 'minimumCheckAt <='),
    inCollection('activityTimers', 'reminderAt <='),
    inCollection('activityTimers', 'contactErasureAt <='),
  ),
  purchases: declareQueries(1, inCollection('purchases', 'userId ==')),
  readAudiencePages: declareQueries(
    2,
    inCollection('participations', 'status in'),
    inCollection('members', 'status =='),
  ),
  readCarpool: declareQueries(
    5,
    inCollection('carpoolOffers', 'status =='),
    inCollection('carpoolOffers', 'status ==', 'driverId =='),
    inCollection('seats', 'status in'),
    inGroup('seats', 'activityId ==', 'status in'),
    inGroup('seats', 'activityId ==', 'userId =='),
  ),
  readOutingRequests: declareQueries(1, inGroup('participations', 'userId ==', 'status ==')),
  redeliverNotifications: declareQueries(
    2,
    inCollection('notificationEvents', 'createdAt <=', 'createdAt asc'),
  ),
  refreshSubscriptions: declareQueries(1, inCollection('purchases', 'refreshAt <=')),
  releaseMembership: declareQueries(2, inCollection('members', 'status ==', 'joinedAt asc')),
  reports: declareQueries(2, inCollection('reports', 'status ==', 'createdAt asc')),
  signInAccount: declareQueries(1, inCollection('userIdsByEmail', 'userId ==')),
  storePushToken: declareQueries(1, inCollection('users', 'pushId ==')),
  updateGroup: declareQueries(2, inCollection('activities', 'groupId ==', 'groupName !=')),
  userQueries: declareQueries(
    6,
    inGroup('participations', 'userId =='),
    inGroup('members', 'userId =='),
    inGroup('messages', 'senderId =='),
    inGroup('carpoolOffers', 'driverId =='),
    inGroup('seats', 'userId =='),
    inGroup('blockedUsers', 'blockedUserId =='),
  ),
};
