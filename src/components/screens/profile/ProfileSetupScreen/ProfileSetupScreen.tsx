import type {ProfileInput} from '@sillage/domain/users/profileInput';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Logo} from '@/components/blocks/Logo/Logo';
import {Text} from '@/components/blocks/Text/Text';
import {useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';
import {useLocale} from '@/hooks/useLocale';
import {useUserId} from '@/hooks/useUserId';
import {useProfileForm} from '../ProfileForm/hooks/useProfileForm';
import {ProfileForm} from '../ProfileForm/ProfileForm';
import {SignOutButton} from './components/SignOutButton';

export function ProfileSetupScreen(): ReactElement {
  const {t} = useTranslation();
  const {profileService} = useDependencies();
  const userId = useUserId();
  const locale = useLocale();
  const form = useProfileForm();
  const saving = useAction({
    perform: (input: ProfileInput) => profileService.createProfile(userId, input, locale),
  });

  return (
    <ProfileForm
      form={form}
      saving={saving}
      header={
        <View className="gap-2">
          <View className="flex-row flex-wrap items-center justify-between pb-2">
            <Logo />
            <SignOutButton control={form.control} />
          </View>
          <Text role="heading" variant="title">
            {t('profile.setup.title')}
          </Text>
          <Text color="muted">{t('profile.setup.introduction')}</Text>
        </View>
      }
    />
  );
}
