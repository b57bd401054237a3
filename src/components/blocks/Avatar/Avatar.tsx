import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {useColors} from '@/hooks/useColors';
import {getTint} from '@/theme/colorChannels';
import {getAvatarColor} from '@/theme/identityColors';
import {formatInitials} from '@/utils/format/formatInitials';

interface AvatarProps {
  /** Without a name (an anonymous organiser, a deleted member), shows a silhouette. */
  name?: string | null;
  size?: number;
}

export function Avatar({name, size = 40}: AvatarProps): ReactElement {
  const colors = useColors();
  const color = name ? getAvatarColor(name) : 'other';
  const initials = formatInitials(name ?? '');

  return (
    <View aria-hidden className="rounded-full bg-card">
      <View
        className="items-center justify-center rounded-full"
        style={{width: size, height: size, backgroundColor: getTint(colors[color])}}
      >
        {initials ? (
          <Text
            color={color}
            allowFontScaling={false}
            className="font-extrabold"
            style={{fontSize: size * 0.36, lineHeight: size * 0.5}}
          >
            {initials}
          </Text>
        ) : (
          <Icon name="account" size={size * 0.55} color={color} />
        )}
      </View>
    </View>
  );
}
