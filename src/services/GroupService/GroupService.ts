import {type Activity, activitySchema} from '@sillage/domain/activities/activity';
import type {CallablePayload} from '@sillage/domain/callables/callables';
import {
  type Group,
  type GroupMember,
  groupMemberSchema,
  groupSchema,
} from '@sillage/domain/groups/group';
import {createCursor, type Cursor, type Page} from '@sillage/domain/page';
import {
  collection,
  collectionGroup,
  doc,
  documentId,
  limit,
  orderBy,
  type Query,
  query,
  startAfter,
  startAt,
  where,
} from 'firebase/firestore';
import type {Observer, Unsubscribe} from '@/types/Observer';
import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';
import {createPage, startAfterCursor} from '../FirebaseClient/pages';
import {
  fetchDocument,
  fetchDocuments,
  watchDocument,
  watchDocuments,
} from '../FirebaseClient/snapshots';

export const GROUP_PAGE_SIZE = 30;
const OWN_MEMBERSHIP_MAX_COUNT = 100;

export type GroupFilter = {areaKeys: string[]} | {searchKey: string};
export type GroupCursor = Pick<Group, 'memberCount' | 'id'>;
type MemberPayload = CallablePayload<'acceptGroupMember'>;

interface OutingFilter {
  groupId: string;
  /** Rules refuse a non-member's query unless it asks for public outings only. */
  isMember: boolean;
  from: Date;
}

export class GroupService {
  constructor(private readonly firebase: FirebaseClient) {}

  fetchGroup(groupId: string): Promise<Group | null> {
    return fetchDocument(doc(this.firebase.firestore, 'groups', groupId), groupSchema);
  }

  watchGroup(groupId: string, observer: Observer<Group | null>): Unsubscribe {
    return watchDocument(doc(this.firebase.firestore, 'groups', groupId), groupSchema, observer);
  }

  /** Largest first. */
  async fetchGroups(
    filter: GroupFilter,
    cursor: GroupCursor | null,
  ): Promise<Page<Group, GroupCursor>> {
    const groups = await fetchDocuments(
      query(
        collection(this.firebase.firestore, 'groups'),
        'searchKey' in filter
          ? where('searchKeys', 'array-contains', filter.searchKey)
          : where('areaKeys', 'array-contains-any', filter.areaKeys),
        orderBy('memberCount', 'desc'),
        orderBy(documentId(), 'desc'),
        ...(cursor ? [startAfter(cursor.memberCount, cursor.id)] : []),
        limit(GROUP_PAGE_SIZE),
      ),
      groupSchema,
    );
    return createPage(groups, GROUP_PAGE_SIZE, ({memberCount, id}) => ({memberCount, id}));
  }

  /** Soonest first. */
  async fetchOutings(
    {groupId, isMember, from}: OutingFilter,
    cursor: Cursor | null,
  ): Promise<Page<Activity>> {
    const outings = await fetchDocuments(
      query(
        collection(this.firebase.firestore, 'activities'),
        where('groupId', '==', groupId),
        ...(isMember ? [] : [where('isListed', '==', true)]),
        orderBy('startAt'),
        orderBy(documentId()),
        ...(cursor ? startAfterCursor(cursor) : [startAt(from)]),
        limit(GROUP_PAGE_SIZE),
      ),
      activitySchema,
    );
    return createPage(outings, GROUP_PAGE_SIZE, (outing) =>
      createCursor(outing.startAt, outing.id),
    );
  }

  watchMembership(
    groupId: string,
    userId: string,
    observer: Observer<GroupMember | null>,
  ): Unsubscribe {
    return watchDocument(
      doc(this.firebase.firestore, 'groups', groupId, 'members', userId),
      groupMemberSchema,
      observer,
    );
  }

  watchOwnMemberships(userId: string, observer: Observer<GroupMember[]>): Unsubscribe {
    return watchDocuments(
      query(
        collectionGroup(this.firebase.firestore, 'members'),
        where('userId', '==', userId),
        limit(OWN_MEMBERSHIP_MAX_COUNT),
      ),
      groupMemberSchema,
      observer,
    );
  }

  /** Longest-standing first. */
  async fetchMembers(groupId: string, cursor: Cursor | null): Promise<Page<GroupMember>> {
    const members = await fetchDocuments(
      query(
        this.createMembersQuery(groupId, 'active', GROUP_PAGE_SIZE),
        ...startAfterCursor(cursor),
      ),
      groupMemberSchema,
    );
    return createPage(members, GROUP_PAGE_SIZE, ({joinedAt, userId}) =>
      createCursor(joinedAt, userId),
    );
  }

  /** The oldest `maxCount` requests. Each answered request is replaced by the next. */
  watchRequests(groupId: string, maxCount: number, observer: Observer<GroupMember[]>): Unsubscribe {
    const requestsQuery = this.createMembersQuery(groupId, 'pending', maxCount);
    return watchDocuments(requestsQuery, groupMemberSchema, observer);
  }

  createGroup(payload: CallablePayload<'createGroup'>): Promise<void> {
    return this.firebase.callFunction('createGroup', payload);
  }

  updateGroup(payload: CallablePayload<'updateGroup'>): Promise<void> {
    return this.firebase.callFunction('updateGroup', payload);
  }

  deleteGroup(groupId: string): Promise<void> {
    return this.firebase.callFunction('deleteGroup', {groupId});
  }

  requestMembership(groupId: string): Promise<void> {
    return this.firebase.callFunction('requestGroupMembership', {groupId});
  }

  withdrawRequest(groupId: string): Promise<void> {
    return this.firebase.callFunction('withdrawGroupRequest', {groupId});
  }

  leaveGroup(groupId: string): Promise<void> {
    return this.firebase.callFunction('leaveGroup', {groupId});
  }

  acceptMember(payload: MemberPayload): Promise<void> {
    return this.firebase.callFunction('acceptGroupMember', payload);
  }

  refuseMember(payload: MemberPayload): Promise<void> {
    return this.firebase.callFunction('refuseGroupMember', payload);
  }

  removeMember(payload: MemberPayload): Promise<void> {
    return this.firebase.callFunction('removeGroupMember', payload);
  }

  transferAdmin(payload: MemberPayload): Promise<void> {
    return this.firebase.callFunction('transferGroupAdmin', payload);
  }

  private createMembersQuery(
    groupId: string,
    status: GroupMember['status'],
    maxCount: number,
  ): Query {
    return query(
      collection(this.firebase.firestore, 'groups', groupId, 'members'),
      where('status', '==', status),
      orderBy('joinedAt'),
      orderBy(documentId()),
      limit(maxCount),
    );
  }
}
