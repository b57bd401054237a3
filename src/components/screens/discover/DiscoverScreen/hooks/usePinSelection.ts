import type {Activity} from '@sillage/domain/activities/activity';
import {useState} from 'react';

export interface PinSelection {
  /** The activity whose card is shown. */
  activity: Activity | null;
  /** Its index among the activities that share the pressed pin. */
  index: number;
  stackSize: number;
  selectPins: (pinIds: string[]) => void;
  /** Wraps around the stack. */
  moveSelection: (offset: 1 | -1) => void;
  clearSelection: () => void;
}

/** An activity that leaves `activities` leaves the selection too. */
export function usePinSelection(activities: Activity[]): PinSelection {
  const [pinIds, setPinIds] = useState<string[]>([]);
  const [requestedIndex, setRequestedIndex] = useState(0);
  const stack = activities.filter(({id}) => pinIds.includes(id));
  const index = Math.min(requestedIndex, stack.length - 1);

  function selectPins(pressedPinIds: string[]): void {
    setPinIds(pressedPinIds);
    setRequestedIndex(0);
  }

  return {
    activity: stack[index] ?? null,
    index,
    stackSize: stack.length,
    selectPins,
    moveSelection: (offset) => setRequestedIndex((index + offset + stack.length) % stack.length),
    clearSelection: () => selectPins([]),
  };
}
