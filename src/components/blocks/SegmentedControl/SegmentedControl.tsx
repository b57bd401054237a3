import {selectionAsync} from 'expo-haptics';
import {useState, type ReactElement} from 'react';
import {useWindowDimensions, View, type LayoutRectangle} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Text} from '@/components/blocks/Text/Text';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {SegmentThumb} from './SegmentThumb';

const MIN_REGULAR_SEGMENT_WIDTH = 88;

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  /** `dotLabel` adds a dot, and tells screen readers what it means. */
  options: readonly {value: Value; label: string; dotLabel?: string}[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  const [layouts, setLayouts] = useState<Record<string, LayoutRectangle>>({});
  const isCompact = useWindowDimensions().width / options.length < MIN_REGULAR_SEGMENT_WIDTH;
  const selectedLayout = value === undefined ? undefined : layouts[value];

  function handlePress(optionValue: Value): void {
    void selectionAsync();
    onChange(optionValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={twMerge('flex-row rounded-input bg-field', className)}
    >
      {selectedLayout && <SegmentThumb x={selectedLayout.x} width={selectedLayout.width} />}
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.dotLabel && `${option.label}, ${option.dotLabel}`}
          aria-checked={option.value === value}
          onPress={() => handlePress(option.value)}
          onLayout={({nativeEvent: {layout}}) =>
            setLayouts((current) => ({...current, [option.value]: layout}))
          }
          className="min-h-11 shrink grow items-center justify-center px-1"
        >
          <Text
            variant="control"
            color={option.value === value ? 'foreground' : 'muted'}
            numberOfLines={1}
            adjustsFontSizeToFit
            // A size class drops the variant's line height, with which iOS shrinks the text too far.
            className={isCompact ? 'text-[12px]' : 'text-[14px]'}
            maxFontSizeMultiplier={1.3}
          >
            {option.label}
          </Text>
          {option.dotLabel !== undefined && (
            <View className="absolute right-2 top-2 h-2 w-2 rounded-full bg-run" />
          )}
        </Touchable>
      ))}
    </View>
  );
}
