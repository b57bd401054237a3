import type {CallableInput, CallableResult} from '@sillage/domain/callables/callables';
import {getAuth} from 'firebase-admin/auth';

import type {AnonymousCaller, Dependencies} from '../Dependencies';
import {assertAccountActive} from '../runtime/authenticateCaller';
import {createRefusal} from '../runtime/refusals';
import {findOrCreateUserId} from './signInAccount';
import {redeemSignInCode} from './signInCode';

export async function verifySignInCode(
  dependencies: Dependencies,
  _caller: AnonymousCaller,
  {email, code}: CallableInput<'verifySignInCode'>,
): Promise<CallableResult<'verifySignInCode'>> {
  if (!(await redeemSignInCode(dependencies, email, code))) {
    throw createRefusal('code_rejected', 'The code is wrong, expired or already used');
  }
  const uid = await findOrCreateUserId(dependencies.hashKey, email);
  await assertAccountActive({uid});
  return {token: await getAuth().createCustomToken(uid)};
}
