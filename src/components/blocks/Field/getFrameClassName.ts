import {twMerge} from 'tailwind-merge';

export function getFrameClassName(isInvalid: boolean, isFocused = false): string {
  return twMerge(
    'min-h-[50px] flex-row items-center rounded-input border border-border bg-card',
    isFocused && 'border-primary',
    isInvalid && 'border-danger',
  );
}
