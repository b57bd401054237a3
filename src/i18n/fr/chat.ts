import type {chat as english} from '@/i18n/en/chat';

export const chat: typeof english = {
  title: 'Discussion',
  activitySubtitle_one: '{{date}} · {{count}} participant',
  activitySubtitle_other: '{{date}} · {{count}} participants',
  groupSubtitle_one: '{{count, number}} membre',
  groupSubtitle_other: '{{count, number}} membres',
  you: 'Toi',
  messageLabel: '{{sender}}\u00A0: {{content}}, {{time}}',
  openLink: 'Ouvrir {{url}}',
  sending: 'Envoi…',
  erased: 'Ce message a été supprimé.',
  loadEarlier: 'Messages précédents',
  readOnly:
    'Cette discussion a été close une semaine après l’activité. Tu peux toujours la relire.',
  meetingPoint: {
    title: 'Point de rendez-vous',
    go: 'Y aller',
  },
  composer: {
    label: 'Message',
    send: 'Envoyer',
    blank: 'Écris d’abord un message.',
  },
  failed: {
    hint: 'Non envoyé. Réessayer\u202F?',
    title: 'Message non envoyé',
    discard: 'Supprimer ce message',
  },
  menu: {
    title: 'Options du message',
  },
  link: {
    shared: 'Une activité à découvrir\u00A0:',
    title: 'Activité Sillage',
    open: 'Touche pour l’ouvrir',
  },
  mute: {
    mute: 'Mettre la discussion en sourdine',
    unmute: 'Réactiver les notifications de la discussion',
    muted: 'Tu ne recevras plus de notification pour cette discussion.',
    unmuted: 'Tu recevras les notifications de cette discussion.',
  },
  empty: {
    title: 'Pas encore de message',
    activity:
      'Dis bonjour, ou demande quoi emporter. Seuls les participants peuvent lire cette discussion.',
    group:
      'Dis bonjour, ou lance une idée de sortie. Seuls les membres du groupe peuvent lire cette discussion.',
  },
  locked: {
    title: 'Cette discussion est privée',
    activity: 'Tu y auras accès une fois ta demande acceptée.',
    group: 'Tu y auras accès une fois membre du groupe.',
  },
};
