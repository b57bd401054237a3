import type {addresses as english} from '@/i18n/en/addresses';

export const addresses: typeof english = {
  placeholder: 'Ville, code postal ou adresse',
  hint: 'Cherche partout en France, gares comprises, ou colle des coordonnées GPS.',
  approximate: 'Approximatif',
  offline: 'Il faut une connexion pour chercher un lieu.',
  outsideCoverage: 'Ce point est hors de France',
  pin: {
    map: 'Carte, avec le repère en son centre',
    hint: 'Déplace la carte pour placer le repère.',
    noPoint: 'Zoome sur le lieu voulu',
    searching: 'Recherche de la commune…',
    confirm: 'Choisir ce point',
  },
  empty: {
    title: 'Aucun lieu trouvé',
    message: 'Vérifie l’orthographe, ou essaie la commune la plus proche ou son code postal.',
  },
};
