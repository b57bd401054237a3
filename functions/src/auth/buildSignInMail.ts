import {LIMITS} from '@sillage/domain/limits';
import type {Locale} from '@sillage/domain/users/locale';

import type {Mail} from '../adapters/Mailer';

const TEMPLATES: Record<Locale, (code: string) => {subject: string; paragraphs: string[]}> = {
  fr: (code) => ({
    subject: `${code} est ton code Sillage`,
    paragraphs: [
      'Bonjour,',
      'Voici ton code pour te connecter à Sillage\u00A0:',
      code,
      `Il est valable ${LIMITS.signInCodeLifetimeMinutes}\u00A0minutes et ne sert qu’une fois. Ne le donne à personne.`,
      'Si tu n’as rien demandé, tu peux ignorer cet e-mail.',
    ],
  }),
  en: (code) => ({
    subject: `${code} is your Sillage code`,
    paragraphs: [
      'Hello,',
      'Here is your code to sign in to Sillage:',
      code,
      `It lasts ${LIMITS.signInCodeLifetimeMinutes} minutes and works once. Don’t share it with anyone.`,
      'If you didn’t ask for it, you can ignore this e-mail.',
    ],
  }),
};

export function buildSignInMail(email: string, code: string, locale: Locale): Mail {
  const {subject, paragraphs} = TEMPLATES[locale](code);
  return {to: email, subject, text: paragraphs.join('\n\n')};
}
