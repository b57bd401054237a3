import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/blocks/Banner/Banner';
import type {SignInCall} from '../hooks/useSignInCall';

interface CallStatusProps {
  call: Pick<SignInCall<never>, 'isSlow' | 'errorReason'>;
  onRetry: () => void;
}

/** Offers a retry while the call is slow, and names the cause once it has failed. */
export function CallStatus({call, onRetry}: CallStatusProps): ReactElement | null {
  const {t} = useTranslation();
  const action = {label: t('common.retry'), onPress: onRetry};

  if (call.isSlow) {
    return (
      <Banner
        isAnnounced
        tone="warning"
        icon="timer-sand"
        message={t('auth.slow')}
        action={action}
      />
    );
  }
  switch (call.errorReason) {
    case null:
    case 'code_rejected':
      return null;
    case 'rate_limited':
      return <Banner tone="danger" message={t('auth.rateLimited')} />;
    case 'account_disabled':
      return <Banner tone="danger" message={t('errors.account_disabled')} />;
    default:
      return <Banner tone="danger" message={t(`errors.${call.errorReason}`)} action={action} />;
  }
}
