import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {useColors} from '@/hooks/useColors';
import type {ColorToken} from '@/theme/colors';

const VARIANTS = {
  display: 'font-extrabold text-[36px] leading-[42px] tracking-[-0.8px]',
  title: 'font-extrabold text-[28px] leading-[34px] tracking-[-0.6px]',
  heading: 'font-extrabold text-[22px] leading-[28px] tracking-[-0.3px]',
  cardTitle: 'font-bold text-[17px] leading-[22px] tracking-[-0.1px]',
  body: 'font-medium text-[15px] leading-[21px]',
  bodyStrong: 'font-bold text-[15px] leading-[21px]',
  control: 'font-semibold text-[14px] leading-[20px]',
  caption: 'font-medium text-[13px] leading-[18px]',
  label: 'font-semibold text-[13px] leading-[18px]',
  badge: 'font-bold text-[12px] leading-[16px]',
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  color,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      className={twMerge('text-foreground', VARIANTS[variant], className)}
      style={[color && {color: colors[color]}, style]}
      {...props}
    />
  );
}
