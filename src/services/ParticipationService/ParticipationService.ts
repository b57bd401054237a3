import type {CallablePayload} from '@sillage/domain/callables/callables';
import {
  type Participation,
  participationSchema,
} from '@sillage/domain/participations/participation';
import {collection, doc, limit, orderBy, query, where} from 'firebase/firestore';
import type {Observer, Unsubscribe} from '@/types/Observer';
import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';
import {watchDocument, watchDocuments} from '../FirebaseClient/snapshots';

export interface ParticipationFilter {
  activityId: string;
  status: 'pending' | 'accepted';
  maxCount: number;
}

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

  /** Oldest first, so the organiser heads the accepted ones. */
  watchParticipations(
    {activityId, status, maxCount}: ParticipationFilter,
    observer: Observer<Participation[]>,
  ): Unsubscribe {
    const participations = query(
      collection(this.firebase.firestore, `activities/${activityId}/participations`),
      where('status', '==', status),
      orderBy('createdAt'),
      limit(maxCount),
    );
    return watchDocuments(participations, participationSchema, observer);
  }

  requestParticipation(payload: CallablePayload<'requestParticipation'>): Promise<void> {
    return this.firebase.callFunction('requestParticipation', payload);
  }

  withdrawParticipation(activityId: string): Promise<void> {
    return this.firebase.callFunction('withdrawParticipation', {activityId});
  }

  acceptParticipation(activityId: string, userId: string): Promise<void> {
    return this.firebase.callFunction('acceptParticipation', {activityId, userId});
  }

  /** Resolves to the number of requests that were accepted. */
  async acceptAllParticipations(activityId: string): Promise<number> {
    const result = await this.firebase.callFunction('acceptAllParticipations', {activityId});
    return result.acceptedRequestCount;
  }

  refuseParticipation(activityId: string, userId: string): Promise<void> {
    return this.firebase.callFunction('refuseParticipation', {activityId, userId});
  }

  removeParticipant(activityId: string, userId: string): Promise<void> {
    return this.firebase.callFunction('removeParticipant', {activityId, userId});
  }

  leaveActivity(activityId: string): Promise<void> {
    return this.firebase.callFunction('leaveActivity', {activityId});
  }
}
