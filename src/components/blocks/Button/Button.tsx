import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {useColors} from '@/hooks/useColors';
import type {ColorToken} from '@/theme/colors';
import {SHADOWS} from '@/theme/shadows';

const VARIANTS = {
  primary: {background: 'bg-primary', color: 'onPrimary'},
  secondary: {background: 'bg-field', color: 'foreground'},
  highlight: {background: 'bg-highlight', color: 'onHighlight'},
  danger: {background: 'bg-field', color: 'danger'},
  destructive: {background: 'bg-danger', color: 'card'},
  text: {background: 'bg-transparent', color: 'foreground'},
  floating: {background: 'rounded-full bg-foreground', color: 'canvas'},
} satisfies Record<string, {background: string; color: ColorToken}>;

const SIZES = {
  large: {surface: 'min-h-[52px] gap-2 rounded-[16px] px-3', text: 'text-[16px]', iconSize: 20},
  medium: {surface: 'min-h-11 gap-2 rounded-[14px] px-4', text: 'text-[15px]', iconSize: 18},
  small: {surface: 'min-h-[30px] gap-1 rounded-full px-3', text: 'text-[13px]', iconSize: 15},
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  isDisabled = false,
  'aria-label': accessibleName = label,
  className,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const {background, color} = VARIANTS[variant];
  const {surface, text, iconSize} = SIZES[size];

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={twMerge('min-h-11 min-w-11 justify-center', className)}
    >
      <View
        className={twMerge(
          'flex-row items-center justify-center py-1',
          surface,
          background,
          isDisabled && 'opacity-40',
        )}
        style={variant === 'floating' && SHADOWS.floating}
      >
        {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
        {icon && !isBusy && <Icon name={icon} size={iconSize} color={color} />}
        <Text color={color} className={twMerge('shrink text-center font-bold', text)}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
