import {
  type Activity,
  type ActivityDetails,
  activityDetailsSchema,
  activitySchema,
} from '@sillage/domain/activities/activity';
import type {CallablePayload} from '@sillage/domain/callables/callables';
import {doc} from 'firebase/firestore';
import type {Observer, Unsubscribe} from '@/types/Observer';
import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';
import {fetchDocument, watchDocument} from '../FirebaseClient/snapshots';

export class ActivityService {
  constructor(private readonly firebase: FirebaseClient) {}

  fetchActivity(activityId: string): Promise<Activity | null> {
    return fetchDocument(doc(this.firebase.firestore, 'activities', activityId), activitySchema);
  }

  watchActivity(activityId: string, observer: Observer<Activity | null>): Unsubscribe {
    return watchDocument(
      doc(this.firebase.firestore, 'activities', activityId),
      activitySchema,
      observer,
    );
  }

  fetchDetails(activityId: string): Promise<ActivityDetails | null> {
    return fetchDocument(
      doc(this.firebase.firestore, `activities/${activityId}/private/details`),
      activityDetailsSchema,
    );
  }

  watchDetails(activityId: string, observer: Observer<ActivityDetails | null>): Unsubscribe {
    return watchDocument(
      doc(this.firebase.firestore, `activities/${activityId}/private/details`),
      activityDetailsSchema,
      observer,
    );
  }

  createActivity(payload: CallablePayload<'createActivity'>): Promise<void> {
    return this.firebase.callFunction('createActivity', payload);
  }

  updateActivity(payload: CallablePayload<'updateActivity'>): Promise<void> {
    return this.firebase.callFunction('updateActivity', payload);
  }

  cancelActivity(activityId: string): Promise<void> {
    return this.firebase.callFunction('cancelActivity', {activityId});
  }
}
