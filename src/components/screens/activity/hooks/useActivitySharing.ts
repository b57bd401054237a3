import type {Activity} from '@sillage/domain/activities/activity';
import {getActivityLink} from '@sillage/domain/links/paths';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '@/hooks/useFormatter';
import {useShareText} from '@/hooks/useShareText';

interface ActivitySharing {
  shareLink: () => void;
  /** For someone outside the app: it holds no exact point, contact or link. */
  sharePlan: () => void;
}

export function useActivitySharing(activity: Activity): ActivitySharing {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const shareText = useShareText();

  // The text may be read days later, when "Tomorrow" would be wrong.
  function formatAbsoluteTime(date: Date): string {
    return t('activity.share.dateTime', {
      date: formatter.formatFullDate(date, activity.timeZone),
      time: formatter.formatTime(date, activity.timeZone),
    });
  }

  return {
    shareLink: () =>
      shareText(
        t('activity.share.link', {
          title: activity.title,
          start: formatAbsoluteTime(activity.startAt),
          commune: activity.areaLabel,
          url: getActivityLink(activity.id),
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
