import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {twMerge} from 'tailwind-merge';
import {BottomBar, useKeyboardOverlap} from '@/components/blocks/BottomBar/BottomBar';
import {Screen, type ScreenProps} from '@/components/blocks/Screen/Screen';

// Keeps the error line of the focused field visible.
const FOCUSED_FIELD_MARGIN = 40;

interface FormScreenProps extends ScreenProps {
  /** Pinned to the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

export function FormScreen({
  edges,
  footer,
  scrollRef,
  className,
  children,
}: FormScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardOverlap = useKeyboardOverlap();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen edges={edges}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{flexGrow: 1, paddingBottom: footer ? 0 : insets.bottom}}
      >
        <View className={twMerge('grow gap-4 px-4 pb-6 pt-2', className)}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{opened: keyboardOverlap}}>
          <BottomBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </BottomBar>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}
