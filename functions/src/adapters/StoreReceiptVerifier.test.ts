import {FakeReceiptVerifier} from '@dev/fakes/FakeReceiptVerifier';
import {createSandboxReceipt} from '@dev/fakes/sandboxReceipt';
import {TEST_NOW, TestClock} from '@tests/support/TestClock';

import {createStoreReceiptVerifier, StoreReceiptVerifier} from './StoreReceiptVerifier';

const receipt = createSandboxReceipt({purchaseId: 'one', state: 'active', expiresAt: TEST_NOW});

test('passes a receipt to the verifier of its store', async () => {
  const verifier = new StoreReceiptVerifier({google: new FakeReceiptVerifier()});

  const purchase = await verifier.verifyReceipt({store: 'google', receipt});

  expect(purchase).toMatchObject({purchaseId: 'one'});
});

test('starts without credentials and rejects each receipt', async () => {
  const verifier = createStoreReceiptVerifier('{}', new TestClock());

  await expect(verifier.verifyReceipt({store: 'apple', receipt})).rejects.toThrow('no "apple"');
});

test('names a missing setting', () => {
  const credentials = JSON.stringify({google: {packageName: 'org.example', privateKey: 'key'}});

  expect(() => createStoreReceiptVerifier(credentials, new TestClock())).toThrow(
    'google.clientEmail',
  );
});

test('rejects malformed JSON without quoting it', () => {
  const credentials = '{"apple": {"privateKey": MIGTAgEAMBMG}}';

  expect(() => createStoreReceiptVerifier(credentials, new TestClock())).toThrow(
    new Error('STORE_CREDENTIALS is not valid JSON'),
  );
});
