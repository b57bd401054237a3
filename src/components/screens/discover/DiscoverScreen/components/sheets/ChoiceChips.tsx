import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Chip} from '@/components/blocks/Chip/Chip';
import {ChipRow} from '@/components/blocks/ChipRow/ChipRow';
import type {IconName} from '@/components/blocks/Icon/Icon';
import {SectionTitle} from '@/components/blocks/SectionTitle/SectionTitle';

interface ChoiceChipsProps<Value> {
  title: string;
  options: readonly Value[];
  value: Value | null;
  /** Receives null when the selected chip is pressed again. */
  onChange: (value: Value | null) => void;
  formatLabel: (value: Value) => string;
  getIcon?: (value: Value) => IconName;
}

export function ChoiceChips<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  formatLabel,
  getIcon,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View role="group" aria-label={title} className="gap-1">
      <SectionTitle size="large" title={title} />
      <ChipRow isWrapping>
        {options.map((option) => (
          <Chip
            key={option}
            label={formatLabel(option)}
            icon={getIcon?.(option)}
            isSelected={option === value}
            onPress={() => onChange(option === value ? null : option)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
