import {compact, uniq} from 'es-toolkit';
import {selectionAsync} from 'expo-haptics';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type AccessibilityActionEvent, Pressable, View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {LinkedText} from '@/components/blocks/LinkedText/LinkedText';
import {splitLinks} from '@/components/blocks/LinkedText/splitLinks';
import {Text} from '@/components/blocks/Text/Text';
import {useFormatter} from '@/hooks/useFormatter';
import {useOpenUrl} from '@/hooks/useOpenUrl';
import {getAvatarColor} from '@/theme/identityColors';
import type {ThreadMessage} from '../buildMessageRows';

const STATUS_KEYS = {sending: 'chat.sending', failed: 'chat.failed.title'} as const;

interface MessageBubbleProps {
  message: ThreadMessage;
  /** Shown in place of the message's body, unless that has been erased. */
  text: string;
  isOwn: boolean;
  isFirstOfSequence: boolean;
  onOpenMenu?: () => void;
}

export function MessageBubble({
  message: {senderAlias, body, sentAt, status},
  text,
  isOwn,
  isFirstOfSequence,
  onOpenMenu,
}: MessageBubbleProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const openUrl = useOpenUrl();
  const isErased = body === null;
  const isFilled = isOwn && !isErased && status !== 'failed';
  const senderName = isOwn ? t('chat.you') : (senderAlias ?? t('common.deletedMember'));
  const content = isErased ? t('chat.erased') : text;
  const time = status ? t(STATUS_KEYS[status]) : formatter.formatTime(sentAt);
  const bodyColor = isErased ? 'muted' : 'foreground';

  // A screen reader treats the bubble as one element, so each link in it is also an action.
  const urls = uniq(compact(splitLinks(content).map(({url}) => url)));
  const actions = compact([
    ...urls.map((url) => ({name: url, label: t('chat.openLink', {url})})),
    onOpenMenu && {name: 'openMenu', label: t('chat.menu.title')},
  ]);

  function handleAccessibilityAction({nativeEvent: {actionName}}: AccessibilityActionEvent): void {
    if (urls.includes(actionName)) {
      openUrl(actionName);
    } else {
      onOpenMenu?.();
    }
  }

  function handleLongPress(): void {
    void selectionAsync();
    onOpenMenu?.();
  }

  return (
    <Pressable
      role="group"
      aria-label={t('chat.messageLabel', {sender: senderName, content, time})}
      accessibilityActions={actions}
      onAccessibilityAction={handleAccessibilityAction}
      onLongPress={onOpenMenu && handleLongPress}
      className={twMerge(
        'max-w-full rounded-card bg-card px-3.5 py-2.5',
        isFilled && 'bg-primary',
        status === 'failed' && 'bg-danger-tint',
        isFirstOfSequence && (isOwn ? 'rounded-tr-md' : 'rounded-tl-md'),
      )}
    >
      {!isOwn && isFirstOfSequence && (
        <View className="flex-row items-baseline gap-2">
          <Text
            variant="label"
            color={senderAlias === null ? 'muted' : getAvatarColor(senderAlias)}
            numberOfLines={1}
            className="shrink font-bold"
          >
            {senderName}
          </Text>
          <Text variant="caption" color="muted" className="text-[12px]">
            {time}
          </Text>
        </View>
      )}
      <LinkedText
        color={isFilled ? 'onPrimary' : bodyColor}
        onLinkLongPress={onOpenMenu && handleLongPress}
      >
        {content}
      </LinkedText>
    </Pressable>
  );
}
