import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {LockedState} from '@/components/blocks/LockedState/LockedState';
import {NotFoundState} from '@/components/blocks/NotFoundState/NotFoundState';
import {Screen} from '@/components/blocks/Screen/Screen';
import {QueryPlaceholder} from '@/components/screens/common/QueryPlaceholder/QueryPlaceholder';
import {useGroupAccess} from '@/hooks/useGroupAccess';
import {useHeader} from '@/hooks/useHeader';
import type {ScreenProps} from '@/routes/routeParams';
import {ChatSkeleton} from '../ChatSkeleton/ChatSkeleton';
import {ChatThread} from '../ChatThread/ChatThread';
import {MuteButton} from '../MuteButton/MuteButton';

export function GroupChatScreen({navigation, route}: ScreenProps<'GroupChat'>): ReactElement {
  const {groupId} = route.params;
  const {t} = useTranslation();
  const {groupQuery, membershipQuery} = useGroupAccess(groupId);
  const group = groupQuery.data;
  const hasAccess = group !== null && membershipQuery.data?.status === 'active';
  const backAction = {label: t('common.back'), onPress: () => navigation.goBack()};

  const renderMuteButton = useCallback(() => <MuteButton threadId={groupId} />, [groupId]);
  useHeader({
    title: group?.name ?? t('chat.title'),
    subtitle: group ? t('chat.groupSubtitle', {count: group.memberCount}) : undefined,
    renderAction: hasAccess ? renderMuteButton : undefined,
  });

  function renderContent(): ReactElement {
    if (hasAccess) {
      return <ChatThread key={groupId} thread={{threadType: 'group', threadId: groupId}} />;
    }
    if (group === null) {
      return <NotFoundState title={t('errors.not_found')} secondaryAction={backAction} />;
    }
    if (membershipQuery.data === undefined) {
      return <QueryPlaceholder query={membershipQuery} skeleton={<ChatSkeleton />} />;
    }
    return (
      <LockedState
        title={t('chat.locked.title')}
        message={t('chat.locked.group')}
        secondaryAction={backAction}
      />
    );
  }

  return <Screen edges={hasAccess ? [] : ['bottom']}>{renderContent()}</Screen>;
}
