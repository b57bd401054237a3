import type {ReactElement} from 'react';
import {IconTile} from '@/components/blocks/IconTile/IconTile';
import {getSportAppearance} from '@/theme/sportAppearance';

export function SportIcon({sport, size}: {sport: string; size?: number}): ReactElement {
  return <IconTile {...getSportAppearance(sport)} size={size} />;
}
