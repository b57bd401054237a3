import type BottomSheet from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState, type RefObject} from 'react';

const CLOSE_TIMEOUT_MS = 600;

interface SheetPresence {
  /** True while the sheet is open, and during its closing animation. */
  isMounted: boolean;
  /** A forced close cannot be reversed, so each opening mounts its own BottomSheet. */
  openingCount: number;
  sheetRef: RefObject<BottomSheet | null>;
  handleIndexChange: (index: number) => void;
}

export function useSheetPresence(isOpen: boolean): SheetPresence {
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [opening, setOpening] = useState({isOpen, count: 0});

  if (isOpen !== opening.isOpen) {
    setOpening({isOpen, count: opening.count + Number(isOpen)});
  }

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.snapToIndex(0);
      return undefined;
    }
    if (!isExpanded) {
      return undefined;
    }
    // A keyboard or size change cancels a plain `close()`, and the library then calls no callback.
    // It can still cancel `forceClose()` when another animation is running, hence the timeout.
    sheetRef.current?.forceClose();
    const timer = setTimeout(() => setIsExpanded(false), CLOSE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isExpanded]);

  return {
    isMounted: isOpen || isExpanded,
    openingCount: opening.count,
    sheetRef,
    handleIndexChange: (index) => setIsExpanded(index >= 0),
  };
}
