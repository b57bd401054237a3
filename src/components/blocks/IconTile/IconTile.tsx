import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {useColors} from '@/hooks/useColors';
import {applyOpacity} from '@/theme/colorChannels';
import type {ColorToken} from '@/theme/colors';

interface IconTileProps {
  icon: IconName;
  color: ColorToken;
  size?: number;
}

export function IconTile({icon, color, size = 46}: IconTileProps): ReactElement {
  const backgroundColor = applyOpacity(useColors()[color], 0.14);
  return (
    <View
      className="items-center justify-center"
      style={{width: size, height: size, borderRadius: size * 0.3, backgroundColor}}
    >
      <Icon name={icon} color={color} size={Math.round(size * 0.56)} />
    </View>
  );
}
