import type {ActivityStatus} from '@sillage/domain/activities/activity';
import {getRemainingCapacity, type Capacity} from '@sillage/domain/activities/capacity';
import type {TFunction} from 'i18next';

export function getCapacityLabel(t: TFunction, capacity: Capacity, status: ActivityStatus): string {
  if (status !== 'open') {
    return t(`common.capacity.${status}`);
  }
  return capacity.maxParticipants === null
    ? t('common.capacity.unlimited')
    : t('common.capacity.placesLeft', {count: getRemainingCapacity(capacity)});
}
