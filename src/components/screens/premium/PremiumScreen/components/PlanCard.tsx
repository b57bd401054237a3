import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/blocks/Text/Text';

export function PlanCard({label, children}: {label: string; children: ReactNode}): ReactElement {
  return (
    <View className="min-h-14 flex-row flex-wrap content-center items-center justify-between gap-x-3 rounded-card border border-highlight bg-card px-4 py-3.5">
      <Text variant="bodyStrong">{label}</Text>
      {children}
    </View>
  );
}
