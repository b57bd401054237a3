export const ACTIVITY_IDS = {
  /** Camille's, tomorrow. Nora and Inès are accepted; 2 requests, a chat, 2 carpool offers. */
  sunrise: 'sunrise',
  /** Camille's, with a training plan, below its minimum. Nora has not asked. */
  intervals: 'intervals',
  /** Camille's race team, with a 60-message chat. Nora's request is pending. */
  marathon: 'marathon',
  /** Camille's, past. Nora took part. */
  past: 'past-hike',
  /** Camille's, cancelled. Nora was accepted. */
  cancelled: 'cancelled-ride',
  /** Full. Neither Camille nor Nora has asked. */
  full: 'full-ride',
  /** Nora's request was refused. */
  refused: 'refused-trail',
  /** Inès's. Camille and Nora are accepted; no message and no carpool offer. */
  joined: 'lakeside-jog',
  /** Inès's, on the same point as `joined` and `samePointSkate`. Camille's request is pending. */
  samePointWalk: 'lakeside-walk',
  /** Inès's. She is alone in it. */
  samePointSkate: 'lakeside-skate',
  /** Camille's public club outing, with 4 requests, 3 of them from group members. */
  clubOuting: 'snowshoes',
  /** Camille's members-only club outing. */
  membersOnly: 'heritage-walk',
  /** Every field at its maximum length. Camille is accepted; Nora has not asked. */
  longest: 'longest-activity',
};

export const GROUP_IDS = {
  /** 124 members, 3 requests. Camille is the admin, Nora a member, Malik a non-member. */
  hikers: 'randonneurs-du-lac',
  /** Camille is a member. Nora's request is pending. */
  trailClub: 'trail-club-semnoz',
  /** Neither Camille nor Nora is a member. */
  cyclists: 'cyclos-des-aravis',
  /** Every field at its maximum length. Camille is a member. */
  longest: 'longest-group',
};
