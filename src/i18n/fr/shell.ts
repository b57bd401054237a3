import type {shell as english} from '@/i18n/en/shell';

export const shell: typeof english = {
  tabs: {
    Discover: 'Découvrir',
    MyActivities: 'Mes activités',
    create: 'Proposer une activité',
    Groups: 'Groupes',
    Profile: 'Profil',
  },
  offline: {
    banner: 'Tu es hors ligne. Dernière mise à jour : {{time}}.',
    noCopy: 'Tout s’affichera dès le retour du réseau.',
  },
  crash: {
    title: 'Un problème est survenu',
    message: 'Sillage a rencontré une erreur. Tout ce que tu as enregistré est intact.',
  },
  discard: {
    title: 'Abandonner tes modifications ?',
    message: 'Ce que tu as saisi ne sera pas enregistré.',
    confirm: 'Abandonner',
    cancel: 'Continuer à modifier',
  },
  location: {
    undetermined: {
      title: 'Utiliser ta position ?',
      message:
        'Sillage ne s’en sert que lorsque l’appli est ouverte, pour trouver ce qui se passe autour de toi.',
      confirm: 'Continuer',
    },
    denied: {
      title: 'La localisation est désactivée',
      message: 'Autorise Sillage à utiliser ta position dans les réglages de ton téléphone.',
      confirm: 'Ouvrir les réglages',
    },
    unavailable: 'Ta position est introuvable. Vérifie que la localisation est activée.',
  },
};
