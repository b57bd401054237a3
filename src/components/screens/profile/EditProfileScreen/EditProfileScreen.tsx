import type {ProfileInput} from '@sillage/domain/users/profileInput';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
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
  const leaveSavedForm = useDiscardGuard(form.formState.isDirty);
  const saving = useAction({
    perform: (input: ProfileInput) => profileService.updateProfile(profile.id, input),
    successMessage: t('profile.saved'),
    onSuccess: () => leaveSavedForm(() => navigation.goBack()),
  });
  useHeader({title: t('profile.edit')});

  return <ProfileForm form={form} saving={saving} />;
}
