import type {legal as english} from '@/i18n/en/legal';

export const legal: typeof english = {
  titles: {Terms: 'Conditions', DataStatement: 'Confidentialité', Credits: 'Sources des données'},
};
