import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BottomBar} from '@/components/blocks/BottomBar/BottomBar';
import {Button} from '@/components/blocks/Button/Button';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {useHasUnreadMessages} from '@/hooks/useHasUnreadMessages';
import {useOpenActivityForm} from '@/hooks/useOpenActivityForm';
import {usePendingRequests} from '@/hooks/usePendingRequests';
import type {ActivityView} from '../ActivityView';
import {useExitAction} from '../hooks/useExitAction';
import {useIsCompact} from '../hooks/useIsCompact';

function RequestsButton({activityId}: {activityId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: requests = [], hasMore} = usePendingRequests(activityId);
  const total = hasMore ? `${requests.length}+` : String(requests.length);

  return (
    <Button
      label={
        requests.length > 0
          ? t('activity.actions.requestsWithCount', {total})
          : t('activity.actions.requests')
      }
      onPress={() => navigation.navigate('Requests', {activityId})}
      className="grow"
    />
  );
}

function ChatButton({view: {activity, details, actions}}: {view: ActivityView}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasUnread = useHasUnreadMessages(activity.id, details?.lastMessageAt ?? null);
  const isCompact = useIsCompact();
  const isPrimary = !actions.canManageRequests;
  const accessibleName = t(hasUnread ? 'activity.actions.chatUnread' : 'activity.actions.chat');
  const openChat = (): void => navigation.navigate('ActivityChat', {activityId: activity.id});

  if (isCompact && !isPrimary) {
    return (
      <IconButton
        variant="round"
        icon="chat-outline"
        label={accessibleName}
        hasDot={hasUnread}
        onPress={openChat}
        className="h-[52px] w-[52px]"
      />
    );
  }
  return (
    <View className="grow">
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        icon={isPrimary ? 'chat-outline' : undefined}
        label={t('activity.actions.chat')}
        aria-label={accessibleName}
        onPress={openChat}
      />
      {hasUnread && (
        <View className="absolute -right-1 -top-1 h-4 w-4 rounded-full border-2 border-card bg-run" />
      )}
    </View>
  );
}

function CarpoolButton({view: {activity, actions}}: {view: ActivityView}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const props = {
    label: t('activity.actions.carpool'),
    onPress: () => navigation.navigate('Carpool', {activityId: activity.id}),
  };

  return isCompact ? (
    <IconButton {...props} variant="round" icon="car-outline" className="h-[52px] w-[52px]" />
  ) : (
    <Button
      {...props}
      variant="secondary"
      icon={actions.canManageRequests ? undefined : 'car-outline'}
      className="grow"
    />
  );
}

/** For the organiser and accepted members. */
export function MemberActionBar({view}: {view: ActivityView}): ReactElement {
  const {activity, actions} = view;
  const {t} = useTranslation();
  const openActivityForm = useOpenActivityForm();
  const departure = useExitAction('leave', activity.id);

  return (
    <BottomBar className="flex-row flex-wrap">
      {actions.canManageRequests && <RequestsButton activityId={activity.id} />}
      <ChatButton view={view} />
      {actions.canCarpool && <CarpoolButton view={view} />}
      {actions.canLeave && actions.canPrepare && (
        <Button
          variant="danger"
          label={t('activity.actions.leave')}
          isBusy={departure.isPending}
          onPress={departure.run}
        />
      )}
      {actions.canProposeAgain && !actions.canPrepare && (
        <Button
          variant="secondary"
          icon="repeat"
          label={t('activity.actions.proposeAgain')}
          onPress={() => openActivityForm({templateActivityId: activity.id})}
          className="grow"
        />
      )}
    </BottomBar>
  );
}
