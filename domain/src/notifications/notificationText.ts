import type {Locale} from '../users/locale';
import {en} from './dictionaries/en';
import {fr} from './dictionaries/fr';
import type {NotificationContent} from './notification';

const DICTIONARIES = {fr, en};

/** In code points. It keeps a push well under the 4 KB that APNs and FCM accept. */
const EXCERPT_MAX_LENGTH = 180;

/** Hermes has no `Intl.ListFormat`. */
function formatList(items: string[], conjunction: string): string {
  const leadingItems = items.slice(0, -1).join(', ');
  return leadingItems ? `${leadingItems} ${conjunction} ${items.at(-1)}` : items.join();
}

/** The text under `content.title`, in a push and in the inbox. */
export function formatNotificationBody(
  {kind, changedFields = [], moderationReason}: NotificationContent,
  locale: Locale,
): string {
  const dictionary = DICTIONARIES[locale];
  const sentences = [dictionary.kinds[kind]];
  if (kind === 'activityEdited' && changedFields.length > 0) {
    const fieldNames = changedFields.map((field) => dictionary.changedFields[field]);
    sentences.push(dictionary.formatChanges(formatList(fieldNames, dictionary.conjunction)));
  }
  if (moderationReason) {
    sentences.push(
      dictionary.formatModerationReason(dictionary.moderationReasons[moderationReason]),
    );
  }
  return sentences.join(' ');
}

export function formatChatPushBody(senderAlias: string, body: string, locale: Locale): string {
  const codePoints = [...body];
  const excerpt =
    codePoints.length > EXCERPT_MAX_LENGTH
      ? `${codePoints.slice(0, EXCERPT_MAX_LENGTH).join('')}…`
      : body;
  return DICTIONARIES[locale].formatChatMessage(senderAlias, excerpt);
}
