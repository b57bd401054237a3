import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {twMerge} from 'tailwind-merge';

export interface ScreenProps {
  /** The insets that no header, tab bar or BottomBar already covers. */
  edges?: readonly ('top' | 'bottom')[];
  className?: string;
  children: ReactNode;
}

export function Screen({edges = [], className, children}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-canvas"
      style={{
        paddingTop: edges.includes('top') ? insets.top : 0,
        paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View className={twMerge('flex-1', className)}>{children}</View>
    </View>
  );
}
