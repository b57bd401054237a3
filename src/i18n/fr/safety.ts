import type {safety as english} from '@/i18n/en/safety';

export const safety: typeof english = {
  report: {
    titles: {
      activity: 'Signaler cette activité',
      group: 'Signaler ce groupe',
      message: 'Signaler ce message',
      member: 'Signaler ce membre',
    },
    introduction:
      'L’équipe Sillage examinera ton signalement. La personne ne saura pas qu’il vient de toi.',
    reason: 'Motif',
    reasonRequired: 'Choisis un motif.',
    reasons: {
      spam: 'Spam ou publicité',
      harassment: 'Harcèlement ou menaces',
      inappropriate: 'Contenu inapproprié',
      dangerous: 'Comportement dangereux',
      other: 'Autre chose',
    },
    comment: 'Précisions (facultatif)',
    emergency: 'En cas de danger immédiat, appelle le 112.',
    send: 'Envoyer le signalement',
    done: 'Signalement envoyé. Merci.',
  },
  block: {
    action: 'Bloquer {{alias}}',
    title: 'Bloquer {{alias}} ?',
    message:
      'Tu ne verras plus ses messages, ni ses demandes pour tes activités. Cette personne n’en saura rien. Tu pourras la débloquer dans les réglages.',
    confirm: 'Bloquer',
    done: 'Tu as bloqué {{alias}}.',
  },
};
