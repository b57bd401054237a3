import {PREMIUM_PRODUCT_ID} from '@sillage/domain/premium/subscription';
import {createSigningKeys, startStoreServer, type StoreReply} from '@tests/support/storeServer';
import {TEST_NOW, TestClock} from '@tests/support/TestClock';
import {addHours} from 'date-fns';
import {jwtVerify} from 'jose';

import {GooglePlayVerifier} from './GooglePlayVerifier';

const PURCHASES_PATH = '/androidpublisher/v3/applications/org.example.sillage/purchases';
const EXPIRY_TIME = '2027-04-01T09:00:00.123Z';
const TOKEN_REPLY = {status: 200, body: {access_token: 'access', expires_in: 3599}};
const UNACKNOWLEDGED = {acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING'};
const {publicKey, privateKey} = createSigningKeys('RS256');

function buildReply(overrides = {}) {
  const body = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    lineItems: [{productId: PREMIUM_PRODUCT_ID, expiryTime: EXPIRY_TIME}],
    ...overrides,
  };
  return {status: 200, body};
}

async function startStore(replies: StoreReply[], timeoutMs = 30_000) {
  const {url, requests} = await startStoreServer(...replies);
  const clock = new TestClock();
  const credentials = {packageName: 'org.example.sillage', clientEmail: 'sa@example.org'};
  const verifier = new GooglePlayVerifier(
    {...credentials, privateKey, baseUrl: url, tokenUrl: `${url}/token`, timeoutMs},
    clock,
  );
  const verify = () => verifier.verifyReceipt({store: 'google', receipt: 'abc.AO-J1'});
  return {url, requests, clock, verify};
}

test('identifies the purchase by its token', async () => {
  const {verify} = await startStore([TOKEN_REPLY, buildReply()]);

  expect(await verify()).toEqual({
    purchaseId: 'abc.AO-J1',
    productId: PREMIUM_PRODUCT_ID,
    state: 'active',
    expiresAt: new Date(EXPIRY_TIME),
  });
});

test('requests the purchase of the package with the access token', async () => {
  const {verify, requests} = await startStore([TOKEN_REPLY, buildReply()]);

  await verify();

  expect(requests.slice(1)).toMatchObject([
    {url: `${PURCHASES_PATH}/subscriptionsv2/tokens/abc.AO-J1`, authorization: 'Bearer access'},
  ]);
});

test('obtains the access token with a signed assertion', async () => {
  const {verify, requests, url} = await startStore([TOKEN_REPLY, buildReply()]);

  await verify();

  const assertion = String(new URLSearchParams(requests[0]?.body).get('assertion'));
  const {payload} = await jwtVerify(assertion, publicKey, {currentDate: TEST_NOW});
  expect(payload).toMatchObject({
    iss: 'sa@example.org',
    aud: `${url}/token`,
    scope: 'https://www.googleapis.com/auth/androidpublisher',
  });
});

test('reuses the access token until it expires', async () => {
  const reply = buildReply();
  const {verify, requests, clock} = await startStore([
    TOKEN_REPLY,
    reply,
    reply,
    TOKEN_REPLY,
    reply,
  ]);

  await verify();
  await verify();
  clock.setNow(addHours(TEST_NOW, 1));
  await verify();

  expect(requests.map(({method}) => method)).toEqual(['POST', 'GET', 'GET', 'POST', 'GET']);
});

test.each([
  ['SUBSCRIPTION_STATE_CANCELED', 'active'],
  ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'grace'],
  ['SUBSCRIPTION_STATE_ON_HOLD', 'expired'],
  ['SUBSCRIPTION_STATE_PAUSED', 'expired'],
  ['SUBSCRIPTION_STATE_EXPIRED', 'expired'],
])('maps %s to %s', async (subscriptionState, state) => {
  const {verify} = await startStore([TOKEN_REPLY, buildReply({subscriptionState})]);

  expect(await verify()).toMatchObject({state});
});

test.each([
  ['userInitiatedCancellation', 'active'],
  ['replacementCancellation', 'expired'],
])('maps a purchase with %s to %s', async (cause, state) => {
  const reply = buildReply({
    subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
    canceledStateContext: {[cause]: {}},
  });
  const {verify} = await startStore([TOKEN_REPLY, reply]);

  expect(await verify()).toMatchObject({state});
});

test('acknowledges a new purchase', async () => {
  const acknowledgement = {status: 204, body: undefined};
  const store = await startStore([TOKEN_REPLY, buildReply(UNACKNOWLEDGED), acknowledgement]);

  await store.verify();

  expect(store.requests.at(-1)).toMatchObject({
    method: 'POST',
    url: `${PURCHASES_PATH}/subscriptions/${PREMIUM_PRODUCT_ID}/tokens/abc.AO-J1:acknowledge`,
  });
});

test.each([
  ['another product', buildReply({lineItems: [{productId: 'other', expiryTime: EXPIRY_TIME}]})],
  ['a pending payment', buildReply({lineItems: [{productId: PREMIUM_PRODUCT_ID}]})],
  ['HTTP 400', {status: 400, body: {}}],
  ['HTTP 404', {status: 404, body: {}}],
  ['HTTP 410', {status: 410, body: {}}],
])('resolves to null for %s', async (_name, reply) => {
  const {verify} = await startStore([TOKEN_REPLY, reply]);

  expect(await verify()).toBeNull();
});

test.each([
  ['the token request', 400, []],
  ['the purchase request', 403, [TOKEN_REPLY]],
  ['the purchase request', 503, [TOKEN_REPLY]],
  ['the acknowledgement', 500, [TOKEN_REPLY, buildReply(UNACKNOWLEDGED)]],
])('rejects when %s returns HTTP %i', async (_name, status, earlierReplies) => {
  const {verify} = await startStore([...earlierReplies, {status, body: {}}]);

  await expect(verify()).rejects.toThrow(`HTTP ${status}`);
});

test('rejects after timeoutMs', async () => {
  const {verify} = await startStore([TOKEN_REPLY, 'timeout'], 200);

  await expect(verify()).rejects.toMatchObject({name: 'TimeoutError'});
});
