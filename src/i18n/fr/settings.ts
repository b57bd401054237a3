import type {settings as english} from '@/i18n/en/settings';

export const settings: typeof english = {
  title: 'Réglages',
  summary: 'Notifications, apparence, tes données',
  sections: {account: 'Compte', privacy: 'Vie privée et sécurité', about: 'À propos'},
  language: {label: 'Langue', system: 'Automatique', fr: 'Français', en: 'English'},
  appearance: {label: 'Apparence', system: 'Automatique', light: 'Claire', dark: 'Sombre'},
  support: {
    label: 'Contacter l’assistance',
    failed: 'Aucune appli de messagerie n’est configurée. Écris à {{email}}.',
  },
  export: {
    label: 'Exporter mes données',
    description: 'Dans un seul fichier JSON',
    pending: 'Préparation de ton fichier…',
  },
  signOut: {
    label: 'Se déconnecter',
    title: 'Te déconnecter ?',
    message:
      'Ce téléphone ne recevra plus tes notifications, et sa copie hors ligne sera effacée. Il te faudra un nouveau code pour te reconnecter.',
  },
  notifications: {
    title: 'Notifications',
    permission: {
      granted: {
        title: 'Autorisées sur ce téléphone',
        message: 'Choisis ci-dessous celles que tu veux recevoir.',
      },
      undetermined: {
        title: 'Pas encore activées',
        message: 'Ne rate ni la réponse à ta demande, ni un changement de programme.',
        action: 'Activer les notifications',
      },
      denied: {
        title: 'Bloquées sur ce téléphone',
        message: 'Autorise les notifications de Sillage dans les réglages de ton téléphone.',
        action: 'Ouvrir les réglages',
      },
    },
    categoriesTitle: 'Me prévenir pour',
    categories: {
      requests: {title: 'Demandes', description: 'Nouvelles demandes, réponses et désistements'},
      changes: {
        title: 'Changements',
        description: 'Activité modifiée ou annulée, participation retirée',
      },
      reminders: {
        title: 'Rappels',
        description: 'Avant le départ, ou si le minimum n’est pas atteint',
      },
      messages: {title: 'Messages', description: 'Discussions des activités et des groupes'},
      carpool: {
        title: 'Covoiturage',
        description: 'Demandes de place, réponses et trajets annulés',
      },
      groups: {title: 'Groupes', description: 'Adhésions et nouvelles sorties'},
    },
    footnote:
      'Ce que tu désactives reste visible dans l’appli. Les décisions de modération te sont toujours envoyées.',
  },
  blocked: {
    title: 'Membres bloqués',
    introduction: 'Tu ne vois ni leurs messages ni leurs demandes. Ils n’en savent rien.',
    emptyTitle: 'Tu n’as bloqué personne',
    emptyMessage:
      'Si quelqu’un t’importune, bloque-le depuis son message, sa demande ou la liste des participants.',
    since: 'Depuis le {{date}}',
    unblock: 'Débloquer',
    unblockMember: 'Débloquer {{alias}}',
    confirmTitle: 'Débloquer {{alias}} ?',
    confirmMessage: 'Tu verras de nouveau ses messages et ses demandes.',
    done: 'Tu as débloqué {{alias}}.',
  },
  deletion: {
    title: 'Supprimer le compte',
    heading: 'C’est définitif',
    introduction: 'Voici ce qui se passe si tu supprimes ton compte.',
    effects: {
      profile: {
        title: 'Ton profil est effacé',
        description: 'Avec tes coordonnées, ton secteur et ton adresse de connexion',
      },
      activities: {
        title: 'Tes activités à venir sont annulées',
        description: 'Tes places sont libérées, en covoiturage aussi',
      },
      groups: {
        title: 'Tu quittes tes groupes',
        description: 'Si tu es admin, le membre le plus ancien prend le relais',
      },
      messages: {
        title: 'Tes messages ne portent plus ton nom',
        description: 'Ils sont signés « Membre supprimé »',
      },
    },
    eraseMessages: 'Effacer aussi le texte de mes messages',
    subscription:
      'Un abonnement Premium reste facturé tant que tu ne le résilies pas sur le store.',
    manageSubscription: 'Gérer',
    submit: 'Supprimer mon compte',
    pending: 'Suppression en cours…',
    confirmTitle: 'Supprimer ton compte ?',
    confirmMessage: 'Il disparaîtra pour de bon. Tu pourras te réinscrire, en repartant de zéro.',
    confirm: 'Supprimer définitivement',
    failed:
      '{{cause}} La suppression n’est peut-être pas terminée : tu peux la relancer sans risque.',
    done: 'Ton compte a été supprimé.',
  },
};
