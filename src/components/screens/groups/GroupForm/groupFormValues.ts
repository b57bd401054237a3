import type {CallableInput, CallablePayload} from '@sillage/domain/callables/callables';
import type {Control} from 'react-hook-form';

export type GroupFormValues = CallablePayload<'createGroup'>;
export type GroupInput = CallableInput<'createGroup'>;

export interface GroupFieldProps {
  control: Control<GroupFormValues, unknown, GroupInput>;
}
