import type {ProfileInput} from '@sillage/domain/users/profileInput';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Logo} from '@/components/blocks/Logo/Logo';
import {Text} from '@/components/blocks/Text/Text';
import {useAction} from '@/hooks/useAction';
import {useConfirmation} from '@/hooks/useConfirmation';
import {useDependencies} from '@/hooks/useDependencies';
import {useLocale} from '@/hooks/useLocale';
import {useSignOut} from '@/hooks/useSignOut';
import {useUserId} from '@/hooks/useUserId';
import {useProfileForm} from '../ProfileForm/hooks/useProfileForm';
import {ProfileForm} from '../ProfileForm/ProfileForm';

export function ProfileSetupScreen(): ReactElement {
  const {t} = useTranslation();
  const {profileService} = useDependencies();
  const userId = useUserId();
  const locale = useLocale();
  const requestConfirmation = useConfirmation();
  const signOut = useSignOut();
  const form = useProfileForm();
  const {isDirty} = form.formState;
  const saving = useAction({
    perform: (input: ProfileInput) => profileService.createProfile(userId, input, locale),
  });

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t('settings.signOut.title'),
      message: t('shell.discard.message'),
      confirmLabel: t('settings.signOut.label'),
      isDestructive: true,
    });
  }

  async function handleSignOut(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      signOut.run();
    }
  }

  return (
    <ProfileForm
      form={form}
      saving={saving}
      header={
        <View className="gap-2">
          <View className="flex-row flex-wrap items-center justify-between pb-2">
            <Logo />
            <Button
              variant="secondary"
              size="small"
              label={t('settings.signOut.label')}
              isBusy={signOut.isPending}
              onPress={() => void handleSignOut()}
            />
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
