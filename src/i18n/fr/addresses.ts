import type {addresses as english} from '@/i18n/en/addresses';

export const addresses: typeof english = {};
