import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SHADOWS} from '@/theme/shadows';

/** Covers its parent, and points at the parent's centre. */
export function CentrePin(): ReactElement {
  return (
    <View className="absolute inset-0 items-center" style={{pointerEvents: 'none'}}>
      <View className="flex-1 items-center justify-end">
        <View
          className="h-10 w-10 items-center justify-center rounded-full border-[3px] border-card bg-primary"
          style={SHADOWS.floating}
        >
          <View className="h-3 w-3 rounded-full bg-on-primary" />
        </View>
        <View className="h-3.5 w-[3px] bg-primary" />
      </View>
      <View className="flex-1">
        <View className="-mt-1 h-2 w-2 rounded-full bg-primary" />
      </View>
    </View>
  );
}
