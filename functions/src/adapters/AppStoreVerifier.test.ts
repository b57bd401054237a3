import {PREMIUM_PRODUCT_ID} from '@sillage/domain/premium/subscription';
import {createSigningKeys, startStoreServer} from '@tests/support/storeServer';
import {TEST_NOW, TestClock} from '@tests/support/TestClock';
import {jwtVerify, UnsecuredJWT} from 'jose';

import {type AppStoreSettings, AppStoreVerifier} from './AppStoreVerifier';

const BUNDLE_ID = 'org.example.sillage';
const EXPIRES_AT = new Date('2027-04-01T09:00:00Z');
const NOT_FOUND = {status: 404, body: {errorCode: 4040010}};
const UNAUTHORISED = {status: 401, body: undefined};
const {publicKey, privateKey} = createSigningKeys('ES256');

function buildReply({status = 1, transaction = {}, renewal = {}} = {}) {
  const lastTransaction = {
    status,
    originalTransactionId: '1000',
    signedTransactionInfo: new UnsecuredJWT({
      bundleId: BUNDLE_ID,
      productId: PREMIUM_PRODUCT_ID,
      expiresDate: EXPIRES_AT.getTime(),
      ...transaction,
    }).encode(),
    signedRenewalInfo: new UnsecuredJWT(renewal).encode(),
  };
  return {status: 200, body: {data: [{lastTransactions: [lastTransaction]}]}};
}

function verifyWith(baseUrls: string[], overrides: Partial<AppStoreSettings> = {}) {
  const credentials = {bundleId: BUNDLE_ID, issuerId: 'issuer', keyId: 'KEY', privateKey};
  const settings = {...credentials, baseUrls, timeoutMs: 30_000, ...overrides};
  return new AppStoreVerifier(settings, new TestClock()).verifyReceipt({
    store: 'apple',
    receipt: '2000',
  });
}

test('identifies the purchase by its original transaction', async () => {
  const {url} = await startStoreServer(buildReply());

  expect(await verifyWith([url])).toEqual({
    purchaseId: '1000',
    productId: PREMIUM_PRODUCT_ID,
    state: 'active',
    expiresAt: EXPIRES_AT,
  });
});

test('requests the statuses of the transaction', async () => {
  const {url, requests} = await startStoreServer(buildReply());

  await verifyWith([url]);

  expect(requests).toMatchObject([{method: 'GET', url: '/inApps/v1/subscriptions/2000'}]);
});

test('authenticates with a token signed for the bundle', async () => {
  const {url, requests} = await startStoreServer(buildReply());

  await verifyWith([url]);

  const token = String(requests[0]?.authorization).replace('Bearer ', '');
  expect(await jwtVerify(token, publicKey, {currentDate: TEST_NOW})).toMatchObject({
    protectedHeader: {alg: 'ES256', kid: 'KEY', typ: 'JWT'},
    payload: {iss: 'issuer', aud: 'appstoreconnect-v1', bid: BUNDLE_ID},
  });
});

test('runs a grace period until gracePeriodExpiresDate', async () => {
  const expiresAt = new Date('2027-04-17T09:00:00Z');
  const renewal = {gracePeriodExpiresDate: expiresAt.getTime()};
  const {url} = await startStoreServer(buildReply({status: 4, renewal}));

  expect(await verifyWith([url])).toMatchObject({state: 'grace', expiresAt});
});

test.each([
  ['expired', 2],
  ['billing retry', 3],
  ['revoked', 5],
])('maps status %s to expired', async (_name, status) => {
  const {url} = await startStoreServer(buildReply({status}));

  expect(await verifyWith([url])).toMatchObject({state: 'expired'});
});

test.each([
  ['another bundle', buildReply({transaction: {bundleId: 'org.example.other'}})],
  ['another product', buildReply({transaction: {productId: 'other.product'}})],
  ['an unknown transaction', NOT_FOUND],
  ['a malformed transaction id', {status: 400, body: {errorCode: 4000006}}],
])('resolves to null for %s', async (_name, reply) => {
  const {url} = await startStoreServer(reply);

  expect(await verifyWith([url])).toBeNull();
});

test.each([
  ['does not know the transaction', NOT_FOUND],
  ['answers 401 for an unreleased app', UNAUTHORISED],
])('tries the sandbox when production %s', async (_name, reply) => {
  const production = await startStoreServer(reply);
  const sandbox = await startStoreServer(buildReply());

  expect(await verifyWith([production.url, sandbox.url])).toMatchObject({state: 'active'});
});

test('rejects when production answers 401 and the sandbox does not know the transaction', async () => {
  const production = await startStoreServer(UNAUTHORISED);
  const sandbox = await startStoreServer(NOT_FOUND);

  await expect(verifyWith([production.url, sandbox.url])).rejects.toThrow('HTTP 401');
});

test.each([
  [401, undefined],
  [404, {errorCode: 4040002}],
  [429, {errorCode: 4290000}],
  [500, {errorCode: 5000000}],
])('rejects on HTTP %i with body %j', async (status, body) => {
  const {url} = await startStoreServer({status, body});

  await expect(verifyWith([url])).rejects.toThrow(`HTTP ${status}`);
});

test('rejects on a malformed response', async () => {
  const {url} = await startStoreServer({status: 200, body: {data: 'none'}});

  await expect(verifyWith([url])).rejects.toMatchObject({name: 'ZodError'});
});

test('rejects after timeoutMs', async () => {
  const {url} = await startStoreServer('timeout');

  await expect(verifyWith([url], {timeoutMs: 50})).rejects.toMatchObject({name: 'TimeoutError'});
});
