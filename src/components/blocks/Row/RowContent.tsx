import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';

export const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 py-3';

export interface RowContentProps {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  /** An avatar or a tile, in place of `icon`. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

export function RowContent({
  title,
  subtitle,
  icon,
  leading,
  isDestructive = false,
}: RowContentProps): ReactElement {
  return (
    <>
      {icon ? <Icon name={icon} color={isDestructive ? 'danger' : 'muted'} /> : leading}
      <View className="flex-1">
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'foreground'}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
    </>
  );
}
