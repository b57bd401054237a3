import type {premium as english} from '@/i18n/en/premium';

export const premium: typeof english = {
  name: 'Sillage Premium',
  monthly: 'Mensuel',
  manage: 'Gérer mon abonnement',
  renewal: 'Renouvelé chaque mois, jusqu’à résiliation sur le store.',
  unlocked: 'Bienvenue dans Premium.',
  expired: 'Ton abonnement a pris fin le {{date}}. Tes activités et tes groupes sont toujours là.',
  grace:
    'Ton dernier paiement a échoué. Mets à jour ton moyen de paiement sur le store avant le {{date}} pour garder Premium.',
  offer: {
    title: 'Organise sans limite',
    reasons: {
      none: 'En version gratuite, tu peux avoir {{freeOpenActivityCount}} activités ouvertes à la fois. Premium t’emmène plus loin.',
      activityLimit:
        'La version gratuite s’arrête à {{freeOpenActivityCount}} activités ouvertes. Ton brouillon est conservé.',
      groupCreation: 'Il faut Premium pour créer un groupe. En rejoindre un reste gratuit.',
    },
    perMonth: '/ mois',
    storeUnreachable: 'Store injoignable',
    subscribe: 'S’abonner',
    restore: 'Restaurer',
  },
  benefits: {
    activities: {title: 'Activités illimitées', description: 'Planifie toute ta saison'},
    groups: {title: 'Crée tes groupes', description: 'Les sorties de ton club, réunies'},
  },
  outcomes: {
    verified: 'Achat confirmé. Activation de Premium…',
    unverified:
      'Ton achat est passé, mais on n’a pas encore pu le confirmer. Appuie sur Restaurer : tu ne paieras pas deux fois.',
    pending: 'Ton achat attend une validation. Ensuite, rouvre Sillage ou appuie sur Restaurer.',
    cancelled: 'Achat annulé. Rien ne t’a été facturé.',
    nothingToRestore: 'Aucun abonnement à restaurer sur ce compte du store.',
  },
  membership: {
    title: 'Tu es Premium',
    message: 'Merci de soutenir une appli sans publicité.',
  },
};
