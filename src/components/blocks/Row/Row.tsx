import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {ROW_CLASS_NAME, RowContent, type RowContentProps} from './RowContent';

interface RowProps extends RowContentProps {
  value?: string;
  /** Must not be a control when `onPress` is set: screen readers cannot reach a nested control. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  'aria-label'?: string;
  className?: string;
}

export function Row({
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  'aria-label': accessibleName,
  className,
  ...contentProps
}: RowProps): ReactElement {
  const rowClassName = twMerge(ROW_CLASS_NAME, className);
  const content = (
    <>
      <RowContent {...contentProps} />
      {value !== undefined && (
        <Text color="muted" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} color="muted" />}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={accessibleName}
      onPress={() => onPress()}
      pressedScale={1}
      className={rowClassName}
    >
      {content}
    </Touchable>
  ) : (
    <View className={rowClassName}>{content}</View>
  );
}
