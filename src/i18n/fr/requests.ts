import type {requests as english} from '@/i18n/en/requests';

export const requests: typeof english = {};
