import {isMinimumNoticeDue} from '@sillage/domain/activities/schedule';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/blocks/Banner/Banner';
import type {IconName} from '@/components/blocks/Icon/Icon';
import type {Tone} from '@/theme/tones';
import type {ActivityView} from '../ActivityView';
import {getStatusNotice, type StatusNotice} from '../getStatusNotice';

const APPEARANCES: Record<StatusNotice, {tone: Tone; icon: IconName}> = {
  cancelled: {tone: 'danger', icon: 'calendar-remove-outline'},
  past: {tone: 'neutral', icon: 'flag-checkered'},
  started: {tone: 'neutral', icon: 'timer-outline'},
  inProgress: {tone: 'success', icon: 'timer-outline'},
  pending: {tone: 'neutral', icon: 'bell-outline'},
  pendingFull: {tone: 'neutral', icon: 'account-group-outline'},
  refused: {tone: 'warning', icon: 'information-outline'},
  removed: {tone: 'warning', icon: 'information-outline'},
  full: {tone: 'neutral', icon: 'account-group-outline'},
};

export function ActivityNotices({view}: {view: ActivityView}): ReactElement {
  const {t} = useTranslation();
  const {activity, now} = view;
  const notice = getStatusNotice(view);
  const missingCount = (activity.minParticipants ?? 0) - activity.acceptedCount;

  return (
    <>
      {notice && <Banner {...APPEARANCES[notice]} message={t(`activity.notices.${notice}`)} />}
      {isMinimumNoticeDue(activity, now) && (
        <Banner
          tone="warning"
          icon="account-alert-outline"
          message={t('activity.notices.minimum', {count: missingCount})}
        />
      )}
    </>
  );
}
