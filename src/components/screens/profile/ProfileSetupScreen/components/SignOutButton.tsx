import type {ReactElement} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {useConfirmation} from '@/hooks/useConfirmation';
import {useSignOut} from '@/hooks/useSignOut';
import type {ProfileFieldProps} from '../../ProfileForm/profileFormValues';

/** Asks first if the form has changed. A sign-out is no navigation that `DiscardGuard` can stop. */
export function SignOutButton({control}: ProfileFieldProps): ReactElement {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  const signOut = useSignOut();
  const {isDirty} = useFormState({control});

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
    <Button
      variant="secondary"
      size="small"
      label={t('settings.signOut.label')}
      isBusy={signOut.isPending}
      onPress={() => void handleSignOut()}
    />
  );
}
