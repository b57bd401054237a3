import type {Activity, ActivityDetails} from '@sillage/domain/activities/activity';
import {getActivityLink} from '@sillage/domain/links/paths';
import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {useConfirmation} from '@/hooks/useConfirmation';
import {useDependencies} from '@/hooks/useDependencies';
import {useToast} from '@/hooks/useToast';

/** Opens the phone's event editor, and offers Settings if the permission is denied. */
export function useCalendarEntry(): (activity: Activity, details: ActivityDetails) => void {
  const {t} = useTranslation();
  const {calendar, externalApps} = useDependencies();
  const requestConfirmation = useConfirmation();
  const toast = useToast();

  async function offerSettings(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('activity.calendar.deniedTitle'),
      message: t('activity.calendar.deniedMessage'),
      confirmLabel: t('activity.calendar.openSettings'),
    });
    if (isConfirmed) {
      await externalApps.openSettings();
    }
  }

  async function addEvent(activity: Activity, {meetLabel}: ActivityDetails): Promise<void> {
    const {areaLabel} = activity;
    const result = await calendar.addEvent({
      title: activity.title,
      startDate: activity.startAt,
      endDate: activity.endAt,
      timeZone: activity.timeZone,
      location: meetLabel.includes(areaLabel) ? meetLabel : `${meetLabel}, ${areaLabel}`,
      notes: compact([activity.notes, getActivityLink(activity.id)]).join('\n\n'),
    });
    if (result === 'denied') {
      await offerSettings();
    }
  }

  return (activity, details) => {
    addEvent(activity, details).catch(() => toast.showError(t('activity.calendar.failed')));
  };
}
