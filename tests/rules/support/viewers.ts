import {once} from 'es-toolkit';
import {
  collection,
  collectionGroup,
  doc,
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  query,
  type QueryConstraint,
} from 'firebase/firestore';

import {ALLOWED, connectSignedIn, connectSignedOut, DENIED, getOutcome} from './rulesEnvironment';

/** Each name is also the viewer's uid. Removal from a group deletes the membership: `visitor`. */
export const SIGNED_IN_VIEWERS = [
  'visitor',
  'pending',
  'refused',
  'withdrawn',
  'left',
  'removed',
  'accepted',
  'organiser',
  'groupPending',
  'groupMember',
  'groupAdmin',
] as const;
export type Viewer = (typeof SIGNED_IN_VIEWERS)[number];

export type Operation = (firestore: Firestore, uid: string) => Promise<unknown>;

const getClients = once(() => [
  ...SIGNED_IN_VIEWERS.map((uid) => ({name: uid, uid, firestore: connectSignedIn(uid)})),
  ...['organiser', 'groupAdmin'].map((uid) => ({
    name: `${uid} signed in by password`,
    uid,
    firestore: connectSignedIn(uid, 'password'),
  })),
  {name: 'signed out', uid: 'organiser', firestore: connectSignedOut()},
]);

/** Runs `operation` as every viewer, and expects permission-denied for all but `allowedViewers`. */
export async function expectAllowedOnlyFor(
  allowedViewers: readonly Viewer[],
  operation: Operation,
): Promise<void> {
  const outcomes = await Promise.all(
    getClients().map(async ({name, uid, firestore}) => [
      name,
      await getOutcome(operation(firestore, uid)),
    ]),
  );
  const expectedOutcomes = getClients().map(({name}) => [
    name,
    allowedViewers.some((viewer) => viewer === name) ? ALLOWED : DENIED,
  ]);
  expect(Object.fromEntries(outcomes)).toEqual(Object.fromEntries(expectedOutcomes));
}

export function getDocument(path: string): Operation {
  return (firestore) => getDocFromServer(doc(firestore, path));
}

export function listCollection(path: string, ...constraints: QueryConstraint[]): Operation {
  return (firestore) => getDocsFromServer(query(collection(firestore, path), ...constraints));
}

export function listCollectionGroup(
  collectionId: string,
  ...constraints: QueryConstraint[]
): Operation {
  return (firestore) =>
    getDocsFromServer(query(collectionGroup(firestore, collectionId), ...constraints));
}
