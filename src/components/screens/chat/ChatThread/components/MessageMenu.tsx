import type {Thread} from '@sillage/domain/chat/message';
import type {ReportTarget} from '@sillage/domain/safety/report';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, type SheetAction} from '@/components/blocks/ActionSheet/ActionSheet';
import {ReportSheet} from '@/components/screens/safety/ReportSheet/ReportSheet';
import {useBlockUser} from '@/hooks/useBlockUser';
import type {ThreadMessage} from '../buildMessageRows';

interface MessageMenuProps {
  thread: Thread;
  /** The menu is open while there is one: another member's message, or a failed one. */
  message: ThreadMessage | null;
  onClose: () => void;
  onRetry: (messageId: string) => void;
  onDiscard: (messageId: string) => void;
}

export function MessageMenu({
  thread,
  message,
  onClose,
  onRetry,
  onDiscard,
}: MessageMenuProps): ReactElement {
  const {t} = useTranslation();
  const blockUser = useBlockUser();
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  function listActions({id, status, senderId, senderAlias}: ThreadMessage): SheetAction[] {
    if (status === 'failed') {
      return [
        {label: t('common.retry'), icon: 'refresh', onPress: () => onRetry(id)},
        {
          label: t('chat.failed.discard'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => onDiscard(id),
        },
      ];
    }
    const reportAction: SheetAction = {
      label: t('safety.report.titles.message'),
      icon: 'flag-outline',
      onPress: () => setReportTarget({type: 'message', messageId: id, ...thread}),
    };
    if (senderId === null || senderAlias === null) {
      return [reportAction];
    }
    return [
      reportAction,
      {
        label: t('chat.menu.block', {alias: senderAlias}),
        icon: 'account-cancel-outline',
        isDestructive: true,
        onPress: () => void blockUser({userId: senderId, alias: senderAlias}),
      },
    ];
  }

  return (
    <>
      <ActionSheet
        isOpen={message !== null}
        onClose={onClose}
        title={t(message?.status === 'failed' ? 'chat.failed.title' : 'chat.menu.title')}
        actions={message ? listActions(message) : []}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
