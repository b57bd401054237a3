import type {myActivities as english} from '@/i18n/en/myActivities';

export const myActivities: typeof english = {};
