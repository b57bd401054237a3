import type {Activity} from '@sillage/domain/activities/activity';
import type {Capacity} from '@sillage/domain/activities/capacity';
import {getCurrentStatus} from '@sillage/domain/activities/schedule';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '@/components/blocks/Badge/Badge';
import {getCapacityLabel} from './getCapacityLabel';

const STATUS_TONES = {
  open: 'success',
  full: 'neutral',
  cancelled: 'danger',
  past: 'neutral',
} as const;

export function CapacityBadge({
  activity,
}: {
  activity: Capacity & Pick<Activity, 'status' | 'endAt'>;
}): ReactElement {
  const {t} = useTranslation();
  const status = getCurrentStatus(activity, new Date());
  return <Badge tone={STATUS_TONES[status]} label={getCapacityLabel(t, activity, status)} />;
}
