import {extractActivityLink} from '@sillage/domain/chat/activityLink';
import {isEqual} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {useFormatter} from '@/hooks/useFormatter';
import type {MessageRowData, ThreadMessage} from '../buildMessageRows';
import {LinkedActivityCard} from './LinkedActivityCard';
import {MessageBubble} from './MessageBubble';

const AVATAR_SIZE = 32;

interface MessageRowProps extends MessageRowData {
  onOpenMenu: (message: ThreadMessage) => void;
}

function MessageRowContent({
  message,
  isOwn,
  isFirstOfDay,
  isFirstOfSequence,
  onOpenMenu,
}: MessageRowProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {text, activityId} = extractActivityLink(message.body ?? '');
  const isFailed = message.status === 'failed';
  const hasMenu = isFailed || (!isOwn && message.body !== null);

  return (
    <View className={isFirstOfSequence ? 'px-4 pt-2.5' : 'px-4 pt-1'}>
      {isFirstOfDay && (
        <Text role="heading" variant="label" color="muted" className="pb-3 pt-1 text-center">
          {formatter.formatDayHeading(message.sentAt)}
        </Text>
      )}
      <View className="flex-row gap-2">
        {!isOwn && (
          <View style={{width: AVATAR_SIZE}}>
            {isFirstOfSequence && <Avatar name={message.senderAlias} size={AVATAR_SIZE} />}
          </View>
        )}
        <View className={isOwn ? 'flex-1 items-end gap-1 pl-14' : 'flex-1 items-start gap-1 pr-8'}>
          {isOwn && isFirstOfSequence && (
            <Text aria-hidden variant="caption" color="muted" className="-mb-0.5 text-[12px]">
              {formatter.formatTime(message.sentAt)}
            </Text>
          )}
          <MessageBubble
            message={message}
            text={text || t('chat.link.shared')}
            isOwn={isOwn}
            isFirstOfSequence={isFirstOfSequence}
            onOpenMenu={hasMenu ? () => onOpenMenu(message) : undefined}
          />
          {activityId !== null && <LinkedActivityCard activityId={activityId} />}
          {message.status === 'sending' && (
            <Text aria-hidden variant="caption" color="muted" className="text-[12px]">
              {t('chat.sending')}
            </Text>
          )}
          {isFailed && (
            <Touchable
              onPress={() => onOpenMenu(message)}
              className="-my-1 min-h-11 flex-row items-center gap-1"
            >
              <Icon name="alert-circle" size={16} color="danger" />
              <Text variant="label" color="danger" className="shrink">
                {t('chat.failed.hint')}
              </Text>
            </Touchable>
          )}
        </View>
      </View>
    </View>
  );
}

// Each snapshot brings new objects for the same messages.
export const MessageRow = memo(MessageRowContent, isEqual);
