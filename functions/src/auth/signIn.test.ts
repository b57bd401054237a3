import {dependencies, setUpBackend} from '@tests/support/backend';
import {storeTombstone} from '@tests/support/storedFixtures';
import {TEST_NOW} from '@tests/support/TestClock';
import {addHours, addMinutes, subMilliseconds} from 'date-fns';
import {range} from 'es-toolkit';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {decodeJwt} from 'jose';

import {parseCallableInput} from '../runtime/parseCallableInput';
import {requestSignInCode} from './requestSignInCode';
import {eraseSignInState, findSignInEmail} from './signInAccount';
import {verifySignInCode} from './verifySignInCode';

setUpBackend();

const EMAIL = 'nora@example.org';
const CALLER = {ipAddress: '192.0.2.1'};
const CODE_REJECTED = {details: {reason: 'code_rejected'}};
const RATE_LIMITED = {details: {reason: 'rate_limited'}};

async function requestCode(email = EMAIL, caller = CALLER): Promise<string> {
  const input = parseCallableInput('requestSignInCode', {email, locale: 'en'});
  await requestSignInCode(dependencies, caller, input);
  return String(dependencies.mailer.sentMails.at(-1)?.subject.slice(0, 6));
}

async function verifyCode(code: string, email = EMAIL): Promise<string> {
  const input = parseCallableInput('verifySignInCode', {email, code});
  const {token} = await verifySignInCode(dependencies, CALLER, input);
  return String(decodeJwt(token).uid);
}

async function signIn(email = EMAIL): Promise<string> {
  return verifyCode(await requestCode(email), email);
}

function getWrongCode(code: string): string {
  return String((Number(code) + 1) % 1_000_000).padStart(6, '0');
}

async function requestCodesAt(dates: Date[]) {
  for (const date of dates) {
    dependencies.clock.setNow(date);
    await requestCode();
  }
}

function requestCodeWithSmtpDown() {
  const mailer = {sendMail: () => Promise.reject(new Error('ECONNREFUSED'))};
  return requestSignInCode({...dependencies, mailer}, CALLER, {email: EMAIL, locale: 'en'});
}

async function serialiseCollection(collectionId: string): Promise<string> {
  const {docs} = await getFirestore().collection(collectionId).get();
  return JSON.stringify(docs.map((snapshot) => [snapshot.id, snapshot.data()]));
}

describe('requestSignInCode', () => {
  test.each([
    ['fr', /^\d{6} est ton code Sillage$/],
    ['en', /^\d{6} is your Sillage code$/],
  ] as const)('sends the code in locale %s', async (locale, expectedSubject) => {
    await requestSignInCode(dependencies, CALLER, {email: EMAIL, locale});

    expect(dependencies.mailer.sentMails).toMatchObject([
      {to: EMAIL, subject: expect.stringMatching(expectedSubject)},
    ]);
  });

  test('stores no address, IP address or code in clear text', async () => {
    const code = await requestCode();

    const documents = await Promise.all(['signInCodes', 'rateLimits'].map(serialiseCollection));

    expect(documents.join()).not.toMatch(new RegExp(`${EMAIL}|${CALLER.ipAddress}|"${code}"`));
  });

  test('rejects with mail_unavailable when SMTP is down', async () => {
    await expect(requestCodeWithSmtpDown()).rejects.toMatchObject({
      details: {reason: 'mail_unavailable'},
    });
  });

  test('keeps the previous code valid when SMTP is down', async () => {
    const code = await requestCode();

    await Promise.allSettled([requestCodeWithSmtpDown()]);

    await expect(verifyCode(code)).resolves.toHaveLength(36);
  });

  test('rejects the 6th request for an address within an hour', async () => {
    await requestCodesAt(range(5).map(() => TEST_NOW));

    await expect(requestCode()).rejects.toMatchObject(RATE_LIMITED);
  });

  test('accepts the 6th request for an address an hour later', async () => {
    await requestCodesAt([...range(5).map(() => TEST_NOW), addHours(TEST_NOW, 1)]);

    expect(dependencies.mailer.sentMails).toHaveLength(6);
  });

  test('rejects the 21st request for an address within a day', async () => {
    await requestCodesAt(range(20).map((hours) => addHours(TEST_NOW, hours)));

    await expect(requestCode()).rejects.toMatchObject(RATE_LIMITED);
  });

  test('rejects the 101st request from an IP address within an hour', async () => {
    for (const index of range(100)) {
      await requestCode(`member${index}@example.org`);
    }

    await expect(requestCode()).rejects.toMatchObject(RATE_LIMITED);
  });
});

