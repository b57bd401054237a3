import {
  CALLABLE_INPUT_SCHEMAS,
  type CallableInput,
  type CallableName,
} from '@sillage/domain/callables/callables';
import {toFieldErrors} from '@sillage/domain/validation/validationCode';

import {createInputRefusal} from './refusals';

export function parseCallableInput<Name extends CallableName>(
  name: Name,
  payload: unknown,
): CallableInput<Name> {
  const result = CALLABLE_INPUT_SCHEMAS[name].safeParse(payload);
  if (!result.success) {
    throw createInputRefusal(toFieldErrors(result.error));
  }
  return result.data as CallableInput<Name>;
}
