import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '@/components/blocks/IconTile/IconTile';
import {StateMessage} from '@/components/blocks/StateMessage/StateMessage';

interface ErrorStateProps {
  /** The translated cause. */
  message: string;
  onRetry: () => void;
  title?: string;
  isRetrying?: boolean;
  isOffline?: boolean;
  isInline?: boolean;
}

export function ErrorState({
  title,
  onRetry,
  isRetrying,
  isOffline = false,
  ...props
}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  return (
    <StateMessage
      illustration={
        <IconTile
          icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
          color={isOffline ? 'warning' : 'danger'}
          size={72}
        />
      }
      title={title ?? t(isOffline ? 'common.states.offline' : 'common.states.error')}
      action={{label: t('common.retry'), onPress: onRetry, isBusy: isRetrying}}
      {...props}
    />
  );
}