describe('verifySignInCode', () => {
  test('resolves the same address in another case to the same account', async () => {
    expect(await signIn(' Nora@Example.org ')).toBe(await signIn(EMAIL));
  });

  test('resolves two addresses to two accounts', async () => {
    expect(await signIn('camille@example.org')).not.toBe(await signIn(EMAIL));
  });

  test('ignores an Auth user that set its email to the address', async () => {
    const otherUserId = await signIn('camille@example.org');
    await getAuth().updateUser(otherUserId, {email: EMAIL});

    expect(await signIn()).not.toBe(otherUserId);
  });

  test('accepts a code pasted with a space', async () => {
    const code = await requestCode();

    await expect(verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`)).resolves.toHaveLength(36);
  });

  test('rejects a code that was already used', async () => {
    const code = await requestCode();
    await verifyCode(code);

    await expect(verifyCode(code)).rejects.toMatchObject(CODE_REJECTED);
  });

  test('rejects a code sent to another address', async () => {
    const code = await requestCode('camille@example.org');

    await expect(verifyCode(code)).rejects.toMatchObject(CODE_REJECTED);
  });

  test('accepts a code 1 ms before it expires', async () => {
    const code = await requestCode();
    dependencies.clock.setNow(subMilliseconds(addMinutes(TEST_NOW, 10), 1));

    await expect(verifyCode(code)).resolves.toHaveLength(36);
  });

  test('rejects a code after 10 minutes', async () => {
    const code = await requestCode();
    dependencies.clock.setNow(addMinutes(TEST_NOW, 10));

    await expect(verifyCode(code)).rejects.toMatchObject(CODE_REJECTED);
  });

  test('accepts the right code after 2 wrong ones', async () => {
    const code = await requestCode();
    await Promise.allSettled([verifyCode(getWrongCode(code))]);
    await Promise.allSettled([verifyCode(getWrongCode(code))]);

    await expect(verifyCode(code)).resolves.toHaveLength(36);
  });

  test('rejects the right code after 3 concurrent wrong ones', async () => {
    const code = await requestCode();
    await Promise.allSettled(range(3).map(() => verifyCode(getWrongCode(code))));

    await expect(verifyCode(code)).rejects.toMatchObject(CODE_REJECTED);
  });

  test('rejects a disabled account with account_disabled after the right code', async () => {
    await storeTombstone(await signIn());

    await expect(signIn()).rejects.toMatchObject({details: {reason: 'account_disabled'}});
  });

  test('rejects a disabled account with code_rejected after a wrong code', async () => {
    await storeTombstone(await signIn());

    const result = verifyCode(getWrongCode(await requestCode()));

    await expect(result).rejects.toMatchObject(CODE_REJECTED);
  });
});

describe('signInAccount', () => {
  test('findSignInEmail returns the normalised address', async () => {
    expect(await findSignInEmail(await signIn(' Nora@Example.org '))).toBe(EMAIL);
  });

  test.each(['userIdsByEmail', 'signInCodes', 'codesPerAddress'])(
    'eraseSignInState leaves no %s document',
    async (pathPart) => {
      const userId = await signIn();
      await requestCode();

      await eraseSignInState(userId);

      const collections = await getFirestore().listCollections();
      const references = await Promise.all(collections.map((ref) => ref.listDocuments()));
      expect(references.flat().filter(({path}) => path.includes(pathPart))).toHaveLength(0);
    },
  );

  test('an address gets a new account after eraseSignInState', async () => {
    const userId = await signIn();

    await eraseSignInState(userId);

    expect(await signIn()).not.toBe(userId);
  });
});
