import {
  CALLABLE_INPUT_SCHEMAS,
  type CallableInput,
  type CallableName,
} from '@sillage/domain/callables/callables';
import {toFieldErrors} from '@sillage/domain/validation/validationCode';
import {cloneDeepWith} from 'es-toolkit';

import {createInputRefusal} from './refusals';

/** An emoji cut in two has no UTF-8 encoding, and its write would be retried until the timeout. */
function replaceLoneSurrogates(value: unknown): string | undefined {
  return typeof value === 'string' ? value.toWellFormed() : undefined;
}

export function parseCallableInput<Name extends CallableName>(
  name: Name,
  payload: unknown,
): CallableInput<Name> {
  const result = CALLABLE_INPUT_SCHEMAS[name].safeParse(payload);
  if (!result.success) {
    throw createInputRefusal(toFieldErrors(result.error));
  }
  return cloneDeepWith(result.data, replaceLoneSurrogates) as CallableInput<Name>;
}
