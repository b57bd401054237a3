import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {SectionTitle} from '@/components/blocks/SectionTitle/SectionTitle';

export function SettingsSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-1.5">
      <SectionTitle title={title} />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
