import BottomSheet from '@gorhom/bottom-sheet';
import {useEffect, type ReactElement} from 'react';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Portal} from '@/components/blocks/Portal/Portal';
import {SheetBackdrop} from './SheetBackdrop';
import {SheetBackground, SheetHandle} from './SheetChrome';
import {SheetContent, type SheetContentProps} from './SheetContent';
import {useBackHandler} from './useBackHandler';
import {useBlurHandler} from './useBlurHandler';
import {useSheetPresence} from './useSheetPresence';

const TOP_MARGIN = 24;

/**
 * Renders through a portal in InterfaceProvider: `children` cannot read the contexts below it,
 * such as navigation or a form's.
 */
export function Sheet(props: SheetContentProps): ReactElement | null {
  const {isOpen, onClose, title} = props;
  const {isMounted, openingCount, sheetRef, handleIndexChange} = useSheetPresence(isOpen);
  const animatedIndex = useSharedValue(-1);
  const topInset = useSafeAreaInsets().top + TOP_MARGIN;
  const {height} = useWindowDimensions();

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isOpen]);

  useBackHandler(isOpen, onClose);
  // A tapped push opens its screen under the sheet.
  useBlurHandler(isOpen, onClose);

  if (!isMounted) {
    return null;
  }
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, {pointerEvents: isOpen ? 'auto' : 'none'}]}
      >
        <SheetBackdrop animatedIndex={animatedIndex} onPress={onClose} />
        <BottomSheet
          key={openingCount}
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
          onChange={handleIndexChange}
          onClose={isOpen ? onClose : undefined}
        >
          <SheetContent {...props} />
        </BottomSheet>
      </View>
    </Portal>
  );
}
