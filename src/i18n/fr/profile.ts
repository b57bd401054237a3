import type {profile as english} from '@/i18n/en/profile';

export const profile: typeof english = {};
