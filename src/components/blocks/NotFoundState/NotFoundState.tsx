import type {ReactElement} from 'react';
import {IconTile} from '@/components/blocks/IconTile/IconTile';
import {StateMessage, type StateMessageProps} from '@/components/blocks/StateMessage/StateMessage';

export function NotFoundState(props: StateMessageProps): ReactElement {
  return (
    <StateMessage
      illustration={<IconTile icon="sign-direction" color="trail" size={72} />}
      {...props}
    />
  );
}
