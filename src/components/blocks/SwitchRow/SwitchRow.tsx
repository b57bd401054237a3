import {selectionAsync} from 'expo-haptics';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {twMerge} from 'tailwind-merge';
import {ROW_CLASS_NAME, RowContent, type RowContentProps} from '@/components/blocks/Row/RowContent';
import {Touchable} from '@/components/blocks/Touchable/Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so the target is larger than the track. */
export function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  ...contentProps
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: 160})}],
  }));

  function handlePress(): void {
    void selectionAsync();
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={handlePress}
      pressedScale={1}
      className={ROW_CLASS_NAME}
    >
      <RowContent {...contentProps} />
      <View
        className={twMerge(
          'w-[50px] items-start rounded-full p-[3px]',
          value ? 'bg-primary' : 'bg-muted/50',
          isDisabled && 'opacity-40',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-card" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
