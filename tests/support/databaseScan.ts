import {getAuth} from 'firebase-admin/auth';
import {type DocumentReference, type Firestore, getFirestore} from 'firebase-admin/firestore';

/** `listDocuments` also returns missing documents that still have subcollections. */
async function readTree(parent: Firestore | DocumentReference): Promise<[string, string][]> {
  const collections = await parent.listCollections();
  const references = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const trees = await Promise.all(
    references.flat().map(async (reference) => {
      const [snapshot, descendants] = await Promise.all([reference.get(), readTree(reference)]);
      const entry: [string, string] = [reference.path, JSON.stringify(snapshot.data() ?? null)];
      return [entry, ...descendants];
    }),
  );
  return trees.flat();
}

/** The paths of all Firestore documents and Auth users whose path or content has one of `values`. */
export async function findPathsContaining(...values: string[]) {
  const [documents, {users}] = await Promise.all([readTree(getFirestore()), getAuth().listUsers()]);
  const authUsers = users.map((user) => [`auth/${user.uid}`, JSON.stringify(user)] as const);
  return [...documents, ...authUsers]
    .filter(([path, json]) => values.some((value) => path.includes(value) || json.includes(value)))
    .map(([path]) => path);
}
