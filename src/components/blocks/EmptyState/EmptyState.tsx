import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import type {IconName} from '@/components/blocks/Icon/Icon';
import {IconTile} from '@/components/blocks/IconTile/IconTile';
import {Landscape} from '@/components/blocks/Landscape/Landscape';
import {StateMessage, type StateMessageProps} from '@/components/blocks/StateMessage/StateMessage';
import {useColorScheme} from '@/hooks/useColorScheme';
import {LANDSCAPE_PALETTES} from '@/theme/landscapePalettes';

/** In a shorter window, the illustration would push the actions out of view. */
const MIN_ILLUSTRATED_HEIGHT = 640;

interface EmptyStateProps extends StateMessageProps {
  /** Replaces the landscape where space is short. */
  icon?: IconName;
}

export function EmptyState({icon, ...props}: EmptyStateProps): ReactElement {
  const palette = LANDSCAPE_PALETTES[useColorScheme() === 'dark' ? 'emptyDark' : 'emptyLight'];
  const {height} = useWindowDimensions();
  const isIllustrated = height >= MIN_ILLUSTRATED_HEIGHT || !props.action;
  const illustration = icon ? (
    <IconTile icon={icon} color="success" size={72} />
  ) : (
    <Landscape
      palette={palette}
      className="h-[170px] w-[220px] rounded-b-[28px] rounded-t-[110px]"
    />
  );
  return <StateMessage illustration={isIllustrated && illustration} {...props} />;
}
