import type {auth as english} from '@/i18n/en/auth';

export const auth: typeof english = {};
