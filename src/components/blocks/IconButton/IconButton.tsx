import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {useColors} from '@/hooks/useColors';
import type {ColorToken} from '@/theme/colors';
import {SHADOWS} from '@/theme/shadows';

const BACKGROUNDS = {
  plain: 'bg-transparent',
  round: 'bg-field',
  card: 'bg-card',
  floating: 'bg-card',
  primary: 'bg-primary',
};

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. It must mention the dot, which screen readers do not announce. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof BACKGROUNDS;
  color?: ColorToken;
  hasDot?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Lets a disabled button take a tap, to say why it is disabled. */
  onDisabledPress?: () => void;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'onPrimary' : 'foreground',
  hasDot = false,
  isBusy = false,
  isDisabled = false,
  onDisabledPress,
  className,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const isInert = isBusy || (isDisabled && !onDisabledPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      aria-disabled={isDisabled}
      // `disabled={false}` would override `aria-disabled`.
      disabled={isInert || undefined}
      onPress={() => (isDisabled ? onDisabledPress?.() : onPress())}
      pressedScale={0.92}
      className={twMerge('h-11 w-11', className)}
    >
      <View
        className={twMerge(
          'flex-1 items-center justify-center rounded-full',
          BACKGROUNDS[variant],
          isDisabled && 'opacity-40',
        )}
        style={variant === 'floating' && SHADOWS.floating}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden size="small" color={colors[color]} />
        ) : (
          <Icon name={icon} color={color} />
        )}
        {hasDot && (
          <View className="absolute right-2 top-2 h-3 w-3 rounded-full border-2 border-card bg-run" />
        )}
      </View>
    </Touchable>
  );
}
