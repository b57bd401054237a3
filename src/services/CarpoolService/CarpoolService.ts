import type {CallablePayload} from '@sillage/domain/callables/callables';
import {
  type CarpoolOffer,
  carpoolOfferSchema,
  type CarpoolSeat,
  carpoolSeatSchema,
} from '@sillage/domain/carpool/carpool';
import {LIMITS} from '@sillage/domain/limits';
import {
  collection,
  collectionGroup,
  type CollectionReference,
  doc,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import type {Observer, Unsubscribe} from '@/types/Observer';
import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';
import {watchDocument, watchDocuments} from '../FirebaseClient/snapshots';

type OfferKey = CallablePayload<'requestCarpoolSeat'>;
type SeatKey = CallablePayload<'confirmCarpoolSeat'>;

export class CarpoolService {
  constructor(private readonly firebase: FirebaseClient) {}

  /** The active offers, earliest departure first. */
  watchOffers(
    activityId: string,
    maxCount: number,
    observer: Observer<CarpoolOffer[]>,
  ): Unsubscribe {
    const offersQuery = query(
      this.getOffersRef(activityId),
      where('status', '==', 'active'),
      orderBy('departAt'),
      limit(maxCount),
    );
    return watchDocuments(offersQuery, carpoolOfferSchema, observer);
  }

  watchOffer(
    {activityId, offerId}: OfferKey,
    observer: Observer<CarpoolOffer | null>,
  ): Unsubscribe {
    return watchDocument(doc(this.getOffersRef(activityId), offerId), carpoolOfferSchema, observer);
  }

  watchDriverOffer(
    activityId: string,
    driverId: string,
    observer: Observer<CarpoolOffer | null>,
  ): Unsubscribe {
    const offerQuery = query(
      this.getOffersRef(activityId),
      where('driverId', '==', driverId),
      where('status', '==', 'active'),
      limit(1),
    );
    return watchDocuments(offerQuery, carpoolOfferSchema, {
      next: ([offer]) => observer.next(offer ?? null),
      error: observer.error,
    });
  }

  /** Oldest request first. */
  watchOfferSeats(
    {activityId, offerId}: OfferKey,
    status: CarpoolSeat['status'],
    maxCount: number,
    observer: Observer<CarpoolSeat[]>,
  ): Unsubscribe {
    const seatsQuery = query(
      collection(this.getOffersRef(activityId), offerId, 'seats'),
      where('status', '==', status),
      orderBy('createdAt'),
      limit(maxCount),
    );
    return watchDocuments(seatsQuery, carpoolSeatSchema, observer);
  }

  /** One seat for each offer of the activity that the member has asked to ride with. */
  watchOwnSeats(
    activityId: string,
    userId: string,
    observer: Observer<CarpoolSeat[]>,
  ): Unsubscribe {
    const seatsQuery = query(
      collectionGroup(this.firebase.firestore, 'seats'),
      where('activityId', '==', activityId),
      where('userId', '==', userId),
      limit(LIMITS.participantMaxCount),
    );
    return watchDocuments(seatsQuery, carpoolSeatSchema, observer);
  }

  createOffer(payload: CallablePayload<'createCarpoolOffer'>): Promise<void> {
    return this.firebase.callFunction('createCarpoolOffer', payload);
  }

  updateOffer(payload: CallablePayload<'updateCarpoolOffer'>): Promise<void> {
    return this.firebase.callFunction('updateCarpoolOffer', payload);
  }

  cancelOffer(offerKey: OfferKey): Promise<void> {
    return this.firebase.callFunction('cancelCarpoolOffer', offerKey);
  }

  requestSeat(offerKey: OfferKey): Promise<void> {
    return this.firebase.callFunction('requestCarpoolSeat', offerKey);
  }

  cancelSeat(offerKey: OfferKey): Promise<void> {
    return this.firebase.callFunction('cancelCarpoolSeat', offerKey);
  }

  confirmSeat(seatKey: SeatKey): Promise<void> {
    return this.firebase.callFunction('confirmCarpoolSeat', seatKey);
  }

  declineSeat(seatKey: SeatKey): Promise<void> {
    return this.firebase.callFunction('declineCarpoolSeat', seatKey);
  }

  private getOffersRef(activityId: string): CollectionReference {
    return collection(this.firebase.firestore, 'activities', activityId, 'carpoolOffers');
  }
}
