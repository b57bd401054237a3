import type {carpool as english} from '@/i18n/en/carpool';

export const carpool: typeof english = {};
