import {zodResolver} from '@hookform/resolvers/zod';
import {type ProfileInput, profileInputSchema} from '@sillage/domain/users/profileInput';
import type {User} from '@sillage/domain/users/user';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {formatPhone} from '@/utils/format/formatPhone';
import type {ProfileFormValues} from '../profileFormValues';

export type ProfileFormApi = UseFormReturn<ProfileFormValues, unknown, ProfileInput>;

export function useProfileForm(profile?: User): ProfileFormApi {
  return useForm({
    resolver: zodResolver(profileInputSchema),
    defaultValues: {
      alias: profile?.alias ?? '',
      level: profile?.level,
      sports: profile?.sports ?? [],
      homeLat: profile?.homeLat ?? null,
      homeLon: profile?.homeLon ?? null,
      homeLabel: profile?.homeLabel ?? null,
      phone: formatPhone(profile?.phone ?? ''),
      contactEmail: profile?.contactEmail ?? '',
    },
  });
}
