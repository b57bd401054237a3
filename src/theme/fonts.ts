import {PlusJakartaSans_500Medium} from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import {PlusJakartaSans_600SemiBold} from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import {PlusJakartaSans_700Bold} from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import {PlusJakartaSans_800ExtraBold} from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type {FontSource} from 'expo-font';
import {FONT_FAMILIES} from './fontFamilies';

/** The argument of `useFonts`. Importing each weight by its path keeps the others unbundled. */
export const FONTS: Record<string, FontSource> = {
  [FONT_FAMILIES.medium]: PlusJakartaSans_500Medium,
  [FONT_FAMILIES.semibold]: PlusJakartaSans_600SemiBold,
  [FONT_FAMILIES.bold]: PlusJakartaSans_700Bold,
  [FONT_FAMILIES.extrabold]: PlusJakartaSans_800ExtraBold,
  ...MaterialCommunityIcons.font,
};
