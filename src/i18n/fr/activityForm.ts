import type {activityForm as english} from '@/i18n/en/activityForm';

export const activityForm: typeof english = {};
