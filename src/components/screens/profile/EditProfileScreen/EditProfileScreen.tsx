import type {ProfileInput} from '@sillage/domain/users/profileInput';
import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DiscardGuard,
  type DiscardGuardRef,
} from '@/components/screens/common/DiscardGuard/DiscardGuard';
import {useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';
import {useHeader} from '@/hooks/useHeader';
import {useProfile} from '@/hooks/useProfile';
import type {ScreenProps} from '@/routes/routeParams';
import {useProfileForm} from '../ProfileForm/hooks/useProfileForm';
import {ProfileForm} from '../ProfileForm/ProfileForm';

export function EditProfileScreen({navigation}: ScreenProps<'EditProfile'>): ReactElement {
  const {t} = useTranslation();
  const {profileService} = useDependencies();
  const profile = useProfile();
  const form = useProfileForm(profile);
  const guardRef = useRef<DiscardGuardRef>(null);
  const saving = useAction({
    perform: (input: ProfileInput) => profileService.updateProfile(profile.id, input),
    successMessage: t('profile.saved'),
    onSuccess: () => guardRef.current?.leaveSavedForm(() => navigation.goBack()),
  });
  useHeader({title: t('profile.edit')});

  return (
    <>
      <DiscardGuard control={form.control} ref={guardRef} />
      <ProfileForm form={form} saving={saving} />
    </>
  );
}
