import type {premium as english} from '@/i18n/en/premium';

export const premium: typeof english = {};
