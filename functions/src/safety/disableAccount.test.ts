import {joinActivity, organiseActivity, signIn, signUp} from '@tests/support/accountFixtures';
import {dependencies, setUpBackend} from '@tests/support/backend';
import {storeMember} from '@tests/support/storedFixtures';
import {getAuth} from 'firebase-admin/auth';

import {assertNotDisabled} from '../account/tombstones';
import {getParticipationsRef} from '../firestore/references';
import {assertAccountActive} from '../runtime/authenticateCaller';
import {disableAccount} from './disableAccount';

setUpBackend();

const EMAIL = 'nora@example.org';
const ACCOUNT_DISABLED = {details: {reason: 'account_disabled'}};

test.each([
  ['callables', assertAccountActive],
  ['deleteAccount', assertNotDisabled],
  ['sign-in', () => signIn(EMAIL)],
])('makes %s refuse the account', async (_name, attempt) => {
  const member = await signUp(EMAIL);

  await disableAccount(dependencies, member.uid, 'spam');

  await expect(attempt(member)).rejects.toMatchObject(ACCOUNT_DISABLED);
});

test('disables the Auth user', async () => {
  const {uid} = await signUp(EMAIL);

  await disableAccount(dependencies, uid, 'spam');

  expect((await getAuth().getUser(uid)).disabled).toBe(true);
});

test('deletes the participation that opens the details and the chat', async () => {
  const [member, organiser] = await Promise.all([signUp(EMAIL), storeMember()]);
  const activityId = await organiseActivity(organiser);
  await joinActivity(activityId, organiser, member);

  await disableAccount(dependencies, member.uid, 'spam');

  expect((await getParticipationsRef(activityId).doc(member.uid).get()).exists).toBe(false);
});

test.each([
  ['en', 'harassment'],
  ['fr', 'harcèlement'],
] as const)('e-mails the reason in locale %s', async (locale, expectedText) => {
  const {uid} = await signUp(EMAIL, {locale});

  await disableAccount(dependencies, uid, 'harassment');

  expect(dependencies.mailer.sentMails.at(-1)).toMatchObject({
    to: EMAIL,
    text: expect.stringContaining(expectedText),
  });
});

test('rejects an unknown userId', async () => {
  await expect(disableAccount(dependencies, 'missing', 'spam')).rejects.toThrow('userId missing');
});
