import {FlashList, type FlashListRef, type ListRenderItem} from '@shopify/flash-list';
import {type ReactElement, type RefObject, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {useIsOnline} from '@/hooks/useIsOnline';
import type {MessageRowData, ThreadMessage} from '../buildMessageRows';
import {BOTTOM_THRESHOLD, useBottomAnchor} from '../hooks/useBottomAnchor';
import {MessageRow} from './MessageRow';

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: BOTTOM_THRESHOLD,
};
const CONTENT_STYLE = {paddingBottom: 12};

interface MessageListProps {
  ref: RefObject<FlashListRef<MessageRowData> | null>;
  rows: MessageRowData[];
  hasEarlierMessages: boolean;
  isLoadingEarlier: boolean;
  onLoadEarlier: () => void;
  /** Must be stable, or every row renders again. */
  onOpenMenu: (message: ThreadMessage) => void;
}

export function MessageList({
  ref,
  rows,
  hasEarlierMessages,
  isLoadingEarlier,
  onLoadEarlier,
  onOpenMenu,
}: MessageListProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const handleLayout = useBottomAnchor(ref);
  const renderItem = useCallback<ListRenderItem<MessageRowData>>(
    ({item}) => <MessageRow {...item} onOpenMenu={onOpenMenu} />,
    [onOpenMenu],
  );

  return (
    <FlashList
      ref={ref}
      data={rows}
      renderItem={renderItem}
      keyExtractor={({message}) => message.id}
      getItemType={({isOwn}) => (isOwn ? 'own' : 'received')}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onLayout={handleLayout}
      onStartReached={isOnline ? onLoadEarlier : undefined}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={
        hasEarlierMessages ? (
          <Button
            variant="secondary"
            size="small"
            label={t('chat.loadEarlier')}
            isBusy={isLoadingEarlier}
            onPress={onLoadEarlier}
            className="self-center"
          />
        ) : null
      }
    />
  );
}
