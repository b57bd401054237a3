import type {NotificationCategory} from '@sillage/domain/notifications/notification';
import {type Locale, localeSchema} from '@sillage/domain/users/locale';
import type {User} from '@sillage/domain/users/user';
import {error as logError} from 'firebase-functions/logger';

import type {PushMessage, PushSender} from '../adapters/PushSender';

export interface LocalisedPush {
  /** Null for a push that cannot be muted. */
  category: NotificationCategory | null;
  buildMessage(locale: Locale): PushMessage;
}

/** A failure is logged and not retried, since the gateway may have delivered the push. */
export async function sendPush(
  pushSender: PushSender,
  recipients: User[],
  {category, buildMessage}: LocalisedPush,
): Promise<void> {
  const unmutedRecipients = recipients.filter(
    ({mutedCategories}) => category === null || !mutedCategories.includes(category),
  );
  await Promise.all(
    localeSchema.options.map(async (locale) => {
      const userIds = unmutedRecipients.filter((user) => user.locale === locale).map(({id}) => id);
      if (userIds.length === 0) {
        return;
      }
      try {
        await pushSender.sendToUsers(userIds, buildMessage(locale));
      } catch (error) {
        logError(`Sending a push to ${userIds.length} user(s) failed`, error);
      }
    }),
  );
}
