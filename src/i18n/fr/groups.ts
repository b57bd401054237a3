import type {groups as english} from '@/i18n/en/groups';

export const groups: typeof english = {};
