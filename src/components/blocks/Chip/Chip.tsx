import {selectionAsync} from 'expo-haptics';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {Text} from '@/components/blocks/Text/Text';
import {Touchable} from '@/components/blocks/Touchable/Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  /** Without it, the chip is a static tag. */
  onPress?: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  'aria-label'?: string;
}

/** 36 points high inside a 44-point target, so wrapped chips need no row gap. */
export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  onPress,
  role = isSelected === undefined ? 'button' : 'checkbox',
  'aria-label': accessibleName = label,
}: ChipProps): ReactElement {
  const color = isSelected ? 'onPrimary' : 'foreground';
  const surface = (
    <View
      className={twMerge(
        'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5',
        isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
      )}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant="control" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={17} color={color} />}
    </View>
  );

  if (!onPress) {
    return <View className="max-w-full py-1">{surface}</View>;
  }
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected === true}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      pressedScale={0.95}
      className="max-w-full py-1"
    >
      {surface}
    </Touchable>
  );
}
