import type {Activity} from '@sillage/domain/activities/activity';
import type {Participation} from '@sillage/domain/participations/participation';
import type {User} from '@sillage/domain/users/user';

interface NewRequest extends Pick<Participation, 'note' | 'isGroupMember'> {
  activity: Pick<Activity, 'id' | 'startAt' | 'endAt'>;
  user: User;
  now: Date;
}

type Acceptance = Pick<
  Participation,
  'status' | 'previousRejection' | 'note' | 'phone' | 'contactEmail' | 'decidedAt'
>;

export function buildRequest({
  activity,
  user,
  note,
  isGroupMember,
  now,
}: NewRequest): Participation {
  return {
    activityId: activity.id,
    userId: user.id,
    role: 'participant',
    status: 'pending',
    previousRejection: null,
    alias: user.alias,
    level: user.level,
    note,
    phone: null,
    contactEmail: null,
    isGroupMember,
    startAt: activity.startAt,
    endAt: activity.endAt,
    createdAt: now,
    decidedAt: null,
  };
}

/** Erases the note: it was written for the organiser, and accepted members read each other's rows. */
export function buildAcceptance({phone, contactEmail}: User, now: Date): Acceptance {
  return {
    status: 'accepted',
    previousRejection: null,
    note: null,
    phone,
    contactEmail,
    decidedAt: now,
  };
}
