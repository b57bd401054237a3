import DataLoader from 'dataloader';
import {
  type DocumentReference,
  type DocumentSnapshot,
  getFirestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

/** The default of 5 is too few when many members act on one activity at once. */
const MAX_ATTEMPTS = 12;

type DocumentLoader = DataLoader<DocumentReference<unknown>, DocumentSnapshot<unknown>, string>;

const loaders = new WeakMap<Transaction, DocumentLoader>();

function getLoader(transaction: Transaction): DocumentLoader {
  const loader: DocumentLoader =
    loaders.get(transaction) ??
    new DataLoader((references) => transaction.getAll(...references), {
      cacheKeyFn: ({path}) => path,
    });
  loaders.set(transaction, loader);
  return loader;
}

export function runTransaction<Result>(
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return getFirestore().runTransaction(
    (transaction) => {
      // The SDK passes the same `transaction` to each attempt, and a retry must read again.
      loaders.delete(transaction);
      return update(transaction);
    },
    {maxAttempts: MAX_ATTEMPTS},
  );
}

/** Concurrent calls share one request, and a transaction reads each document once. */
export async function findDocument<Model>(
  transaction: Transaction,
  reference: DocumentReference<Model>,
): Promise<Model | null> {
  const snapshot = (await getLoader(transaction).load(reference)) as DocumentSnapshot<Model>;
  return snapshot.data() ?? null;
}

export async function listDocuments<Model>(
  transaction: Transaction,
  query: Query<Model>,
): Promise<Model[]> {
  const {docs} = await transaction.get(query);
  return docs.map((snapshot) => snapshot.data());
}
