import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {twMerge} from 'tailwind-merge';

interface ChipRowProps {
  /** Wraps onto several lines, without the screen margin, instead of scrolling. */
  isWrapping?: boolean;
  className?: string;
  children: ReactNode;
}

/** Scrolls edge to edge: inside a padded parent, pass `className="-mx-4"`. */
export function ChipRow({isWrapping = false, className, children}: ChipRowProps): ReactElement {
  if (isWrapping) {
    return <View className={twMerge('flex-row flex-wrap gap-x-2', className)}>{children}</View>;
  }
  return (
    <View className={className}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
