import type {ReactElement} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {useColors} from '@/hooks/useColors';
import {getTint} from '@/theme/colorChannels';
import type {ColorToken} from '@/theme/colors';
import {TONES, type Tone} from '@/theme/tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** A sport's colour, in place of `tone`. */
  color?: ColorToken;
  icon?: IconName;
  className?: string;
}

export function Badge({label, tone = 'neutral', color, icon, className}: BadgeProps): ReactElement {
  const colors = useColors();
  const contentColor = color ?? TONES[tone].color;
  return (
    <View
      className={twMerge(
        'max-w-full overflow-hidden rounded-full',
        color ? 'bg-card' : TONES[tone].background,
        className,
      )}
    >
      <View
        className="flex-row items-center gap-1 px-2.5 py-1"
        style={color && {backgroundColor: getTint(colors[color])}}
      >
        {icon && <Icon name={icon} size={14} color={contentColor} />}
        <Text variant="badge" color={contentColor} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
