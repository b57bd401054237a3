import type {legal as english} from '@/i18n/en/legal';

export const legal: typeof english = {
  titles: {Terms: 'Conditions', DataStatement: 'Confidentialité', Credits: 'Sources des données'},
  data: {
    heading: 'Sans pub. Sans revente.',
    introduction:
      'Tes données ne servent qu’à faire fonctionner Sillage. L’appli n’affiche aucune publicité, n’embarque aucun outil de mesure d’audience, ne vend pas tes données et n’en fait aucun usage commercial.',
    stored: {
      title: 'Ce que Sillage conserve',
      body: [
        'Ton adresse de connexion et ton profil : pseudo, sports, niveau, langue et réglages, ainsi que ton secteur, ton téléphone et ton e-mail de contact si tu les indiques.',
        'Ce que tu fais : activités, demandes, covoiturages, groupes, messages, notifications, blocages et signalements.',
        'Le jeton de notification de ton téléphone si tu autorises les notifications, et ton reçu d’achat si tu t’abonnes. Sillage ne voit jamais tes données bancaires.',
        'Pour limiter les abus, l’heure des demandes récentes, avec une empreinte codée de l’adresse IP qui a demandé un code de connexion.',
      ].join('\n'),
    },
    visibility: {
      title: 'Qui voit quoi',
      body: [
        'Les autres membres ne voient jamais ton adresse de connexion ni ton secteur.',
        'Quand tu organises, les membres voient la fiche de l’activité et un cercle de 500 m. Seules les personnes que tu acceptes voient ton pseudo, ton niveau, tes coordonnées et le point de rendez-vous exact.',
        'Quand tu demandes à participer, l’organisateur voit ton pseudo, ton niveau et ton message. Une fois ta demande acceptée, tous les participants voient ton pseudo, ton niveau, tes coordonnées, tes messages et ton covoiturage.',
        'Dans un groupe, l’admin et les membres voient ton pseudo et tes messages. Toute personne connectée peut voir le nom, le secteur et la description d’un groupe.',
        'Un signalement transmet à l’équipe Sillage une copie du contenu signalé. Son auteur ne sait pas qui l’a signalé.',
      ].join('\n'),
    },
    location: {
      title: 'Ta position',
      body: [
        'Sillage ne lit ta position qu’avec ton accord, et seulement quand l’appli est ouverte. Aucun historique n’est conservé.',
        'Ta position est envoyée aux serveurs de Sillage pour nommer ta commune ou classer une recherche d’adresse. Chercher autour de toi leur transmet les carreaux de carte qui t’entourent. Les distances sont calculées sur ton téléphone.',
        'Une position n’est enregistrée dans ton compte que si tu la choisis : secteur, point de rendez-vous, lieu de départ ou secteur d’un groupe.',
        'La carte est intégrée à l’appli : aucun fournisseur de cartes n’est contacté. Demander un itinéraire transmet le point de rendez-vous à l’appli de cartes de ton téléphone.',
      ].join('\n'),
    },
    providers: {
      title: 'Les prestataires',
      body: [
        'Firebase, un service de Google, héberge les comptes, la base de données et les serveurs, et journalise les requêtes avec leur adresse IP. Un prestataire achemine les e-mails de Sillage, comme tes codes de connexion.',
        'Les notifications passent par Apple ou Google, et nomment l’activité ou le groupe. Celle d’un message contient aussi le pseudo de son auteur et le début du texte. Les discussions ne sont pas chiffrées de bout en bout.',
        'Apple ou Google encaisse le paiement de Premium, et Sillage leur demande si ton abonnement est en cours.',
      ].join('\n'),
    },
    device: {
      title: 'Sur ton téléphone',
      body: 'Pour fonctionner hors ligne, l’appli garde une copie de ton profil, des derniers résultats, de tes activités et de leurs derniers messages. La déconnexion l’efface.',
    },
    retention: {
      title: 'Pour combien de temps',
      body: [
        'Tes données sont conservées jusqu’à la suppression de ton compte. Tes coordonnées disparaissent d’une activité {{chatWritableDays}} jours après sa fin.',
        'Supprimer ton compte efface ton profil, ton adresse de connexion, tes demandes, tes covoiturages et tes adhésions. Les activités que tu as organisées gardent leur texte et leur point de rendez-vous, sans ton nom. Tes messages sont signés « Membre supprimé », et tu peux aussi en effacer le texte.',
        'Un identifiant aléatoire subsiste, pour que le compte supprimé ne puisse plus servir.',
      ].join('\n'),
    },
    rights: {
      title: 'Tes droits',
      body: [
        'Dans les réglages, tu peux à tout moment corriger ton profil, exporter tes données et supprimer ton compte.',
        'Pour toute autre demande, écris à l’assistance. Tu peux aussi adresser une réclamation à la CNIL.',
      ].join('\n'),
    },
  },
  terms: {
    heading: 'Les règles du jeu',
    introduction: 'En utilisant Sillage, tu acceptes ces conditions.',
    service: {
      title: 'Le rôle de Sillage',
      body: [
        'Sillage met en relation des personnes qui font du sport en plein air. Les membres organisent eux-mêmes les activités et les covoiturages : Sillage ne les encadre pas, ne les assure pas et ne vérifie l’identité de personne.',
        'Tu dois avoir au moins 18 ans, et ton compte est personnel.',
      ].join('\n'),
    },
    safety: {
      title: 'Ta sécurité',
      body: [
        'Tu participes sous ta propre responsabilité. Choisis des sorties adaptées à ton niveau et à ta santé, regarde la météo et dis à un proche où tu vas.',
        'La carte n’est pas faite pour s’orienter. Pour conduire, il faut un permis et une assurance. En cas d’urgence, appelle le 112.',
      ].join('\n'),
    },
    conduct: {
      title: 'Le respect des autres',
      body: [
        'Le harcèlement, la haine, les contenus sexuels, le spam, l’usurpation d’identité et tout ce qui est illégal ou dangereux ne sont pas tolérés.',
        'N’utilise les coordonnées des autres membres que pour l’activité que vous partagez. Ce que tu écris t’appartient, et tu autorises Sillage à le montrer aux membres concernés.',
      ].join('\n'),
    },
    moderation: {
      title: 'Signalements et modération',
      body: [
        'Tu peux signaler une activité, un groupe, un message ou un membre, et bloquer toute personne dont tu vois le pseudo.',
        'Sillage peut masquer un contenu ou suspendre un compte qui enfreint ces conditions. Le motif t’est indiqué, et tu peux contester la décision auprès de l’assistance.',
      ].join('\n'),
    },
    premium: {
      title: 'Premium',
      body: [
        'Sillage est gratuit, jusqu’à {{freeOpenActivityCount}} activités ouvertes à la fois. Premium lève cette limite et permet de créer des groupes.',
        'L’App Store ou Google Play le facture chaque mois, au prix affiché avant l’achat, jusqu’à ce que tu l’y résilies. Les remboursements suivent les règles du store. À la fin de l’abonnement, tes activités et tes groupes restent.',
      ].join('\n'),
    },
    leaving: {
      title: 'Quitter Sillage',
      body: 'Tu peux supprimer ton compte à tout moment dans les réglages. Cela ne résilie pas ton abonnement : fais-le sur le store.',
    },
  },
  credits: {
    introduction:
      'La carte et la recherche d’adresses reposent sur ces sources ouvertes, simplifiées pour l’appli. Chacune garde sa licence.',
    publicDomain: 'Domaine public',
    contents: {
      communes: 'Communes, codes postaux et populations',
      streets: 'Rues et numéros',
      towns: 'Position des villes et des quartiers',
      villages: 'Position des petites communes',
      stations: 'Gares',
      water: 'Côtes, lacs et rivières',
      roads: 'Routes, voies ferrées, zones bâties et frontières',
      relief: 'Relief',
      typeface: 'Police de caractères',
      icons: 'Icônes',
    },
  },
};
