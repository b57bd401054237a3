import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/blocks/Banner/Banner';
import {LiveRegion} from '@/components/blocks/LiveRegion/LiveRegion';
import {Text} from '@/components/blocks/Text/Text';
import {getErrorReason} from '@/utils/errors/readError';

interface PinStatusProps {
  hasPoint: boolean;
  /** Undefined while loading, and null outside the coverage. */
  commune: string | null | undefined;
  error: Error | null;
  isOnline: boolean;
  onRetry: () => void;
}

export function PinStatus({
  hasPoint,
  commune,
  error,
  isOnline,
  onRetry,
}: PinStatusProps): ReactElement {
  const {t} = useTranslation();

  if (commune === null) {
    return <Banner tone="danger" message={t('validation.outside_coverage')} />;
  }
  if (commune === undefined && !isOnline) {
    return <Banner tone="warning" icon="cloud-off-outline" message={t('addresses.offline')} />;
  }
  if (error) {
    return (
      <Banner
        tone="danger"
        message={t(`errors.${getErrorReason(error)}`)}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    );
  }
  return (
    <LiveRegion announcement={commune} className="gap-0.5 px-1">
      <Text variant="cardTitle" color={commune ? 'foreground' : 'muted'} numberOfLines={1}>
        {commune ?? t(hasPoint ? 'addresses.pin.searching' : 'addresses.pin.noPoint')}
      </Text>
      <Text variant="caption" color="muted">
        {t('addresses.pin.hint')}
      </Text>
    </LiveRegion>
  );
}
