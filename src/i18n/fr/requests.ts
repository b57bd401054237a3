import type {requests as english} from '@/i18n/en/requests';

export const requests: typeof english = {
  title: 'Demandes',
  waiting: 'En attente de ta réponse',
  going: 'Inscrits',
  showMore: 'Voir plus de demandes',
  groupMember: 'Membre du groupe',
  previousRejection: {
    refused: 'Demande déjà refusée',
    removed: 'Participation déjà retirée',
  },
  acceptLabel: 'Accepter {{alias}}',
  refuseLabel: 'Refuser {{alias}}',
  answered: 'Réponse envoyée à {{alias}}.',
  full: 'Le maximum est atteint. Les demandes restent ici au cas où une place se libère.',
  acceptAll: {
    action: 'Tout accepter',
    hint: 'Les membres du groupe seulement, par ordre d’arrivée, jusqu’au maximum.',
    done_one: '{{count}} membre accepté.',
    done_other: '{{count}} membres acceptés.',
    none: 'Aucune demande en attente ne vient d’un membre actuel du groupe.',
  },
  refuse: {
    title: 'Refuser {{alias}} ?',
    message: 'Cette personne sera prévenue, sans savoir qui tu es. Elle pourra redemander.',
    confirm: 'Refuser la demande',
  },
  remove: {
    action: 'Retirer de l’activité',
    title: 'Retirer {{alias}} ?',
    message:
      'Cette personne sera prévenue. Elle perdra sa place et l’accès au point de rendez-vous, à la discussion et au covoiturage.',
    confirm: 'Retirer',
    done: 'Participation retirée.',
  },
  empty: {
    title: 'Aucune demande en attente',
    message: 'On te prévient dès que quelqu’un demande à participer.',
    share: 'Partager l’activité',
  },
  locked: {
    title: 'Réservé à l’organisateur',
    message: 'Seule la personne qui propose cette activité en voit les demandes.',
  },
  openActivity: 'Voir l’activité',
  member: {
    you: 'Toi',
    options: 'Options pour {{alias}}',
    call: 'Appeler {{alias}}',
    email: 'Écrire à {{alias}}',
    contactFailed: 'Aucune appli n’a pu s’ouvrir. Son contact : {{contact}}',
  },
  participants: {
    title: 'Participants',
    privacy: 'Seules les personnes de cette liste voient les coordonnées des autres.',
    lockedTitle: 'Réservé aux participants',
    lockedMessage: 'Tu verras qui participe une fois ta demande acceptée.',
  },
};
