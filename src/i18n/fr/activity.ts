import type {activity as english} from '@/i18n/en/activity';

export const activity: typeof english = {
  meeting: {directionsFailed: 'Impossible d’ouvrir une appli de navigation.'},
};
