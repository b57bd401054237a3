import type {FlashListRef} from '@shopify/flash-list';
import {type RefObject, useRef} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** A list counts as at its end within this fraction of its height. */
export const BOTTOM_THRESHOLD = 0.25;

/**
 * Returns an `onLayout` handler that keeps a list at its end when the keyboard or the composer
 * shrinks it. FlashList's `autoscrollToBottomThreshold` does so only when the content changes.
 */
export function useBottomAnchor<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
): (event: LayoutChangeEvent) => void {
  const heightRef = useRef(0);

  return ({nativeEvent: {layout}}) => {
    const list = listRef.current;
    const previousHeight = heightRef.current;
    heightRef.current = layout.height;
    if (!list || layout.height >= previousHeight) {
      return;
    }
    const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
    const distanceToEnd = contentHeight - list.getAbsoluteLastScrollOffset() - previousHeight;
    if (distanceToEnd <= previousHeight * BOTTOM_THRESHOLD) {
      list.getNativeScrollRef()?.scrollToEnd({animated: false});
    }
  };
}
