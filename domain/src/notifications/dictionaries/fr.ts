import {LIMITS} from '../../limits';
import type {NotificationDictionary} from './NotificationDictionary';

export const fr: NotificationDictionary = {
  kinds: {
    requestReceived: 'Quelqu’un demande à participer.',
    requestAccepted:
      'Demande acceptée\u202F! Tu as accès au point de rendez-vous et à la discussion.',
    requestRefused: 'Ta demande n’a pas été retenue cette fois.',
    participantRemoved: 'Tu ne fais plus partie de cette activité.',
    participantLeft: 'Une personne s’est désistée.',
    activityEdited: 'Cette activité a été modifiée.',
    activityCancelled: 'Cette activité est annulée.',
    minimumNotReached: `Le départ est dans moins de ${LIMITS.minimumNoticeHours}\u00A0h et le minimum n’est pas encore atteint.`,
    activityReminder: 'Le départ approche. Vérifie l’heure et le point de rendez-vous.',
    seatRequested: 'Quelqu’un demande une place dans ta voiture.',
    seatConfirmed: 'Ta place de covoiturage est confirmée.',
    seatDeclined: 'Ta demande de place a été refusée.',
    seatCancelled: 'Une personne n’a plus besoin de place dans ta voiture.',
    offerCancelled: 'Ton covoiturage est annulé. Cherche un autre trajet.',
    offerNeedsCheck: 'L’horaire ou le point de rendez-vous a changé. Vérifie ton covoiturage.',
    groupRequestReceived: 'Quelqu’un demande à rejoindre ton groupe.',
    groupRequestAccepted: 'Ta demande est acceptée. Bienvenue dans le groupe\u202F!',
    groupRequestRefused: 'Ta demande pour rejoindre ce groupe n’a pas été retenue.',
    groupMemberRemoved: 'Tu ne fais plus partie de ce groupe.',
    groupAdminTransferred: 'Tu es maintenant admin de ce groupe.',
    groupOutingPosted: 'Une nouvelle sortie est proposée dans ton groupe.',
    groupDeleted: 'Ce groupe a été supprimé.',
    activityHidden: 'La modération a masqué ton activité.',
    groupHidden: 'La modération a masqué ton groupe.',
    messageHidden: 'La modération a masqué un de tes messages.',
  },
  changedFields: {
    date: 'la date ou l’heure',
    meetingPoint: 'le point de rendez-vous',
    distance: 'la distance',
  },
  conjunction: 'et',
  formatChanges: (fieldList) => `Ce qui change\u00A0: ${fieldList}.`,
  moderationReasons: {
    spam: 'spam ou publicité',
    harassment: 'harcèlement',
    inappropriate: 'contenu inapproprié',
    dangerous: 'mise en danger d’autrui',
    other: 'non-respect des conditions d’utilisation',
  },
  formatModerationReason: (reason) => `Motif\u00A0: ${reason}.`,
  formatChatMessage: (senderAlias, excerpt) => `${senderAlias}\u00A0: ${excerpt}`,
};
