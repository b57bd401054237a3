import type {myActivities as english} from '@/i18n/en/myActivities';

export const myActivities: typeof english = {
  sections: {organised: 'J’organise', joined: 'Je participe', pending: 'En attente'},
  periods: {upcoming: 'À venir', past: 'Passées'},
  went_one: '{{count}} participant',
  went_other: '{{count}} participants',
  requests_one: '{{count}} demande',
  requests_other: '{{count}} demandes',
  manyRequests: '{{count}} demandes ou plus',
  newMessages: 'Nouveaux messages',
  inProgress: 'En cours',
  minimumNotReached: 'Minimum pas encore atteint',
  proposeAgain: 'Reproposer',
  findActivity: 'Trouver une activité',
  empty: {
    organised: {
      title: 'Ouvre la voie',
      message:
        'Propose une course, une rando ou une sortie à vélo à l’heure qui te va. C’est toi qui choisis qui vient.',
    },
    joined: {
      title: 'Rien de prévu pour l’instant',
      message:
        'Dès que ta demande est acceptée, l’activité et son point de rendez-vous s’affichent ici, même hors ligne.',
    },
    pending: {
      title: 'Aucune demande en attente',
      message:
        'Quand tu demandes à participer à une activité, tu la retrouves ici en attendant la réponse.',
    },
  },
};
