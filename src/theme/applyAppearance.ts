import {colorScheme} from 'nativewind';
import type {ColorScheme} from './colors';

export type Appearance = ColorScheme | 'system';

/** Applies to the palette and to native views, such as the keyboard and the date picker. */
export function applyAppearance(appearance: Appearance): void {
  colorScheme.set(appearance);
}
