import BottomSheet from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Overlay} from '@/components/blocks/Overlay/Overlay';
import {Portal} from '@/components/blocks/Portal/Portal';
import {SheetBackdrop} from './SheetBackdrop';
import {SheetBackground, SheetHandle} from './SheetChrome';
import {SheetContent, type SheetContentProps} from './SheetContent';
import {useBackHandler} from './useBackHandler';

const TOP_MARGIN = 24;

/**
 * Renders through a portal in InterfaceProvider: `children` cannot read the contexts below it,
 * such as navigation or a form's.
 */
export function Sheet(props: SheetContentProps): ReactElement | null {
  const {isOpen, onClose, title} = props;
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const topInset = useSafeAreaInsets().top + TOP_MARGIN;
  const {height} = useWindowDimensions();
  // Keeps the sheet mounted during its closing animation.
  const [isExpanded, setIsExpanded] = useState(false);

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.snapToIndex(0);
    } else {
      sheetRef.current?.close();
    }
  }, [isOpen, isExpanded]);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isOpen]);

  useBackHandler(isOpen, onClose);

  function handleClosed(): void {
    setIsExpanded(false);
    if (isOpen) {
      onClose();
    }
  }

  if (!isOpen && !isExpanded) {
    return null;
  }
  return (
    <Portal>
      <Overlay isModal>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={StyleSheet.absoluteFill}
        >
          <SheetBackdrop animatedIndex={animatedIndex} onPress={onClose} />
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={animatedIndex}
            topInset={topInset}
            maxDynamicContentSize={height - topInset}
            enablePanDownToClose
            enableContentPanningGesture={props.isScrollable}
            enableBlurKeyboardOnGesture
            keyboardBlurBehavior="restore"
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onChange={(index) => setIsExpanded(index >= 0)}
            onClose={handleClosed}
          >
            <SheetContent {...props} />
          </BottomSheet>
        </View>
      </Overlay>
    </Portal>
  );
}
