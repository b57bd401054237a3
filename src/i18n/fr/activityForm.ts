import type {activityForm as english} from '@/i18n/en/activityForm';

export const activityForm: typeof english = {
  create: {
    title: 'Proposer une activité',
    submit: 'Publier',
    success_one: 'Ton activité est publiée.',
    success_other: 'Tes {{count}} activités sont publiées.',
    freeLimit:
      'Un compte gratuit est limité à {{maxCount}} activités ouvertes. Passe à Premium pour publier.',
  },
  edit: {
    title: 'Modifier l’activité',
    success: 'Modifications enregistrées.',
    notice_one: 'La personne acceptée sera prévenue de ce changement.',
    notice_other: 'Les {{count}} personnes acceptées seront prévenues de ce changement.',
    locked: 'Modification impossible',
  },
  teamTraining: {
    title: 'Entraînement d’équipe',
    defaultTitle: 'Prépa {{race}}',
    post: {
      title: 'Prévenir ton équipe ?',
      message: 'L’entraînement apparaîtra dans la discussion de la compétition, envoyé en ton nom.',
      confirm: 'Envoyer dans la discussion',
      cancel: 'Pas maintenant',
    },
  },
  notFound: 'Activité introuvable',
  sport: {
    label: 'Sport',
    other: 'Autre sport',
    name: 'Nom du sport',
    placeholder: 'Marche nordique, gravel…',
    locomotion: 'À pied ou sur roues',
    foot: 'À pied',
    wheels: 'Sur roues',
  },
  type: 'Type d’activité',
  title: {
    label: 'Titre',
    placeholders: {
      outing: 'Tour du lac au lever du soleil',
      training: 'Fractionné du mardi',
      race: 'Une équipe pour le marathon',
    },
  },
  race: {
    name: 'Nom officiel de l’épreuve',
    link: 'Lien de l’épreuve (facultatif)',
    linkHint: 'Le site officiel, ou comment s’inscrire.',
  },
  start: 'Départ',
  meetingPoint: {
    label: 'Point de rendez-vous',
    choose: 'Choisir le rendez-vous',
    privacy: 'Point exact masqué avant acceptation',
    locating: 'Recherche de ta position…',
    currentLocation: 'Utiliser ma position',
    dropPin: 'Placer un repère sur la carte',
    movePin: 'Déplacer le repère sur la carte',
    approximate: 'Ce repère est approximatif. Place-le sur la carte.',
    name: 'Où exactement ?',
    nameHint: 'Ajoute une précision, comme « près de la fontaine ».',
  },
  distance: 'Distance',
  duration: 'Durée',
  estimatedDuration: 'Durée estimée',
  pace: 'Allure',
  plan: {
    title: 'Plan de séance',
    subtitle: 'Échauffement, fractionné, retour au calme',
    warmUp: 'Échauffement',
    coolDown: 'Retour au calme',
    set: 'Série {{number}}',
    repeatCount: 'Répétitions',
    effort: 'Effort',
    unit: 'Unité de l’effort',
    recovery: 'Récupération',
    addSet: 'Ajouter une série',
    removeSet: 'Supprimer la série {{number}}',
  },
  level: 'Niveau',
  participants: {
    minParticipants: 'Participants min.',
    maxParticipants: 'Participants max.',
    hint: 'En te comptant.',
  },
  interests: {
    label: 'Centres d’intérêt',
    other: 'Autre centre d’intérêt',
    add: 'Ajouter ce centre d’intérêt',
  },
  notes: {
    label: 'Notes (facultatif)',
    placeholder: 'Parcours, dénivelé, matériel à prévoir…',
    hints: {
      public:
        'Le titre et les notes sont publics. N’y indique ni ton nom, ni ton numéro, ni le lieu exact.',
      members:
        'Tout le groupe peut lire le titre et les notes. N’y indique ni ton numéro, ni le lieu exact.',
    },
  },
  group: {
    label: 'Groupe',
    none: 'Aucun groupe',
    visibility: 'Qui peut la voir',
    public: 'Publique',
    anonymity:
      'L’activité affiche le nom du groupe, jamais le tien. Les autres membres peuvent toutefois deviner qui l’a proposée.',
  },
  repeat: {
    title: 'Répéter chaque semaine',
    hint: 'Même jour, même heure, jusqu’à {{maxCount}} semaines',
    count: 'Nombre de semaines',
    summary_one: '{{count}} activité : {{date}}',
    summary_other: '{{count}} activités. Dernière date : {{date}}',
    independence: 'Chacune se modifie ou s’annule séparément.',
    freeLimit: 'Chacune compte dans les {{maxCount}} activités ouvertes d’un compte gratuit.',
    locked:
      'Ton dernier essai a peut-être abouti : le groupe et la répétition ne peuvent plus changer.',
  },
};
