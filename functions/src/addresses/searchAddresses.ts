import type {CallableInput, CallableResult} from '@sillage/domain/callables/callables';

import type {Caller, Dependencies} from '../Dependencies';

export async function searchAddresses(
  {addressDirectory}: Dependencies,
  _caller: Caller,
  {query, referencePoint}: CallableInput<'searchAddresses'>,
): Promise<CallableResult<'searchAddresses'>> {
  return {results: await addressDirectory.search(query, referencePoint ?? undefined)};
}
