import type {ProfileInput, profileInputSchema} from '@sillage/domain/users/profileInput';
import type {Control} from 'react-hook-form';
import type {z} from 'zod';

export type ProfileFormValues = z.input<typeof profileInputSchema>;

export interface ProfileFieldProps {
  control: Control<ProfileFormValues, unknown, ProfileInput>;
}
