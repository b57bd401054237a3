import {isToday} from 'date-fns';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/blocks/Banner/Banner';
import {useFormatter} from '@/hooks/useFormatter';
import {useIsOnline} from '@/hooks/useIsOnline';

interface OfflineBannerProps {
  /** The query's `dataUpdatedAt`. */
  updatedAt: number;
  className?: string;
}

export function OfflineBanner({updatedAt, className}: OfflineBannerProps): ReactElement | null {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isOnline = useIsOnline();

  if (isOnline || updatedAt === 0) {
    return null;
  }
  const date = new Date(updatedAt);
  const time = isToday(date) ? formatter.formatTime(date) : formatter.formatDateTime(date);
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={t('shell.offline.banner', {time})}
      className={className}
    />
  );
}
