import {
  BottomSheetScrollView,
  useBottomSheetInternal,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {memo, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Text} from '@/components/blocks/Text/Text';

export interface SheetContentProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Set to false when the content handles vertical drags itself. */
  isScrollable?: boolean;
  /** The last child is the only text field: the sheet scrolls to it when the keyboard opens. */
  endsWithInput?: boolean;
  children?: ReactNode;
}

function SheetLayout({
  onClose,
  title,
  footer,
  isScrollable = true,
  endsWithInput = false,
  children,
}: SheetContentProps): ReactElement {
  const {t} = useTranslation();
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, 16);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const {animatedKeyboardState} = useBottomSheetInternal();

  // The library shortens a tall sheet to fit above the keyboard, but keeps its scroll offset.
  function handleLayout(): void {
    if (endsWithInput && animatedKeyboardState.get().target !== undefined) {
      scrollRef.current?.scrollToEnd({animated: false});
    }
  }

  // The sheet sizes itself to the scroll content alone, so the footer overlaps that content's padding.
  return (
    <>
      <BottomSheetScrollView
        ref={scrollRef}
        onLayout={handleLayout}
        scrollEnabled={isScrollable}
        stickyHeaderIndices={[0]}
        keyboardShouldPersistTaps="handled"
      >
        <View className="bg-canvas">
          <View className="flex-row items-start gap-3 pb-2 pl-4 pr-2">
            <Text role="heading" variant="heading" numberOfLines={3} className="flex-1 py-2">
              {title}
            </Text>
            <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
          </View>
        </View>
        <View
          className="gap-4 px-4"
          style={{paddingBottom: footer ? footerHeight + 4 : bottomPadding}}
        >
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          className="gap-2 bg-canvas px-4 pt-3"
          style={{marginTop: -footerHeight, paddingBottom: bottomPadding}}
        >
          {footer}
        </View>
      ) : null}
    </>
  );
}

/** Keeps its last open props while closing, because callers clear their data with `isOpen`. */
export const SheetContent = memo(SheetLayout, (_previous, next) => !next.isOpen);
