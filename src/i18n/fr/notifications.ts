import type {notifications as english} from '@/i18n/en/notifications';

export const notifications: typeof english = {
  title: 'Notifications',
  openUnread: 'Notifications, certaines non lues',
  unread: 'Nouveau',
  empty: {
    title: 'Rien de neuf pour l’instant',
    message: 'Les demandes, les réponses et les changements dans tes activités s’afficheront ici.',
  },
  prompt: {
    title: 'Envie de ne rien rater ?',
    message:
      'Sillage te prévient des demandes, des réponses, des messages et de tout changement de programme.',
    confirm: 'Activer les notifications',
    cancel: 'Plus tard',
  },
};
