import WheelPicker from '@quidone/react-native-wheel-picker';
import {selectionAsync} from 'expo-haptics';
import {useMemo, useState, type ReactElement} from 'react';
import {View, type AccessibilityActionEvent} from 'react-native';
import {Text} from '@/components/blocks/Text/Text';
import {useColors} from '@/hooks/useColors';
import {FONT_FAMILIES} from '@/theme/fontFamilies';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface NumberWheelProps {
  label: string;
  unit: string;
  values: number[];
  value: number;
  onChange: (value: number) => void;
}

export function NumberWheel({
  label,
  unit,
  values,
  value,
  onChange,
}: NumberWheelProps): ReactElement {
  const colors = useColors();
  const items = useMemo(() => values.map((item) => ({value: item})), [values]);
  // The picker's initial offset is not reliable before layout, so it scrolls to `value` afterwards.
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isTouched, setIsTouched] = useState(false);

  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent): void {
    const offset = nativeEvent.actionName === 'increment' ? 1 : -1;
    onChange(values[values.indexOf(value) + offset] ?? value);
  }

  return (
    <View
      accessible
      // iOS gives the increment and decrement gestures to this role only, not to `role="slider"`.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={values[0]}
      aria-valuemax={values.at(-1)}
      aria-valuenow={value}
      aria-valuetext={`${value} ${unit}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={() => setIsLaidOut(true)}
      onTouchStart={() => setIsTouched(true)}
      className="flex-row items-center gap-2.5"
    >
      <WheelPicker
        data={items}
        value={isLaidOut ? value : 0}
        width={84}
        itemHeight={44}
        enableScrollByTapOnItem
        onValueChanging={isTouched ? () => void selectionAsync() : undefined}
        onValueChanged={({item}) => onChange(item.value)}
        itemTextStyle={{fontFamily: FONT_FAMILIES.bold, fontSize: 22, color: colors.foreground}}
        overlayItemStyle={{backgroundColor: colors.foreground, opacity: 0.07, borderRadius: 14}}
      />
      <Text variant="cardTitle" color="muted">
        {unit}
      </Text>
    </View>
  );
}
