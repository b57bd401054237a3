import type {Ref} from 'react';
import type {View} from 'react-native';
import type {ActivityFormApi} from '../values/ActivityFormValues';

/** `retry` follows a publication with no answer: it may exist, with its group and its series. */
export type FormMode = 'create' | 'retry' | 'edit';

export interface SectionProps {
  form: ActivityFormApi;
  mode: FormMode;
  /** Attached to the section's root, to scroll to its error. */
  ref: Ref<View>;
}
