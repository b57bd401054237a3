import type {profile as english} from '@/i18n/en/profile';

export const profile: typeof english = {
  edit: 'Modifier mon profil',
  saved: 'Profil enregistré.',
  memberSince: 'Membre depuis {{year}}',
  setup: {
    title: 'Crée ton profil',
    introduction: 'Un pseudo et un niveau suffisent. Tu pourras tout modifier plus tard.',
  },
  form: {
    alias: 'Pseudo',
    aliasHint:
      'Visible quand tu demandes à participer. Si tu organises, seules les personnes acceptées le voient.',
    level: 'Niveau',
    levelRequired: 'Choisis ton niveau.',
    levelHints: {
      beginner: 'Tu débutes, ou tu t’y remets.',
      intermediate: 'Tu sors presque chaque semaine, à ton rythme.',
      advanced: 'Tu t’entraînes souvent et tu aimes les sorties longues.',
      expert: 'Tu fais de la compétition ou des parcours exigeants.',
    },
    sports: 'Sports',
    otherSport: {
      title: 'Autre sport',
      label: 'Nom du sport',
      placeholder: 'Raquettes, gravel…',
      add: 'Ajouter',
    },
    home: 'Ton secteur',
    homePlaceholder: 'Chercher une ville ou une adresse',
    homeHint: 'Visible par toi uniquement. Sans localisation, la recherche part d’ici.',
    removeHome: 'Retirer mon secteur',
    phone: 'Téléphone (facultatif)',
    contactEmail: 'E-mail de contact (facultatif)',
    contactEmailHint: 'Ton adresse de connexion n’est jamais montrée à personne.',
  },
  contact: {
    title: 'Coordonnées',
    audience:
      'Seuls l’organisateur et les membres acceptés d’une activité les voient, une fois que tu en fais partie.',
    add: 'Ajouter un téléphone ou un e-mail',
  },
  premium: {
    free: 'Activités et groupes illimités',
    active: 'Actif jusqu’au {{date}}',
    grace: 'Paiement refusé : vérifie ton compte sur le store',
    expired: 'Terminé le {{date}}',
  },
};
