import {isChatWritable} from '@sillage/domain/activities/schedule';
import {isAccepted} from '@sillage/domain/participations/participationRules';
import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@/components/blocks/Screen/Screen';
import {ParticipantGate} from '@/components/screens/common/ParticipantGate/ParticipantGate';
import {useActivityAccess} from '@/hooks/useActivityAccess';
import {useFormatter} from '@/hooks/useFormatter';
import {useHeader} from '@/hooks/useHeader';
import {useNow} from '@/hooks/useNow';
import type {ScreenProps} from '@/routes/routeParams';
import {ChatSkeleton} from '../ChatSkeleton/ChatSkeleton';
import {ChatThread} from '../ChatThread/ChatThread';
import {MuteButton} from '../MuteButton/MuteButton';
import {MeetingPointBar} from './components/MeetingPointBar';

export function ActivityChatScreen({route}: ScreenProps<'ActivityChat'>): ReactElement {
  const {activityId} = route.params;
  const {t} = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const access = useActivityAccess(activityId);
  const summary = access.activityQuery.data ?? undefined;
  const hasAccess = isAccepted(access.participationQuery.data ?? null);

  const renderMuteButton = useCallback(() => <MuteButton threadId={activityId} />, [activityId]);
  useHeader({
    title: summary?.title ?? t('chat.title'),
    subtitle:
      summary &&
      t('chat.activitySubtitle', {
        date: formatter.formatDateTime(summary.startAt, summary.timeZone),
        count: summary.acceptedCount,
      }),
    renderAction: hasAccess ? renderMuteButton : undefined,
  });

  return (
    <ParticipantGate
      access={access}
      lockedTitle={t('chat.locked.title')}
      lockedMessage={t('chat.locked.activity')}
      skeleton={<ChatSkeleton />}
    >
      {(activity) => (
        <Screen>
          <ChatThread
            key={activityId}
            thread={{threadType: 'activity', threadId: activityId}}
            isReadOnly={!isChatWritable(activity, now)}
            header={<MeetingPointBar activity={activity} details={access.details} now={now} />}
          />
        </Screen>
      )}
    </ParticipantGate>
  );
}
