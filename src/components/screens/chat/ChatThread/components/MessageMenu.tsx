import type {Thread} from '@sillage/domain/chat/message';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SheetAction} from '@/components/blocks/ActionSheet/ActionSheet';
import {SafetyMenu} from '@/components/screens/safety/SafetyMenu/SafetyMenu';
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
  const failedMessage = message?.status === 'failed' ? message : null;
  const receivedMessage = failedMessage ? null : message;
  const userId = receivedMessage?.senderId;
  const alias = receivedMessage?.senderAlias;

  function listFailureActions({id}: ThreadMessage): SheetAction[] {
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

  return (
    <SafetyMenu
      isOpen={message !== null}
      onClose={onClose}
      title={t(failedMessage ? 'chat.failed.title' : 'chat.menu.title')}
      actions={failedMessage ? listFailureActions(failedMessage) : []}
      reportTarget={receivedMessage && {type: 'message', messageId: receivedMessage.id, ...thread}}
      blockTarget={userId && alias ? {userId, alias} : null}
    />
  );
}
