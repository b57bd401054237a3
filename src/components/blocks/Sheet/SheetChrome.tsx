import type {ReactElement} from 'react';
import {View} from 'react-native';

// The library's own background and handle carry English accessibility labels.

export function SheetBackground(): ReactElement {
  return <View className="absolute inset-0 rounded-t-[26px] border-t border-border bg-canvas" />;
}

export function SheetHandle(): ReactElement {
  return (
    <View className="items-center pb-1 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-muted/40" />
    </View>
  );
}
