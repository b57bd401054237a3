import type {CarpoolOffer, CarpoolSeat} from '@sillage/domain/carpool/carpool';
import {MAINLAND} from '@sillage/domain/geo/territories';
import type {User} from '@sillage/domain/users/user';
import {subMinutes} from 'date-fns';

import type {Members} from './members';
import {getLocalDate, type LocalTime, type SeedDocument} from './seedDocument';
import {getCyclicItem} from './SeededRandom';
import {ACTIVITY_IDS} from './showcaseIds';

interface OfferSeed {
  fields: Pick<CarpoolOffer, 'fromLabel' | 'fromLat' | 'fromLon' | 'seats'>;
  driver: User;
  departure: LocalTime;
  riders: {rider: User; status: CarpoolSeat['status']}[];
}

function buildOfferDocuments(
  {fields, driver, departure, riders}: OfferSeed,
  now: Date,
): SeedDocument[] {
  const activityId = ACTIVITY_IDS.sunrise;
  const offer: CarpoolOffer = {
    ...fields,
    id: `offer-${driver.id}`,
    activityId,
    driverId: driver.id,
    driverAlias: driver.alias,
    departAt: getLocalDate(now, departure, MAINLAND.timeZone),
    confirmedCount: riders.filter(({status}) => status === 'confirmed').length,
    status: 'active',
  };
  const path = `activities/${activityId}/carpoolOffers/${offer.id}`;
  return [
    {path, data: offer},
    ...riders.map(({rider, status}) => ({
      path: `${path}/seats/${rider.id}`,
      data: {
        activityId,
        offerId: offer.id,
        userId: rider.id,
        alias: rider.alias,
        status,
        createdAt: subMinutes(now, 10),
      } satisfies CarpoolSeat,
    })),
  ];
}

export function buildCarpoolDocuments(
  {camille, nora, ines, community}: Members,
  now: Date,
): SeedDocument[] {
  const offers: OfferSeed[] = [
    {
      fields: {fromLabel: 'Gare d’Annecy', fromLat: 45.9018, fromLon: 6.1214, seats: 2},
      driver: camille,
      departure: [1, 6, 40],
      riders: [
        {rider: nora, status: 'confirmed'},
        {rider: getCyclicItem(community, 2), status: 'requested'},
      ],
    },
    {
      fields: {fromLabel: 'Rumilly', fromLat: 45.8667, fromLon: 5.9431, seats: 3},
      driver: ines,
      departure: [1, 6, 25],
      riders: [],
    },
  ];
  return offers.flatMap((offer) => buildOfferDocuments(offer, now));
}
