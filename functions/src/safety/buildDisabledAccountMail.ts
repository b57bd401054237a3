import type {ReportReason} from '@sillage/domain/safety/report';
import type {Locale} from '@sillage/domain/users/locale';

import type {Mail} from '../adapters/Mailer';

interface Template {
  subject: string;
  greeting: string;
  decision: string;
  reasons: Record<ReportReason, string>;
  appeal: string;
  userIdLabel: string;
}

const TEMPLATES: Record<Locale, Template> = {
  fr: {
    subject: 'Ton compte Sillage a été désactivé',
    greeting: 'Bonjour,',
    decision: 'Nous avons désactivé ton compte Sillage pour le motif suivant\u00A0:',
    reasons: {
      spam: 'spam ou publicité',
      harassment: 'harcèlement',
      inappropriate: 'contenu inapproprié',
      dangerous: 'mise en danger d’autres personnes',
      other: 'non-respect des conditions d’utilisation',
    },
    appeal:
      'Pour contester cette décision ou faire effacer tes données, réponds à cet e-mail. Si tu as un abonnement Premium, pense à le résilier dans l’App Store ou sur Google Play.',
    userIdLabel: 'Référence du compte\u00A0:',
  },
  en: {
    subject: 'Your Sillage account has been disabled',
    greeting: 'Hello,',
    decision: 'We have disabled your Sillage account for the following reason:',
    reasons: {
      spam: 'spam or advertising',
      harassment: 'harassment',
      inappropriate: 'inappropriate content',
      dangerous: 'putting other people in danger',
      other: 'a breach of the terms of use',
    },
    appeal:
      'To contest this decision or have your data erased, reply to this e-mail. If you have a Premium subscription, remember to cancel it in the App Store or on Google Play.',
    userIdLabel: 'Account reference:',
  },
};

export function buildDisabledAccountMail(
  {userId, email}: {userId: string; email: string},
  reason: ReportReason,
  locale: Locale,
): Mail {
  const {subject, greeting, decision, reasons, appeal, userIdLabel} = TEMPLATES[locale];
  const paragraphs = [
    greeting,
    `${decision} ${reasons[reason]}.`,
    appeal,
    `${userIdLabel} ${userId}`,
  ];
  return {to: email, subject, text: paragraphs.join('\n\n')};
}
