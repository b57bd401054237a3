import type {ReactElement} from 'react';
import {IconTile} from '@/components/blocks/IconTile/IconTile';
import {StateMessage, type StateMessageProps} from '@/components/blocks/StateMessage/StateMessage';

export function LockedState(props: StateMessageProps): ReactElement {
  return (
    <StateMessage
      illustration={<IconTile icon="lock-outline" color="other" size={72} />}
      {...props}
    />
  );
}
