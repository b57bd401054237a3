import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** True on a narrow phone, and on any phone with large text. */
export function useIsCompact(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
