import type {auth as english} from '@/i18n/en/auth';

export const auth: typeof english = {
  welcome: {
    titleStart: 'Le plein air,',
    titleEnd: 'à plusieurs.',
    pitch:
      'Cours, marche ou roule avec des gens de ton niveau, près de chez toi ou partout en France.',
    commitments: {free: 'Gratuit', noAds: 'Sans pub', noResale: 'Données non vendues'},
    signIn: 'Se connecter par e-mail',
    consent: 'En continuant, tu acceptes :',
  },
  email: {
    title: 'Ton adresse e-mail',
    introduction:
      'On t’envoie un code à {{signInCodeLength}} chiffres : pas de mot de passe à retenir. Première visite ? Ton compte sera créé.',
    label: 'Adresse e-mail',
    placeholder: 'nom@example.org',
    hint: 'Les autres membres ne la voient jamais.',
    send: 'Recevoir un code',
  },
  code: {
    title: 'Regarde tes e-mails',
    introduction:
      'On a envoyé un code à {{signInCodeLength}} chiffres à <address>{{email}}</address>.\nIl est valable {{signInCodeLifetimeMinutes}} minutes.',
    label: 'Code de connexion',
    hint: 'Rien reçu ? Jette un œil à tes spams.',
    checking: 'Vérification du code…',
    resend: 'Recevoir un nouveau code',
    resent: 'Un nouveau code est en route.',
    changeAddress: 'Utiliser une autre adresse',
  },
  slow: 'C’est plus long que d’habitude.',
  rateLimited: 'Trop de codes ont été demandés. Réessaie plus tard.',
};
