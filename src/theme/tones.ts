import type {ColorToken} from './colors';

export const TONES = {
  neutral: {background: 'bg-field', color: 'foreground'},
  highlight: {background: 'bg-highlight', color: 'onHighlight'},
  success: {background: 'bg-success-tint', color: 'success'},
  warning: {background: 'bg-warning-tint', color: 'warning'},
  danger: {background: 'bg-danger-tint', color: 'danger'},
} satisfies Record<string, {background: string; color: ColorToken}>;

export type Tone = keyof typeof TONES;
