import {z} from 'zod';

import {LIMITS} from '../limits';
import {
  createIntegerSchema,
  idSchema,
  isoDateSchema,
  labelSchema,
  latitudeSchema,
  longitudeSchema,
} from '../validation/fieldSchemas';
import {storedDateSchema} from '../validation/storedDate';

/** `activities/{id}/carpoolOffers/{id}` */
export const carpoolOfferSchema = z.object({
  id: z.string(),
  activityId: z.string(),
  driverId: z.string(),
  driverAlias: z.string(),
  fromLabel: z.string(),
  fromLat: z.number(),
  fromLon: z.number(),
  departAt: storedDateSchema,
  /** Excludes the driver. */
  seats: z.number(),
  confirmedCount: z.number(),
  status: z.enum(['active', 'cancelled']),
});
export type CarpoolOffer = z.infer<typeof carpoolOfferSchema>;

/** `activities/{id}/carpoolOffers/{id}/seats/{uid}` */
export const carpoolSeatSchema = z.object({
  activityId: z.string(),
  offerId: z.string(),
  userId: z.string(),
  alias: z.string(),
  status: z.enum(['requested', 'confirmed', 'declined', 'cancelled']),
  createdAt: storedDateSchema,
});
export type CarpoolSeat = z.infer<typeof carpoolSeatSchema>;

export const carpoolOfferInputSchema = z.strictObject({
  activityId: idSchema,
  offerId: idSchema,
  fromLabel: labelSchema,
  fromLat: latitudeSchema,
  fromLon: longitudeSchema,
  departAt: isoDateSchema,
  seats: createIntegerSchema(1, LIMITS.carpoolSeatMaxCount, 'seats_out_of_range'),
});
