import {getViewerActions} from '@sillage/domain/participations/viewerActions';
import type {ReactElement} from 'react';
import {Screen} from '@/components/blocks/Screen/Screen';
import {useActivityAccess} from '@/hooks/useActivityAccess';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useNow} from '@/hooks/useNow';
import type {ScreenProps} from '@/routes/routeParams';
import {ActivityContent} from './components/ActivityContent';
import {ActivityPlaceholder} from './components/ActivityPlaceholder';
import {useKnownGroupId} from './hooks/useKnownGroupId';

export function ActivityDetailScreen({route}: ScreenProps<'ActivityDetail'>): ReactElement {
  const {activityId} = route.params;
  const {activityQuery, participationQuery, details} = useActivityAccess(activityId);
  const now = useNow();
  const isOnline = useIsOnline();
  const activity = activityQuery.data;
  const participation = participationQuery.data ?? null;
  const groupId = useKnownGroupId(activity);

  if (!activity) {
    return <ActivityPlaceholder query={activityQuery} groupId={groupId} />;
  }
  const actions = getViewerActions(activity, participation, now);
  return (
    <Screen>
      <ActivityContent
        view={{activity, participation, details, actions, now}}
        isViewerLoading={isOnline && participationQuery.data === undefined}
        updatedAt={activityQuery.dataUpdatedAt}
      />
    </Screen>
  );
}
