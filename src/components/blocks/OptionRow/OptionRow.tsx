import type {ReactElement} from 'react';
import {Icon} from '@/components/blocks/Icon/Icon';
import {ROW_CLASS_NAME, RowContent, type RowContentProps} from '@/components/blocks/Row/RowContent';
import {Touchable} from '@/components/blocks/Touchable/Touchable';

interface OptionRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({isSelected, onPress, ...contentProps}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      pressedScale={1}
      className={ROW_CLASS_NAME}
    >
      <RowContent {...contentProps} />
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={24}
        color={isSelected ? 'primary' : 'muted'}
      />
    </Touchable>
  );
}
