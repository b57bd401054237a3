import type {ActivityDetails} from '@sillage/domain/activities/activity';
import {hasStarted, isChatWritable, isMinimumNoticeDue} from '@sillage/domain/activities/schedule';
import {isAccepted} from '@sillage/domain/participations/participationRules';
import {isOrganiser} from '@sillage/domain/participations/viewerActions';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getActivityDetailsKey} from '@/cache/queryKeys';
import {Badge} from '@/components/blocks/Badge/Badge';
import {useDependencies} from '@/hooks/useDependencies';
import {useHasUnreadMessages} from '@/hooks/useHasUnreadMessages';
import {useLiveQuery} from '@/hooks/useLiveQuery';
import {usePendingRequests} from '@/hooks/usePendingRequests';
import type {MyActivity} from '@/services/MyActivitiesService/MyActivitiesService';

// Each live badge is a component, so that only the cards that can show it start its listeners.

function RequestsBadge({activityId}: {activityId: string}): ReactElement | null {
  const {t} = useTranslation();
  const {data, hasMore} = usePendingRequests(activityId);
  if (!data?.length) {
    return null;
  }
  const label = t(hasMore ? 'myActivities.manyRequests' : 'myActivities.requests', {
    count: data.length,
  });
  return <Badge tone="highlight" label={label} className="mt-1" />;
}

function UnreadBadge({activityId}: {activityId: string}): ReactElement | null {
  const {t} = useTranslation();
  const {activityService} = useDependencies();
  const {data: details} = useLiveQuery<ActivityDetails | null>({
    queryKey: getActivityDetailsKey(activityId),
    subscribe: (observer) => activityService.watchDetails(activityId, observer),
  });
  const hasUnread = useHasUnreadMessages(activityId, details?.lastMessageAt ?? null);

  return hasUnread ? (
    <Badge icon="chat" label={t('myActivities.newMessages')} className="mt-1" />
  ) : null;
}

export function MyActivityBadges({
  activity,
  participation,
  now,
}: MyActivity & {now: Date}): ReactElement {
  const {t} = useTranslation();
  const isCancelled = activity.status === 'cancelled';
  const isAcceptingRequests = !isCancelled && !hasStarted(activity, now);
  const isInProgress = !isCancelled && hasStarted(activity, now) && now < activity.endAt;

  return (
    <View className="flex-row flex-wrap gap-x-1.5">
      {isCancelled && (
        <Badge tone="danger" label={t('common.capacity.cancelled')} className="mt-1" />
      )}
      {isInProgress && (
        <Badge tone="success" label={t('myActivities.inProgress')} className="mt-1" />
      )}
      {isOrganiser(participation) && isAcceptingRequests && (
        <RequestsBadge activityId={activity.id} />
      )}
      {isAccepted(participation) && isChatWritable(activity, now) && (
        <UnreadBadge activityId={activity.id} />
      )}
      {isMinimumNoticeDue(activity, now) && (
        <Badge tone="warning" label={t('myActivities.minimumNotReached')} className="mt-1" />
      )}
      {activity.type === 'race' && (
        <Badge icon="flag-checkered" label={t('common.activityTypes.race')} className="mt-1" />
      )}
    </View>
  );
}
