import type {CallableInput, CallableResult} from '@sillage/domain/callables/callables';

import type {Caller, Dependencies} from '../Dependencies';

export async function findCommune(
  {addressDirectory}: Dependencies,
  _caller: Caller,
  point: CallableInput<'findCommune'>,
): Promise<CallableResult<'findCommune'>> {
  const commune = await addressDirectory.findNearestCommune(point);
  return {commune: commune?.name ?? null};
}
