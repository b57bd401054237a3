import {zodResolver} from '@hookform/resolvers/zod';
import {signInCodeRequestSchema} from '@sillage/domain/auth/signInInput';
import {LIMITS} from '@sillage/domain/limits';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {FormScreen} from '@/components/blocks/FormScreen/FormScreen';
import {Text} from '@/components/blocks/Text/Text';
import {FormTextField} from '@/components/screens/common/FormTextField/FormTextField';
import {useDependencies} from '@/hooks/useDependencies';
import {useLocale} from '@/hooks/useLocale';
import type {ScreenProps} from '@/routes/routeParams';
import {CallStatus} from '../components/CallStatus';
import {useSignInCall} from '../hooks/useSignInCall';

const formSchema = signInCodeRequestSchema.pick({email: true});

export function SignInEmailScreen({navigation}: ScreenProps<'SignInEmail'>): ReactElement {
  const {t} = useTranslation();
  const {authService} = useDependencies();
  const locale = useLocale();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {email: ''},
  });
  const request = useSignInCall(
    (email: string) => authService.requestCode(email, locale),
    (email) => navigation.navigate('SignInCode', {email}),
  );

  function submitForm(): void {
    void handleSubmit(({email}) => request.run(email))();
  }

  return (
    <FormScreen
      className="gap-6 px-6"
      footer={
        <>
          <CallStatus call={request} onRetry={submitForm} />
          <Button label={t('auth.email.send')} isBusy={request.isPending} onPress={submitForm} />
        </>
      }
    >
      <View className="gap-3">
        <Text role="heading" variant="title">
          {t('auth.email.title')}
        </Text>
        <Text color="muted">{t('auth.email.introduction', LIMITS)}</Text>
      </View>
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email.label')}
        hint={t('auth.email.hint')}
        placeholder={t('auth.email.placeholder')}
        onSubmitEditing={submitForm}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        submitBehavior="submit"
      />
    </FormScreen>
  );
}
