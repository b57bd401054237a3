import {subMinutes} from 'date-fns';

import type {Dependencies} from '../Dependencies';
import {processDocuments} from '../firestore/paging';
import {deliverNotification} from './deliverNotification';
import {getNotificationEventsRef} from './enqueueNotification';

/** A younger event is probably still in its trigger, which this job would contend with. */
const MIN_EVENT_AGE_MINUTES = 2;

/** Finishes the events whose trigger was lost or interrupted. */
export async function redeliverNotifications(dependencies: Dependencies): Promise<void> {
  const maxCreatedAt = subMinutes(dependencies.clock.getNow(), MIN_EVENT_AGE_MINUTES);
  await processDocuments(
    getNotificationEventsRef().where('createdAt', '<=', maxCreatedAt).orderBy('createdAt'),
    ({id}) => deliverNotification(dependencies, id),
  );
}
