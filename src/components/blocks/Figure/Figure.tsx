import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/blocks/Text/Text';

const SIZES = {
  medium: 'font-extrabold text-[18px] leading-[24px]',
  large: 'font-extrabold text-[26px] leading-[32px] tracking-[-0.4px]',
};

interface FigureProps {
  value: string;
  unit: string;
  label?: string;
  size?: keyof typeof SIZES;
  className?: string;
}

export function Figure({
  value,
  unit,
  label,
  size = 'medium',
  className,
}: FigureProps): ReactElement {
  return (
    // Only a label needs grouping: inside a card, TalkBack would stop on each figure.
    <View accessible={label !== undefined} className={className}>
      {label !== undefined && (
        <Text variant="caption" color="muted">
          {label}
        </Text>
      )}
      <Text className={SIZES[size]}>
        {unit === '' ? value : `${value} `}
        {unit !== '' && (
          <Text color="muted" className="font-semibold text-[12px] tracking-normal">
            {unit}
          </Text>
        )}
      </Text>
    </View>
  );
}
