import {setUpBackend} from '@tests/support/backend';
import {type DocumentReference, getFirestore, GrpcStatus} from 'firebase-admin/firestore';

import {findDocument, runTransaction} from './transactions';

setUpBackend();

async function storeCounter(id: string, count: number): Promise<DocumentReference> {
  const reference = getFirestore().doc(`counters/${id}`);
  await reference.set({count});
  return reference;
}

test('concurrent reads share one request', async () => {
  const references = [await storeCounter('first', 1), getFirestore().doc('counters/missing')];

  await runTransaction(async (transaction) => {
    const getAll = jest.spyOn(transaction, 'getAll');
    const counters = await Promise.all(
      references.map((reference) => findDocument(transaction, reference)),
    );

    expect(counters).toEqual([{count: 1}, null]);
    expect(getAll).toHaveBeenCalledTimes(1);
  });
});

test('a transaction requests a document once', async () => {
  await storeCounter('first', 1);

  await runTransaction(async (transaction) => {
    const getAll = jest.spyOn(transaction, 'getAll');
    await findDocument(transaction, getFirestore().doc('counters/first'));
    await findDocument(transaction, getFirestore().doc('counters/first'));

    expect(getAll).toHaveBeenCalledTimes(1);
  });
});

test('a retry reads what was written since the aborted attempt', async () => {
  const reference = await storeCounter('first', 1);
  const update = jest
    .fn()
    .mockImplementationOnce(async (transaction) => {
      await findDocument(transaction, reference);
      throw Object.assign(new Error('Contention'), {code: GrpcStatus.ABORTED});
    })
    .mockImplementationOnce(async (transaction) => {
      await storeCounter('first', 2);
      return findDocument(transaction, reference);
    });

  expect(await runTransaction(update)).toEqual({count: 2});
});
