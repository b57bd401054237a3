import {dependencies, setUpBackend} from '@tests/support/backend';
import {storeMember} from '@tests/support/storedFixtures';
import type {CallableFunction, CallableRequest} from 'firebase-functions/https';

import type {Caller} from '../Dependencies';
import {FunctionFactory} from '../runtime/FunctionFactory';
import {createAccountFunctions} from './createAccountFunctions';

setUpBackend();

const functions = createAccountFunctions(new FunctionFactory(() => dependencies));

function runCallable(name: string, {uid}: Caller) {
  const request = {data: {}, auth: {uid, token: {firebase: {sign_in_provider: 'custom'}}}};
  return (functions[name] as CallableFunction<unknown, unknown>).run(request as CallableRequest);
}

test('deleteAccount accepts a repeated call from the deleted uid', async () => {
  const member = await storeMember();
  await runCallable('deleteAccount', member);

  await expect(runCallable('deleteAccount', member)).resolves.toBeUndefined();
});

test('exportAccountData rejects the deleted uid with account_disabled', async () => {
  const member = await storeMember();
  await runCallable('deleteAccount', member);

  await expect(runCallable('exportAccountData', member)).rejects.toMatchObject({
    details: {reason: 'account_disabled'},
  });
});
