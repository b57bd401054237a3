import {LIMITS} from '@sillage/domain/limits';
import {type ReactElement, useState} from 'react';
import {Trans, useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {FieldError} from '@/components/blocks/FieldError/FieldError';
import {FormScreen} from '@/components/blocks/FormScreen/FormScreen';
import {LiveRegion} from '@/components/blocks/LiveRegion/LiveRegion';
import {Text} from '@/components/blocks/Text/Text';
import {useColors} from '@/hooks/useColors';
import {useDependencies} from '@/hooks/useDependencies';
import {useLocale} from '@/hooks/useLocale';
import {useToast} from '@/hooks/useToast';
import type {ScreenProps} from '@/routes/routeParams';
import {CallStatus} from '../components/CallStatus';
import {useSignInCall} from '../hooks/useSignInCall';
import {CodeInput} from './components/CodeInput';

export function SignInCodeScreen({navigation, route}: ScreenProps<'SignInCode'>): ReactElement {
  const {email} = route.params;
  const {t} = useTranslation();
  const {authService} = useDependencies();
  const colors = useColors();
  const locale = useLocale();
  const toast = useToast();
  const [code, setCode] = useState('');
  const verification = useSignInCall((input: string) => authService.signInWithCode(email, input));
  const request = useSignInCall(
    () => authService.requestCode(email, locale),
    () => {
      setCode('');
      verification.reset();
      toast.showSuccess(t('auth.code.resent'));
    },
  );
  const isRejected = verification.errorReason === 'code_rejected';

  function handleChange(nextCode: string): void {
    if (nextCode === code) {
      return;
    }
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === LIMITS.signInCodeLength) {
      verification.run(nextCode);
    }
  }

  return (
    <FormScreen className="gap-6 px-6">
      <View className="gap-3">
        <Text role="heading" variant="title">
          {t('auth.code.title')}
        </Text>
        <Text color="muted">
          <Trans
            i18nKey="auth.code.introduction"
            values={{...LIMITS, email}}
            components={{address: <Text variant="bodyStrong" />}}
          />
        </Text>
      </View>
      <View className="gap-3">
        <CodeInput code={code} isInvalid={isRejected} onChange={handleChange} />
        {isRejected && <FieldError message={t('errors.code_rejected')} />}
        {verification.isPending && (
          <LiveRegion
            role="status"
            announcement={t('auth.code.checking')}
            className="flex-row items-center gap-2"
          >
            <ActivityIndicator aria-hidden size="small" color={colors.primary} />
            <Text variant="label">{t('auth.code.checking')}</Text>
          </LiveRegion>
        )}
        {!verification.isPending && !verification.errorReason && (
          <Text variant="caption" color="muted">
            {t('auth.code.hint')}
          </Text>
        )}
        <CallStatus call={verification} onRetry={() => verification.run(code)} />
        <CallStatus call={request} onRetry={() => request.run()} />
      </View>
      <View className="gap-3">
        <Button
          variant={isRejected ? 'primary' : 'secondary'}
          label={t('auth.code.resend')}
          isBusy={request.isPending}
          onPress={request.run}
        />
        <Button
          variant={isRejected ? 'secondary' : 'text'}
          label={t('auth.code.changeAddress')}
          onPress={() => navigation.goBack()}
        />
      </View>
    </FormScreen>
  );
}
