import type {groups as english} from '@/i18n/en/groups';

export const groups: typeof english = {
  kinds: {
    club: 'Club',
    association: 'Association',
    hiking: 'Groupe de rando',
    other: 'Autre groupe',
  },
  memberCount_one: '{{count, number}} membre',
  memberCount_other: '{{count, number}} membres',
  newMessages: 'Nouveaux messages',
  createGroup: 'Créer un groupe',
  list: {
    title: 'Groupes',
    create: 'Créer',
    search: 'Chercher un nom ou une ville',
    mine: 'Mes groupes',
    nearMe: 'Près de toi',
    allFrance: 'Partout en France',
    locate: 'Me localiser',
    pending: 'Demande en attente',
    requests_one: '{{count}} demande',
    requests_other: '{{count}} demandes',
    manyRequests: '{{count}}+ demandes',
    noMatch: {
      title: 'Aucun groupe trouvé',
      message: 'Essaie avec le début de son nom, ou avec une ville.',
    },
    noneNearby: {
      title: 'Pas encore de groupe par ici',
      message: 'Cherche une autre ville, ou fais venir ton club sur Sillage.',
    },
    noOtherNearby: {
      title: 'Pas d’autre groupe par ici',
      message: 'Cherche une autre ville, ou lance un nouveau groupe.',
    },
  },
  page: {
    sections: 'Rubriques du groupe',
    segments: {outings: 'Sorties', chat: 'Discussion', members: 'Membres'},
    requests_one: '{{count}} personne demande à adhérer',
    requests_other: '{{count}} personnes demandent à adhérer',
    manyRequests: '{{count}}+ personnes demandent à adhérer',
    pending: 'Ta demande a été transmise à l’admin. On te prévient dès sa réponse.',
    readMore: 'Lire la suite',
    readLess: 'Réduire',
    postOuting: 'Proposer une sortie',
    noOutings: {
      title: 'Aucune sortie prévue',
      message: 'Chaque membre peut en proposer une, et tout le groupe est prévenu.',
    },
    noPublicOutings: {
      title: 'Aucune sortie publique prévue',
      message: 'Rejoins le groupe pour voir celles qui sont réservées à ses membres.',
    },
    lockedChat: {
      title: 'Discussion réservée aux membres',
      message: 'Elle s’ouvre dès que l’admin accepte ta demande.',
    },
    lockedMembers: {
      title: 'La liste des membres est privée',
      message: 'Tu verras qui fait partie du groupe une fois ta demande acceptée.',
    },
  },
  members: {
    admin: 'Admin',
    self: '{{alias}} (toi)',
    since: 'Depuis le {{date}}',
    options: 'Options pour {{alias}}',
  },
  share: {
    text: 'Retrouve « {{name}} » sur Sillage : {{link}}',
  },
  request: {
    action: 'Demander à rejoindre',
    full: 'Ce groupe est complet',
    done: 'Demande envoyée.',
  },
  withdrawal: {
    action: 'Retirer ma demande',
    title: 'Retirer ta demande ?',
    message: 'L’admin ne la verra plus. Tu pourras en refaire une plus tard.',
    confirm: 'Retirer',
    done: 'Demande retirée.',
  },
  departure: {
    action: 'Quitter le groupe',
    title: 'Quitter « {{name}} » ?',
    message:
      'Tu n’auras plus accès à sa discussion ni à ses sorties réservées aux membres. Tu gardes ta place dans les sorties que tu as déjà rejointes.',
    confirm: 'Quitter',
    done: 'Tu as quitté le groupe.',
  },
  deletion: {
    action: 'Supprimer le groupe',
    title: 'Supprimer « {{name}} » ?',
    message:
      'Sa discussion sera effacée, ses prochaines sorties réservées aux membres seront annulées et tout le groupe sera prévenu. C’est définitif.',
    confirm: 'Supprimer pour tous',
    done: 'Groupe supprimé.',
  },
  transfer: {
    action: 'Nommer admin',
    title: 'Nommer {{alias}} admin ?',
    message: '{{alias}} gérera le groupe et ses demandes à ta place. Tu resteras membre.',
    confirm: 'Passer le relais',
    done: '{{alias}} est maintenant admin.',
  },
  removal: {
    action: 'Retirer du groupe',
    title: 'Retirer {{alias}} du groupe ?',
    message:
      '{{alias}} recevra une notification et n’aura plus accès à la discussion ni aux sorties réservées aux membres.',
    confirm: 'Retirer',
    done: '{{alias}} ne fait plus partie du groupe.',
  },
  refusal: {
    title: 'Refuser {{alias}} ?',
    message: '{{alias}} recevra une notification et pourra refaire une demande.',
    done: 'Demande refusée.',
  },
  requests: {
    title: 'Demandes d’adhésion',
    hint: 'Les membres voient la discussion, la liste des membres et les sorties réservées.',
    accepted: '{{alias}} a rejoint le groupe.',
    more: 'Voici les demandes les plus anciennes. Les suivantes s’affichent au fil de tes réponses.',
    empty: {
      title: 'Aucune demande en attente',
      message: 'Partage le lien du groupe pour inviter du monde. On te prévient à chaque demande.',
      action: 'Voir le groupe',
    },
  },
  form: {
    createTitle: 'Nouveau groupe',
    editTitle: 'Modifier le groupe',
    premiumNotice:
      'Créer un groupe est réservé aux membres Premium. En rejoindre un reste gratuit.',
    name: 'Nom',
    namePlaceholder: 'Le nom de ton club ou groupe',
    kind: 'Type',
    area: 'Secteur',
    areaPlaceholder: 'Choisir une ville',
    areaHint: 'Le groupe sera proposé aux personnes des environs.',
    description: 'Description (facultatif)',
    descriptionPlaceholder: 'Pour qui, quels jours, à quelle allure…',
    descriptionHint: 'Le nom, le secteur et la description sont visibles de tous sur Sillage.',
    create: 'Créer le groupe',
    created: 'Ton groupe est prêt.',
    saved: 'Groupe mis à jour.',
  },
  notFound: {
    title: 'Ce groupe n’existe plus',
    message: 'Il a peut-être été supprimé, ou le lien est incomplet.',
    action: 'Parcourir les groupes',
  },
  adminOnly: {
    title: 'Réservé à l’admin',
    message: 'Cette page n’est ouverte qu’à l’admin du groupe.',
  },
};
