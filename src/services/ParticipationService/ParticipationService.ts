import {
  type Participation,
  participationSchema,
} from '@sillage/domain/participations/participation';
import {doc} from 'firebase/firestore';
import type {Observer, Unsubscribe} from '@/types/Observer';
import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';
import {watchDocument} from '../FirebaseClient/snapshots';

export class ParticipationService {
  constructor(private readonly firebase: FirebaseClient) {}

  watchParticipation(
    activityId: string,
    userId: string,
    observer: Observer<Participation | null>,
  ): Unsubscribe {
    const reference = doc(
      this.firebase.firestore,
      `activities/${activityId}/participations`,
      userId,
    );
    return watchDocument(reference, participationSchema, observer);
  }
}
