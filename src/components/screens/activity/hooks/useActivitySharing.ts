import type {Activity} from '@sillage/domain/activities/activity';
import {getActivityPath, LINK_PREFIX} from '@sillage/domain/links/paths';
import {useTranslation} from 'react-i18next';
import {useDependencies} from '@/hooks/useDependencies';
import {useFormatter} from '@/hooks/useFormatter';
import {useToast} from '@/hooks/useToast';

interface ActivitySharing {
  shareLink: () => void;
  /** For someone outside the app: it holds no exact point, contact or link. */
  sharePlan: () => void;
}

export function useActivitySharing(activity: Activity): ActivitySharing {
  const {t} = useTranslation();
  const {shareSheet} = useDependencies();
  const formatter = useFormatter();
  const toast = useToast();

  // The text may be read days later, when "Tomorrow" would be wrong.
  function formatAbsoluteTime(date: Date): string {
    return t('activity.share.dateTime', {
      date: formatter.formatFullDate(date, activity.timeZone),
      time: formatter.formatTime(date, activity.timeZone),
    });
  }

  function shareText(text: string): void {
    shareSheet.shareText(text).catch(() => toast.showError(t('activity.share.failed')));
  }

  return {
    shareLink: () =>
      shareText(
        t('activity.share.link', {
          title: activity.title,
          start: formatAbsoluteTime(activity.startAt),
          commune: activity.areaLabel,
          url: LINK_PREFIX + getActivityPath(activity.id),
        }),
      ),
    sharePlan: () =>
      shareText(
        t('activity.share.plan', {
          sport: formatter.formatSport(activity.sport),
          commune: activity.areaLabel,
          start: formatAbsoluteTime(activity.startAt),
          end: formatAbsoluteTime(activity.endAt),
        }),
      ),
  };
}
