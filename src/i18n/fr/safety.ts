import type {safety as english} from '@/i18n/en/safety';

export const safety: typeof english = {};
