import {type ActivityVersion, getChangedFields} from '@sillage/domain/activities/activityChanges';
import {distanceKmSchema} from '@sillage/domain/activities/activityInput';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/blocks/Banner/Banner';
import type {ActivityFormApi} from '../../values/ActivityFormValues';

interface ChangeNoticeProps {
  form: ActivityFormApi;
  previous: ActivityVersion;
  recipientCount: number;
}

export function ChangeNotice({
  form,
  previous,
  recipientCount,
}: ChangeNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  const [startAt, meetLat, meetLon, meetLabel, distanceText] = useWatch({
    control: form.control,
    name: ['startAt', 'meetLat', 'meetLon', 'meetLabel', 'distanceKm'],
  });
  const changedFields = getChangedFields(previous, {
    startAt: new Date(startAt),
    meetLat: meetLat ?? previous.meetLat,
    meetLon: meetLon ?? previous.meetLon,
    meetLabel: meetLabel.trim(),
    distanceKm: distanceKmSchema.safeParse(distanceText).data ?? previous.distanceKm,
  });

  if (recipientCount === 0 || changedFields.length === 0) {
    return null;
  }
  return (
    <Banner
      icon="bell-ring-outline"
      message={t('activityForm.edit.notice', {count: recipientCount})}
    />
  );
}
