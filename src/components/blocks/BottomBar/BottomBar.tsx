import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {twMerge} from 'tailwind-merge';

const BOTTOM_BAR_PADDING = 12;

/** The part of a BottomBar's safe-area padding that an open keyboard may cover. */
export function useKeyboardOverlap(): number {
  return Math.max(useSafeAreaInsets().bottom - BOTTOM_BAR_PADDING, 0);
}

/** Holds a screen's main action above the home indicator. Children stack unless `flex-row` is set. */
export function BottomBar({className, ...props}: Omit<ViewProps, 'style'>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={twMerge('gap-2 border-t border-border bg-card px-4', className)}
      style={{
        paddingTop: BOTTOM_BAR_PADDING,
        paddingBottom: Math.max(insets.bottom, BOTTOM_BAR_PADDING),
      }}
      {...props}
    />
  );
}
